import { useTranslation } from 'react-i18next';
import { ITEM_ICONS } from '../../features/items/itemIcons';
import { useCatalogue } from '../../features/items/useCatalogue';
import { formatCents } from '../../shared/format';
import { ActionBar, ListRow, QueryList, Screen, WriteButton } from '../../shared/ui';

export function AdminItemsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCatalogue({ includeInactive: true });
  return (
    <Screen
      title={t('items.title')}
      query={query}
      footer={
        <ActionBar>
          <WriteButton
            icon="plus"
            label={t('items.create')}
            onPress={() => navigation.navigate('ItemForm')}
          />
        </ActionBar>
      }
    >
      <QueryList
        query={query}
        getSectionTitle={(item) => (item.active ? t('items.active') : t('items.inactive'))}
        renderItem={(item) => (
          <ListRow
            icon={ITEM_ICONS[item.icon].icon}
            tone={item.active ? ITEM_ICONS[item.icon].tone : 'neutral'}
            title={item.name}
            value={formatCents(item.priceCents)}
            onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
          />
        )}
        empty={{
          ...ITEM_ICONS.coffee,
          title: t('items.empty.title'),
          message: t('items.empty.message'),
        }}
        errorTitle={t('items.error')}
      />
    </Screen>
  );
}
