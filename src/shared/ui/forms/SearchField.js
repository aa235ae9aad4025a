import { useTranslation } from 'react-i18next';
import { useMaxCellFontScale } from '../../theme/fontScale';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { InputBox } from './InputBox';

const MAX_QUERY_LENGTH = 120;

export function SearchField({ label, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const maxFontScale = useMaxCellFontScale();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      // The placeholder is the only label, and it cannot wrap.
      maxFontSizeMultiplier={maxFontScale}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
      {...inputProps}
    />
  );
}
