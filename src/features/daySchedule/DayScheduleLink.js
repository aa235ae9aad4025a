import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../shared/ui';

export function DayScheduleLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <InlineBanner
      icon="calendar-clock-outline"
      title={t('daySchedule.title')}
      onPress={() => navigation.navigate('DaySchedule')}
    />
  );
}
