import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '../../shared/ui';
import { useGetHomeQuery } from './api';

/** Links to the signed-in member's open orders, which Home's Order tile counts. */
export function OpenOrdersBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useGetHomeQuery().data?.queueCounts.openOrderCount;
  if (!count) return null;
  return (
    <InlineBanner
      tone="orange"
      icon="room-service-outline"
      title={t('home.openOrdersBanner', { count })}
      onPress={() => navigation.navigate('Orders', undefined, { pop: true })}
    />
  );
}
