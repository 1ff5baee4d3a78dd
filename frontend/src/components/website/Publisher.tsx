import { createDefaultSettings, type WebsiteFormValues } from '@kinbough/core/site/website-form';
import type { ReactElement } from 'react';
import { NeedsConnectionBanner } from '@/components/account/NeedsConnectionBanner';
import { SignInGate } from '@/components/account/SignInGate';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Button } from '@/components/ui/Button';
import { useCloudQuery } from '@/hooks/use-cloud';
import { useLocale } from '@/hooks/use-locale';
import { useHomePerson } from '@/hooks/use-record';
import { useTree, useTreeSummary } from '@/hooks/use-tree';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { runJob } from '@/services/run-job';
import { getWebsite, publishWebsite, unpublishWebsite } from '@/services/website';
import { confirmAction, showDialog, showToast } from '@/state/overlays';
import { useSettings } from '@/state/settings';
import { WebsiteForm } from './WebsiteForm';
import { WebsiteStatusCard } from './WebsiteStatusCard';

export function Publisher(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const tree = useTree();
  const treeName = useTreeSummary('name') ?? '';
  const homePerson = useHomePerson().data;
  const maskLiving = useSettings((settings) => settings.maskLivingOnWebsites);
  const { data, error, refetch, isFetchedAfterMount } = useCloudQuery(['website', tree.id], () =>
    getWebsite(services, tree),
  );
  // The form starts from fresh settings only, and a refetch that fails must not replace it.
  const query = {
    data: isFetchedAfterMount ? data : undefined,
    error: data ? null : error,
    refetch,
  };

  const publishValues = async (values: WebsiteFormValues): Promise<void> => {
    const result = await runJob(t('publisher:progress'), (job) =>
      publishWebsite(services, tree, values, locale, job),
    );
    await refetch();
    if (!result) return;
    const count = result.unreadablePictureCount;
    if (count === 0) return showToast({ message: t('publisher:published') });
    await showDialog({
      title: t('publisher:published'),
      message: t('publisher:unreadablePictures', { count }),
      actions: [],
    });
  };

  const confirmUnpublish = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('publisher:unpublish.title'),
      message: t('publisher:unpublish.message'),
      confirmLabel: t('publisher:unpublish.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unpublishWebsite(services, tree);
    await refetch();
    showToast({ message: t('publisher:unpublish.done') });
  };

  return (
    // Each successful publish resets the form and returns to the status at the top.
    <ScrollContent key={data?.website?.publishedAt}>
      <SignInGate message={t('publisher:signInReason')}>
        {!query.error && <NeedsConnectionBanner />}
        <QueryContent query={query}>
          {({ website }) => (
            <>
              <WebsiteStatusCard website={website} />
              {homePerson === null && <NoPeopleState />}
              {homePerson && (
                <WebsiteForm
                  website={website}
                  defaultSettings={createDefaultSettings(treeName, homePerson.id, maskLiving)}
                  onSubmit={publishValues}
                />
              )}
              {website?.isOnline && (
                <Button
                  variant="danger"
                  icon="cloud-offline-outline"
                  label={t('publisher:unpublish.action')}
                  onPress={() => confirmUnpublish().catch(showError)}
                />
              )}
            </>
          )}
        </QueryContent>
      </SignInGate>
    </ScrollContent>
  );
}
