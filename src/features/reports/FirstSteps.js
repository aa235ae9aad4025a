import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../../shared/ui';

const STEPS = [
  { name: 'room', countName: 'roomCount', routeName: 'RoomForm', icon: 'door', tone: 'purple' },
  {
    name: 'item',
    countName: 'itemCount',
    routeName: 'ItemForm',
    icon: 'coffee-outline',
    tone: 'orange',
  },
  {
    name: 'member',
    countName: 'memberCount',
    routeName: 'MemberForm',
    icon: 'account-plus-outline',
    tone: 'blue',
  },
];

/**
 * Shows until the office has a room and a member. A menu is optional.
 * @param {{ counts: import('../../shared/api').Schemas['OfficeCountsRead'] }} props
 */
export function FirstSteps({ counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (counts.roomCount > 0 && counts.memberCount > 0) return null;
  return (
    <>
      <SectionHeader title={t('overview.firstSteps.title')} />
      <RowGroup>
        {STEPS.map(({ name, countName, routeName, icon, tone }) => {
          const rowProps =
            counts[countName] > 0
              ? {
                  icon: 'check',
                  tone: 'green',
                  badge: { label: t('overview.firstSteps.done'), tone: 'green' },
                }
              : {
                  icon,
                  tone,
                  subtitle: t(`overview.firstSteps.${name}.subtitle`),
                  onPress: () => navigation.navigate(routeName),
                };
          return (
            <ListRow key={name} title={t(`overview.firstSteps.${name}.title`)} {...rowProps} />
          );
        })}
      </RowGroup>
    </>
  );
}
