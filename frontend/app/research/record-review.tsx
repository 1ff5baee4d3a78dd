import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordsGate } from '@/components/research/RecordsGate';
import { ReviewLoader } from '@/components/research/ReviewLoader';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import type { ScreenProps } from '@/navigation/routes';

export function RecordReviewScreen({ route }: ScreenProps<'RecordReview'>): ReactElement {
  const { t } = useTranslation();
  const { personId, externalId } = route.params;
  return (
    <Screen title={t('records:review.title')} helpKey="records:review.help">
      <ScrollContent>
        <RecordsGate>
          {(provider) => (
            <ReviewLoader personId={personId} externalId={externalId} provider={provider} />
          )}
        </RecordsGate>
      </ScrollContent>
    </Screen>
  );
}
