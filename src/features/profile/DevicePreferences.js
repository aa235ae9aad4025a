import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { LANGUAGES } from '../../shared/i18n';
import { preferencesChanged, usePreferences } from '../../shared/state/preferences';
import { ListRow, OptionSheet, RowGroup, SectionHeader } from '../../shared/ui';

const COLOR_SCHEMES = ['system', 'light', 'dark'];

function PreferenceRow({ name, title, options, ...iconProps }) {
  const dispatch = useDispatch();
  const value = usePreferences()[name];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...iconProps}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(selectedValue) => dispatch(preferencesChanged({ [name]: selectedValue }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DevicePreferences() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.sections.device')} />
      <RowGroup>
        <PreferenceRow
          name="language"
          icon="translate"
          title={t('profile.language.title')}
          options={['system', ...LANGUAGES].map((value) => ({
            value,
            label: t(`profile.language.${value}`),
          }))}
        />
        <PreferenceRow
          name="colorScheme"
          icon="theme-light-dark"
          tone="purple"
          title={t('profile.theme.title')}
          options={COLOR_SCHEMES.map((value) => ({ value, label: t(`profile.theme.${value}`) }))}
        />
      </RowGroup>
    </>
  );
}
