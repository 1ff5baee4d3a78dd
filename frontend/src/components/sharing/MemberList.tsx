import { TreeSharing } from '@kinbough/core/sync/sharing';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsConnectionBanner } from '@/components/account/NeedsConnectionBanner';
import { QueryContent } from '@/components/screen/QueryContent';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useCloudQuery, useEncryptionCheck } from '@/hooks/use-cloud';
import { useIsOwner, useTree } from '@/hooks/use-tree';
import { useIsOffline } from '@/state/cloud';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';

export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const checkEncryption = useEncryptionCheck();
  const [isInviting, setIsInviting] = useState(false);
  const members = useCloudQuery(['members', tree.id], (cloud) =>
    new TreeSharing(cloud.getEngine(), tree.id).listMembers(),
  );
  return (
    <>
      <Section title={t('sharing:members')}>
        <NeedsConnectionBanner />
        {!isOffline && (
          <QueryContent query={members}>
            {(list) =>
              sortBy(list, ({ role }) => role !== 'owner').map((member) => (
                <MemberRow key={member.email} member={member} />
              ))
            }
          </QueryContent>
        )}
      </Section>
      {isOwner && (
        <Button
          icon="person-add-outline"
          label={t('sharing:invite.title')}
          disabled={isOffline}
          onPress={() => setIsInviting(checkEncryption())}
        />
      )}
      <InviteSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </>
  );
}
