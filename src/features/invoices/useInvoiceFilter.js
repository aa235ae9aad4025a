import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

function buildQueryArgs(filter) {
  if (filter === 'all') return {};
  return filter === 'awaitingSlip' ? { awaitingSlip: true } : { state: filter };
}

/** Keeps one of `filters` in the route parameter `filter`, so that a link can select it. */
export function useInvoiceFilter(filters) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const filter = filters.includes(params?.filter) ? params.filter : 'all';
  return {
    filter,
    queryArgs: buildQueryArgs(filter),
    chipGroupProps: {
      label: t('common.filter'),
      options: filters.map((value) => ({ value, label: t(`invoices.filters.${value}`) })),
      value: filter,
      onChange: (value) => navigation.setParams({ filter: value }),
    },
  };
}
