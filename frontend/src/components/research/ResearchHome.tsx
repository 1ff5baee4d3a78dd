import { useNetworkState } from 'expo-network';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HouseholdShortcut } from '@/components/household/HouseholdShortcut';
import { PersonField } from '@/components/people/PersonField';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/state/cloud';
import { describeVitals } from './describe-terms';
import { PortalList } from './PortalList';
import { RecordsActions } from './RecordsActions';
import { RecordsGate } from './RecordsGate';
import { useSearchSubject } from './use-search-subject';

interface ResearchHomeProps {
  personId: string;
  onChangePerson: (personId: string) => void;
}

export function ResearchHome({ personId, onChangePerson }: ResearchHomeProps): ReactElement {
  const { t } = useTranslation();
  const subjectQuery = useSearchSubject(personId);
  // Portals need a network but no Kinbough server. When that is unreachable, `RecordsGate` says so.
  const hasNetwork = useNetworkState().isConnected !== false;
  const isServerUnreachable = useIsOffline();
  const vitals = subjectQuery.data && describeVitals(subjectQuery.data.terms, t);
  return (
    <ScrollContent>
      {!hasNetwork && !isServerUnreachable && (
        <Banner
          icon="cloud-offline-outline"
          color="warning"
          message={t('account:needsConnection')}
        />
      )}
      <HouseholdShortcut />
      <Column $gap="sm">
        <PersonField
          label={t('records:tab.person')}
          personId={personId}
          onChange={onChangePerson}
        />
        {vitals ? (
          <Text variant="detail" color="muted">
            {vitals}
          </Text>
        ) : null}
      </Column>
      <QueryContent query={subjectQuery}>
        {(subject) => (
          <>
            <Section title={t('records:search.title')}>
              <RecordsGate>
                {(provider) => <RecordsActions person={subject.person} provider={provider} />}
              </RecordsGate>
            </Section>
            <PortalList subject={subject} hasNetwork={hasNetwork} />
          </>
        )}
      </QueryContent>
    </ScrollContent>
  );
}
