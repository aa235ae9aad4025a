import { useTranslation } from 'react-i18next';
import { useGetItemQuery } from '../../features/items/api';
import { ItemForm } from '../../features/items/ItemForm';
import { RecordLoader } from '../../shared/ui';

/** Takes `itemId` to edit an item, or no parameter to create one. */
export function ItemFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const itemId = route.params?.itemId;
  const query = useGetItemQuery({ id: itemId }, { skip: !itemId });

  return (
    <RecordLoader
      query={query}
      title={t('items.form.editTitle')}
      errorTitle={t('items.form.error')}
    >
      {(item) => <ItemForm item={item} onDone={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
