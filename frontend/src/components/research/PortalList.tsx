import { ConnectionError } from '@kinbough/core/protocol/api-error';
import { PORTALS } from '@kinbough/core/research/portals';
import type { SearchSubject } from '@kinbough/core/research/search-terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { confirmAction } from '@/state/overlays';
import { describeConsent } from './describe-terms';

interface PortalListProps {
  subject: SearchSubject;
  hasNetwork: boolean;
}

export function PortalList({ subject, hasNetwork }: PortalListProps): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices().platform;

  async function openPortal(portalName: string, url: string): Promise<void> {
    if (!hasNetwork) throw new ConnectionError();
    const canSend =
      !subject.privacyConcern ||
      (await confirmAction({
        ...describeConsent(subject, portalName, t),
        confirmLabel: t('records:consent.confirm'),
      }));
    if (canSend) await browser.openPage(url);
  }

  return (
    <Section title={t('records:portals.title')}>
      <Grid>
        {PORTALS.map(({ id, name, buildUrl }) => {
          const url = buildUrl(subject.terms);
          return (
            <ListRow
              key={id}
              role="link"
              title={name}
              detail={t(
                url ? `records:portals.descriptions.${id}` : 'records:portals.needsSurname',
              )}
              trailing={<Icon name="open-outline" size={20} color="accent" />}
              disabled={!url}
              style={{ flexGrow: 1 }}
              onPress={() => url && openPortal(name, url).catch(showError)}
            />
          );
        })}
      </Grid>
    </Section>
  );
}
