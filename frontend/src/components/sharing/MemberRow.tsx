import type { VerifiedMember } from '@kinbough/core/sync/sharing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/overlays/Sheet';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsOwner } from '@/hooks/use-tree';
import { useCloud } from '@/state/cloud';
import { MemberControls } from './MemberControls';
import { ROLE_ICONS } from './RoleTiles';
import { SafetyCodeCard } from './SafetyCodeCard';

function getStateName({ status, hasUnapprovedKey, needsRing }: VerifiedMember): string {
  if (hasUnapprovedKey) return 'keyChanged';
  return needsRing ? 'needsKey' : status;
}

/** A member, who opens into their safety code and the owner's controls. */
export function MemberRow({ member }: { member: VerifiedMember }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isOwner = useIsOwner();
  const isSelf = useCloud((state) => state.email === member.email);
  const { email, role, safetyCode } = member;
  const { name: icon, color } = ROLE_ICONS[role];
  return (
    <>
      <ListRow
        icon={member.hasUnapprovedKey ? 'warning-outline' : icon}
        iconColor={member.hasUnapprovedKey ? 'warning' : color}
        title={email}
        detail={t(`sharing:member.states.${isSelf ? 'self' : getStateName(member)}`)}
        trailing={<Badge color={color} label={t(`sharing:roles.${role}`)} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={email} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {member.hasUnapprovedKey && (
          <Banner icon="warning-outline" color="warning" message={t('sharing:member.keyChanged')} />
        )}
        {safetyCode ? <SafetyCodeCard safetyCode={safetyCode} /> : null}
        {isOwner && role !== 'owner' ? (
          <MemberControls member={member} role={role} />
        ) : (
          <Text color="secondary">{t(`sharing:roleDetails.${role}`)}</Text>
        )}
      </Sheet>
    </>
  );
}
