import { useTranslation } from 'react-i18next';
import { useEnumParam } from '../../shared/hooks/useEnumParam';

function buildQueryArgs(filter) {
  if (filter === 'all') return {};
  return filter === 'awaitingSlip' ? { awaitingSlip: true } : { state: filter };
}

/** Keeps one of `filters` in the route parameter `filter`, so that a link can select it. */
export function useInvoiceFilter(filters) {
  const { t } = useTranslation();
  const [filter, setFilter] = useEnumParam('filter', filters);
  return {
    filter,
    queryArgs: buildQueryArgs(filter),
    chipGroupProps: {
      label: t('common.filter'),
      options: filters.map((value) => ({ value, label: t(`invoices.filters.${value}`) })),
      value: filter,
      onChange: setFilter,
    },
  };
}
