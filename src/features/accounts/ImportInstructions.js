import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/config/services';
import { useShowSnackbar } from '../../shared/state/snackbar';
import { Button, ListRow, RowGroup } from '../../shared/ui';

// Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\ufeff';
const STEPS = [
  { name: 'prepare', icon: 'table-account', tone: 'blue' },
  { name: 'save', icon: 'file-delimited-outline', tone: 'purple' },
  { name: 'review', icon: 'eye-check-outline', tone: 'green' },
];

export function ImportInstructions() {
  const { t } = useTranslation();
  const { files } = useServices();
  const showSnackbar = useShowSnackbar();

  async function shareTemplate() {
    try {
      await files.shareFile({
        bytes: new TextEncoder().encode(`${BYTE_ORDER_MARK}${t('accounts.import.header')}\r\n`),
        fileName: `${t('accounts.members.title')}.csv`,
        mimeType: 'text/csv',
      });
    } catch {
      showSnackbar(t('common.errors.unexpected'), { isError: true });
    }
  }

  return (
    <>
      <RowGroup>
        {STEPS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            title={t(`accounts.import.steps.${name}.title`)}
            subtitle={t(`accounts.import.steps.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Button
        variant="plain"
        icon="tray-arrow-down"
        label={t('accounts.import.template')}
        onPress={shareTemplate}
      />
    </>
  );
}
