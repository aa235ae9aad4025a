import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inputLimits } from '../../shared/api';
import { joinDetails } from '../../shared/format';
import { spacing } from '../../shared/theme';
import {
  CARD_PADDING,
  ListRow,
  QuantityStepper,
  RowGroup,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../shared/ui';
import { FileRow } from '../files/FileRow';
import { findFileType, formatFileSize, MAX_FILE_MEGABYTES } from '../files/fileTypes';

function FileChooser({ file, ...rowProps }) {
  const { t } = useTranslation();
  if (!file) {
    return (
      <ListRow
        icon="file-plus-outline"
        tone="purple"
        title={t('printing.file.choose')}
        subtitle={t('printing.file.hint', { limit: MAX_FILE_MEGABYTES })}
        {...rowProps}
      />
    );
  }
  const fileType = findFileType(file.name);
  return (
    <FileRow
      fileType={fileType}
      title={file.name}
      subtitle={joinDetails(fileType.toUpperCase(), formatFileSize(file.sizeBytes))}
      trailing={
        <Text
          variant="bodyStrong"
          color={rowProps.disabled ? 'textSecondary' : 'primary'}
          maxFontSizeMultiplier={1.3}
        >
          {t('common.change')}
        </Text>
      }
      {...rowProps}
    />
  );
}

/** The file and its `options` ({ copies, color, duplex }). */
export function PrintOptions({ file, options, isLocked, onPickFile, onChange }) {
  const { t } = useTranslation();
  const changeOptions = (changes) => !isLocked && onChange({ ...options, ...changes });
  return (
    <RowGroup>
      <FileChooser file={file} disabled={isLocked} onPress={onPickFile} />
      <ListRow
        title={t('printing.copies')}
        trailing={
          <QuantityStepper
            label={t('printing.copies')}
            value={options.copies}
            min={inputLimits.PrintJobCreate.copies.minimum}
            max={inputLimits.PrintJobCreate.copies.maximum}
            onChange={(copies) => changeOptions({ copies })}
          />
        }
      />
      <View style={styles.colorRow}>
        <SegmentedControl
          options={[
            { value: false, label: t('printing.mono') },
            { value: true, label: t('printing.color') },
          ]}
          value={options.color}
          onChange={(color) => changeOptions({ color })}
        />
      </View>
      <SwitchRow
        title={t('printing.duplex')}
        value={options.duplex}
        onChange={(duplex) => changeOptions({ duplex })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  colorRow: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
});
