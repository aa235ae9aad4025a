import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPhoneUrl, useOpenUrl } from '../../shared/hooks/useOpenUrl';
import {
  Avatar,
  Card,
  Column,
  ListRow,
  Row,
  RowGroup,
  StatusBadge,
  Text,
  WriteButton,
} from '../../shared/ui';
import { MemberCheckInSheet } from '../checkins/MemberCheckInSheet';

function PresenceBadge({ member }) {
  const { t } = useTranslation();
  if (member.isCheckedIn) return <StatusBadge tone="green" label={t('members.checkedIn')} />;
  if (!member.active) return <StatusBadge tone="red" label={t('staff.member.deactivated')} />;
  return <StatusBadge label={t('members.notCheckedIn')} />;
}

/**
 * Who the member is and whether they are in, with the button that checks them in or out.
 * @param {{ member: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props
 */
export function MemberIdentityCard({ member }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <Row>
        <Avatar name={member.name} size={56} />
        <Column isFlexible>
          <Text role="heading" variant="header">
            {member.name}
          </Text>
          {member.company && <Text variant="secondary">{member.company.name}</Text>}
        </Column>
      </Row>
      <Row justify="space-between" isWrapping>
        <PresenceBadge member={member} />
        {(member.active || member.isCheckedIn) && (
          <WriteButton
            isCompact
            variant="tonal"
            icon={member.isCheckedIn ? 'logout' : 'login'}
            label={member.isCheckedIn ? t('checkins.checkOut') : t('checkins.checkIn')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {isSheetOpen && <MemberCheckInSheet member={member} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

/** @param {{ member: import('../../shared/api').Schemas['DirectoryMemberRead'] }} props */
export function MemberContactRows({ member: { phone, email } }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const emailUrl = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return (
    <RowGroup>
      {Boolean(phone) && (
        <ListRow
          icon="phone-outline"
          title={phone}
          subtitle={t('common.phone')}
          onPress={() => openUrl(buildPhoneUrl(phone))}
        />
      )}
      <ListRow
        icon="email-outline"
        tone="orange"
        title={email}
        subtitle={t('common.email')}
        onPress={() => openUrl(emailUrl)}
      />
    </RowGroup>
  );
}
