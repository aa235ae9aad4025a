import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTimeOfDay } from '../../shared/format';
import { createStyleHook, radius } from '../../shared/theme';
import { Column, ListRow, Row, Text } from '../../shared/ui';
import { isInProgress } from './reservationRules';

/** A ListRow that leads with the times of `reservation`, for the list of one day. */
export function AgendaRow({ reservation, now, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const times = (
    <Row align="stretch">
      <Column style={styles.times}>
        <Text variant="bodyStrong" isTabular>
          {getTimeOfDay(reservation.start)}
        </Text>
        <Text variant="secondary" isTabular>
          {getTimeOfDay(reservation.end)}
        </Text>
      </Column>
      <View style={styles.divider} />
    </Row>
  );
  const badge = isInProgress(reservation, now) && {
    label: t('reservations.inProgress'),
    tone: 'green',
  };
  return <ListRow leading={times} badge={badge} {...rowProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  times: { alignItems: 'center' },
  divider: { width: 3, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
