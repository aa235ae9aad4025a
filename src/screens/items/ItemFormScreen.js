import { useTranslation } from 'react-i18next';
import { useGetItemQuery } from '../../features/items/api';
import { ItemForm } from '../../features/items/ItemForm';
import { QueryContent, Screen, ScrollBody } from '../../shared/ui';

/** Takes `itemId` to edit an item, or no parameter to create one. */
export function ItemFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const itemId = route.params?.itemId;
  const query = useGetItemQuery({ id: itemId }, { skip: !itemId });

  if (!itemId || query.currentData)
    return <ItemForm item={query.currentData} onDone={() => navigation.goBack()} />;
  return (
    <Screen title={t('items.form.editTitle')}>
      <ScrollBody>
        <QueryContent query={query} errorTitle={t('items.form.error')} />
      </ScrollBody>
    </Screen>
  );
}
