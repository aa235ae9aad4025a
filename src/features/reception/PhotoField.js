import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../shared/config/services';
import { radius } from '../../shared/theme';
import {
  Button,
  FieldFrame,
  IconButton,
  InlineBanner,
  ListRow,
  Row,
  RowGroup,
} from '../../shared/ui';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' };

/** `value` is a PickedFile, or null. */
export function PhotoField({ value, onChange }) {
  const { t } = useTranslation();
  const { links, photos } = useServices();
  const [pickerError, setPickerError] = useState(null);
  const isCameraDenied = pickerError?.code === 'camera_permission_denied';

  function pickPhoto(source) {
    setPickerError(null);
    photos.pickPhoto({ source }).then(onChange, setPickerError);
  }

  return (
    <FieldFrame label={t('reception.photo.label')}>
      {value ? (
        <RowGroup>
          <ListRow
            leading={<Image source={{ uri: value.uri }} style={styles.thumbnail} />}
            title={t('reception.photo.attached')}
            trailing={
              <IconButton
                icon="close"
                label={t('reception.photo.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <Row gap="sm" isWrapping>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              isCompact
              isFlexible
              variant="tonal"
              icon={icon}
              label={t(`reception.photo.sources.${source}`)}
              onPress={() => pickPhoto(source)}
            />
          ))}
        </Row>
      )}
      {pickerError && (
        <InlineBanner
          tone="red"
          message={isCameraDenied ? t('reception.photo.cameraDenied') : t('reception.photo.error')}
          action={
            isCameraDenied && { label: t('reception.photo.settings'), onPress: links.openSettings }
          }
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radius.control },
});
