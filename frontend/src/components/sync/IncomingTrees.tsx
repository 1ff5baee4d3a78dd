import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { useEncryptionCheck, useInvites } from '@/hooks/use-cloud';
import { useAppNavigation } from '@/navigation/routes';
import { useCloud, useIsSignedIn } from '@/state/cloud';
import { StorageRow } from './StorageRow';
import { useCloudTrees } from './use-cloud-trees';

/** The top of the Trees screen for a signed-in user: invitations, and the trees that are on their way. */
export function IncomingTrees(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const checkEncryption = useEncryptionCheck();
  const isUnlocked = useCloud((state) => state.isUnlocked);
  const inviteCount = useInvites().data?.length ?? 0;
  const cloudTrees = useCloudTrees();
  if (!useIsSignedIn()) return null;
  return (
    <Column>
      {!isUnlocked && cloudTrees.length > 0 && (
        <Banner
          icon="lock-closed-outline"
          message={t('sharing:banners.locked')}
          action={
            <Button
              variant="link"
              isPill
              label={t('account:passphrase.unlock.action')}
              onPress={checkEncryption}
            />
          }
        />
      )}
      <ListRow
        icon="mail-outline"
        title={t('sharing:invitations.title')}
        aria-label={
          inviteCount > 0 ? t('sharing:invitations.count', { count: inviteCount }) : undefined
        }
        trailing={
          inviteCount > 0 ? <Badge color="destructive" label={String(inviteCount)} /> : undefined
        }
        onPress={() => navigation.navigate('Invitations')}
      />
      {cloudTrees.map(
        ({ tree, link }) => link.isJoining && <StorageRow key={tree.id} tree={tree} />,
      )}
    </Column>
  );
}
