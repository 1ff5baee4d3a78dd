import type { VerifiedMember } from '@kinbough/core/sync/sharing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/overlays/Sheet';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useIsOwner } from '@/hooks/use-tree';
import { useCloud } from '@/state/cloud';
import { MemberControls } from './MemberControls';
import { ROLE_ICONS } from './RoleTiles';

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
        {safetyCode ? (
          <Card $gap="sm">
            <Text variant="label" color="secondary">
              {t('sharing:member.safetyCode')}
            </Text>
            <Text
              selectable
              variant="title"
              style={{ maxWidth: 220, fontVariant: ['tabular-nums'] }}
            >
              {safetyCode}
            </Text>
            <Text variant="detail" color="muted">
              {t('sharing:member.safetyCodeHint')}
            </Text>
          </Card>
        ) : null}
        {isOwner && role !== 'owner' ? (
          <MemberControls member={member} role={role} />
        ) : (
          <Text color="secondary">{t(`sharing:roleDetails.${role}`)}</Text>
        )}
      </Sheet>
    </>
  );
}
