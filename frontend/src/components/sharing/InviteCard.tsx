import { DECLINE_INVITE } from '@kinbough/core/protocol/sharing';
import type { ReceivedInvite } from '@kinbough/core/sync/invites';
import { acceptInvite } from '@kinbough/core/sync/sharing';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconDisc } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useEncryptionCheck } from '@/hooks/use-cloud';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { useCloud } from '@/state/cloud';
import { confirmAction } from '@/state/overlays';
import { ROLE_ICONS } from './RoleTiles';

export function InviteCard({ invite }: { invite: ReceivedInvite }): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const navigation = useAppNavigation();
  const checkEncryption = useEncryptionCheck();
  const isUnlocked = useCloud((state) => state.isUnlocked);
  const { inviteId, role, ownerEmail, treeName } = invite;
  const answerOptions = {
    onSettled: () => cloud.session?.scheduler.retryNow(),
    onError: (error: Error) => showError(error),
  };
  const acceptance = useMutation({
    ...answerOptions,
    mutationFn: () => acceptInvite(cloud.getEngine(), invite),
    onSuccess: () => navigation.popTo('Trees'),
  });
  const refusal = useMutation({
    ...answerOptions,
    mutationFn: () => cloud.backend.callEndpoint(DECLINE_INVITE, { inviteId }),
  });

  const confirmDecline = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('sharing:invitations.declineTitle'),
      message: t('sharing:invitations.declineMessage', { email: ownerEmail }),
      confirmLabel: t('sharing:invitations.declineConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) refusal.mutate();
  };

  return (
    <Card>
      <Row>
        <IconDisc name="leaf-outline" size={48} />
        <Column $fill $gap="none">
          <Text variant="heading">{treeName ?? t('sharing:encryptedTree')}</Text>
          <Text variant="detail" color="muted">
            {t('sharing:invitations.from', { email: ownerEmail })}
          </Text>
        </Column>
        <Badge color={ROLE_ICONS[role].color} label={t(`sharing:roles.${role}`)} />
      </Row>
      <Text variant="label" color="secondary">
        {t(`sharing:roleDetails.${role}`)}
      </Text>
      {!isUnlocked && (
        <Banner icon="key-outline" message={t('sharing:invitations.needsPassphrase')} />
      )}
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('sharing:invitations.decline')}
          isBusy={refusal.isPending}
          onPress={confirmDecline}
        />
        <Button
          label={t(isUnlocked ? 'sharing:invitations.accept' : 'common:continue')}
          isBusy={acceptance.isPending}
          onPress={() => checkEncryption() && acceptance.mutate()}
        />
      </ButtonRow>
    </Card>
  );
}
