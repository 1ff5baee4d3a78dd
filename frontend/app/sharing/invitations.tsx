import { INVITATIONS_PATH } from '@kinbough/core/protocol/app-links';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsConnectionBanner } from '@/components/account/NeedsConnectionBanner';
import { OpenInAppButton } from '@/components/account/OpenInAppButton';
import { SignInGate } from '@/components/account/SignInGate';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { InviteCard } from '@/components/sharing/InviteCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useInvites } from '@/hooks/use-cloud';
import { useCloud } from '@/state/cloud';

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useCloud((state) => state.email);
  const invites = useInvites();
  return (
    <Screen title={t('sharing:invitations.title')} helpKey="sharing:invitations.help">
      <ScrollContent>
        <OpenInAppButton path={INVITATIONS_PATH} />
        <SignInGate message={t('sharing:invitations.signInReason')}>
          {!invites.error && <NeedsConnectionBanner />}
          <QueryContent query={invites}>
            {(list) =>
              list.length > 0 ? (
                list.map((invite) => <InviteCard key={invite.inviteId} invite={invite} />)
              ) : (
                <EmptyState
                  icon="mail-outline"
                  title={t('sharing:invitations.empty.title')}
                  message={t('sharing:invitations.empty.message', { email })}
                />
              )
            }
          </QueryContent>
        </SignInGate>
      </ScrollContent>
    </Screen>
  );
}
