import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../features/auth/SignOutButton';
import { useGetProfileQuery } from '../../features/profile/api';
import { DevicePreferences } from '../../features/profile/DevicePreferences';
import { HelpLinks } from '../../features/profile/HelpLinks';
import { NotificationSettings } from '../../features/profile/NotificationSettings';
import { ProfileDetails } from '../../features/profile/ProfileDetails';
import { NotificationsOffBanner } from '../../features/push/NotificationsOffBanner';
import { useCurrentMember } from '../../shared/state/session';
import {
  InlineBanner,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
} from '../../shared/ui';

const SCHEDULE_LINKS = [
  { name: 'visitors', routeName: 'Visitors', icon: 'account-clock-outline', tone: 'green' },
  { name: 'calendar', routeName: 'CalendarFeed', icon: 'calendar-sync-outline', tone: 'purple' },
];
const SECURITY_LINKS = [
  { name: 'password', routeName: 'PasswordChange', icon: 'lock-outline', tone: 'orange' },
  { name: 'privacy', routeName: 'Privacy', icon: 'shield-account-outline', tone: 'pink' },
];

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const query = useGetProfileQuery();

  function renderLink({ name, routeName, ...iconProps }) {
    return (
      <ListRow
        key={name}
        {...iconProps}
        title={t(`profile.links.${name}.title`)}
        subtitle={t(`profile.links.${name}.hint`)}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <Screen title={t('profile.title')} query={query}>
      <ScrollBody query={query}>
        {member.deletionRequested && (
          <InlineBanner
            tone="orange"
            title={t('profile.deletionRequested')}
            onPress={() => navigation.navigate('Privacy')}
          />
        )}
        <ProfileDetails member={member} />
        {member.role === 'member' && <RowGroup>{SCHEDULE_LINKS.map(renderLink)}</RowGroup>}
        {member.role === 'member' && <NotificationSettings />}
        {member.role === 'admin' && <NotificationsOffBanner />}
        <DevicePreferences />
        <SectionHeader title={t('profile.sections.security')} />
        <RowGroup>{SECURITY_LINKS.map(renderLink)}</RowGroup>
        <HelpLinks />
        <SignOutButton />
        <Text variant="caption" align="center">
          {t('profile.version', { version: Constants.expoConfig.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
