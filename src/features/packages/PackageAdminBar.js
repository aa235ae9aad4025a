import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCents, formatDuration, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  ActionBar,
  BottomSheet,
  Button,
  ConfirmSheet,
  InlineBanner,
  Row,
  WriteButton,
} from '../../shared/ui';
import { useDeletePackageMutation } from './api';
import { formatPackageName } from './packageLabels';

function DeletionSheet({ hourPackage, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, memberName, priceCents, usedMinutes } = hourPackage;
  const deletion = useWrite(useDeletePackageMutation(), {
    successMessage: t('packages.deletion.success'),
    onSuccess: () => {
      onClose();
      navigation.goBack();
    },
  });

  function openForm() {
    onClose();
    navigation.navigate('PackageForm', { packageId: id });
  }

  if (usedMinutes > 0) {
    return (
      <BottomSheet
        title={t('packages.deletion.usedTitle')}
        subtitle={t('packages.deletion.usedMessage', { duration: formatDuration(usedMinutes) })}
        onClose={onClose}
      >
        <WriteButton
          icon="pencil-outline"
          label={t('packages.form.editTitle')}
          onPress={openForm}
        />
        <Button variant="tonal" label={t('packages.deletion.keep')} onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('packages.deletion.title')}
      subtitle={joinDetails(memberName, formatPackageName(hourPackage))}
      write={deletion}
      confirmLabel={t('packages.deletion.confirm')}
      dismissLabel={t('packages.deletion.keep')}
      onConfirm={() => deletion.submit({ id })}
      onClose={onClose}
    >
      <InlineBanner
        tone="orange"
        icon="alert-outline"
        title={t('packages.deletion.consequence')}
        message={
          priceCents > 0 && t('packages.deletion.credit', { price: formatCents(priceCents) })
        }
      />
    </ConfirmSheet>
  );
}

/**
 * The footer with an admin's actions on one package.
 * @param {{ hourPackage: import('../../shared/api').Schemas['MemberPackageRead'] }} props
 */
export function PackageAdminBar({ hourPackage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <ActionBar>
      <Row gap="sm" isWrapping>
        <WriteButton
          variant="plainDanger"
          label={t('packages.deletion.action')}
          onPress={() => setIsDeleting(true)}
        />
        <WriteButton
          isFlexible
          icon="pencil-outline"
          label={t('packages.form.editTitle')}
          onPress={() => navigation.navigate('PackageForm', { packageId: hourPackage.id })}
        />
      </Row>
      {isDeleting && (
        <DeletionSheet hourPackage={hourPackage} onClose={() => setIsDeleting(false)} />
      )}
    </ActionBar>
  );
}
