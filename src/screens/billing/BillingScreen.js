import { useTranslation } from 'react-i18next';
import { useEnumParam } from '../../shared/hooks/useEnumParam';
import { SegmentedControl } from '../../shared/ui';
import { HoursScreen } from '../hours/HoursScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { StatementScreen } from './StatementScreen';

const SECTION_SCREENS = {
  invoices: InvoicesScreen,
  statement: StatementScreen,
  hours: HoursScreen,
};
const SECTIONS = Object.keys(SECTION_SCREENS);

/** Takes `section`, and the parameters of that section's screen. */
export function BillingScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useEnumParam('section', SECTIONS);
  const SectionScreen = SECTION_SCREENS[section];
  return (
    <SectionScreen
      title={t('invoices.billing')}
      toolbar={
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`invoices.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      }
    />
  );
}
