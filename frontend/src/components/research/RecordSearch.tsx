import { hasNameTerm, type SearchSubject } from '@kinbough/core/research/search-terms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Card, Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { describeConsent, describeName, describeVitals } from './describe-terms';
import { MatchList } from './MatchList';
import { RecordsGate } from './RecordsGate';
import { SearchTermsSheet, type RecordsQuery } from './SearchTermsSheet';

/** Consent is asked here, so it also covers a screen that was opened by its address. */
export function RecordSearch({ subject }: { subject: SearchSubject }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState<RecordsQuery>({ terms: subject.terms, isStrict: false });
  const [hasConsent, setHasConsent] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const vitals = describeVitals(query.terms, t);

  function renderResults(providerName: string): ReactElement {
    if (!hasNameTerm(query.terms)) {
      return (
        <EmptyState
          icon="create-outline"
          title={t('records:search.needsName.title')}
          message={t('records:search.needsName.message')}
        />
      );
    }
    if (subject.privacyConcern && !hasConsent) {
      return (
        <EmptyState icon="shield-outline" {...describeConsent(subject, providerName, t)}>
          <Button label={t('records:consent.confirm')} onPress={() => setHasConsent(true)} />
        </EmptyState>
      );
    }
    return <MatchList key={JSON.stringify(query)} personId={subject.person.id} query={query} />;
  }

  return (
    <RecordsGate>
      {(provider) => (
        <>
          <Card>
            <Column $gap="xs">
              <Text variant="heading">{describeName(query.terms) || t('model:unnamed')}</Text>
              {vitals ? (
                <Text variant="detail" color="muted">
                  {vitals}
                </Text>
              ) : null}
            </Column>
            <Button
              variant="secondary"
              icon="options-outline"
              label={t('records:search.change')}
              onPress={() => setIsEditing(true)}
            />
          </Card>
          {renderResults(provider.name)}
          <Text variant="detail" color="muted" align="center">
            {t('records:search.disclosure', { provider: provider.name })}
          </Text>
          {isEditing && (
            <SearchTermsSheet
              query={query}
              onSearch={setQuery}
              onClose={() => setIsEditing(false)}
            />
          )}
        </>
      )}
    </RecordsGate>
  );
}
