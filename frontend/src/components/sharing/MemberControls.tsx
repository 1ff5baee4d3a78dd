import type { CollaboratorRole } from '@kinbough/core/protocol/sharing';
import { TreeSharing, type VerifiedMember } from '@kinbough/core/sync/sharing';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useServices } from '@/services/app-services';
import { CLOUD_QUERY_KEY } from '@/services/cloud/sync-session';
import { showError } from '@/services/errors';
import { confirmAction } from '@/state/overlays';
import { RoleTiles } from './RoleTiles';

type MemberChange = (sharing: TreeSharing) => Promise<unknown>;

/** What the owner can do about one collaborator. */
export function MemberControls({
  member,
  role,
}: {
  member: VerifiedMember;
  role: CollaboratorRole;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { cloud, queryClient } = useServices();
  const tree = useTree();
  const { mutate: applyChange, isPending } = useMutation({
    mutationFn: async (change: MemberChange) => change(new TreeSharing(cloud.getEngine(), tree.id)),
    onSettled: () => queryClient.invalidateQueries({ queryKey: CLOUD_QUERY_KEY }),
    onError: (error) => showError(error),
  });
  const isActive = member.status === 'active';
  const removal = isActive ? 'remove' : 'withdraw';

  const confirmChange = async (topic: string, change: MemberChange): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t(`sharing:member.${topic}.title`, { email: member.email }),
      message: t(`sharing:member.${topic}.message`),
      confirmLabel: t(`sharing:member.${topic}.confirm`),
      isDestructive: topic === removal,
    });
    if (isConfirmed) applyChange(change);
  };

  return (
    <>
      {member.hasUnapprovedKey && (
        <Button
          label={t('sharing:member.approve.action')}
          disabled={isPending}
          onPress={() => confirmChange('approve', (sharing) => sharing.approveKey(member))}
        />
      )}
      {member.status === 'expired' && (
        <Button
          label={t('sharing:member.inviteAgain')}
          disabled={isPending}
          onPress={() =>
            applyChange((sharing) => sharing.inviteMember(member.email, role, language))
          }
        />
      )}
      <RoleTiles
        value={role}
        onChange={(newRole) => applyChange((sharing) => sharing.changeRole(member, newRole))}
      />
      {isActive && !member.needsRing && (
        <Button
          variant="secondary"
          icon="ribbon-outline"
          label={t('sharing:member.handOver.action')}
          disabled={isPending}
          onPress={() => confirmChange('handOver', (sharing) => sharing.transferOwnership(member))}
        />
      )}
      <Button
        variant="danger"
        icon="person-remove-outline"
        label={t(`sharing:member.${removal}.action`)}
        disabled={isPending}
        onPress={() => confirmChange(removal, (sharing) => sharing.removeMember(member))}
      />
    </>
  );
}
