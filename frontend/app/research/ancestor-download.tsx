import type { Person } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadForm } from '@/components/research/DownloadForm';
import { DownloadStatus } from '@/components/research/DownloadStatus';
import { DownloadSummary } from '@/components/research/DownloadSummary';
import { RecordsGate } from '@/components/research/RecordsGate';
import { useAncestorDownload } from '@/components/research/use-ancestor-download';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useReadOnlyMessage } from '@/components/sync/use-read-only-message';
import { Banner } from '@/components/ui/Banner';
import { useRecord } from '@/hooks/use-record';
import { useCanEdit } from '@/hooks/use-tree';
import type { ScreenProps } from '@/navigation/routes';

export function AncestorDownloadScreen({ route }: ScreenProps<'AncestorDownload'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const readOnlyMessage = useReadOnlyMessage();
  const personQuery = useRecord('person', route.params.personId);
  const { progress, result, startDownload, resetDownload } = useAncestorDownload();

  function renderStep(person: Person): ReactElement {
    if (!canEdit) return <Banner icon="eye-outline" message={readOnlyMessage} />;
    if (result)
      return <DownloadSummary personId={person.id} result={result} onUndone={resetDownload} />;
    if (progress) return <DownloadStatus progress={progress} onCancel={resetDownload} />;
    return (
      <RecordsGate>
        {(provider) => <DownloadForm person={person} provider={provider} onStart={startDownload} />}
      </RecordsGate>
    );
  }

  return (
    <Screen title={t('records:download.title')} helpKey="records:download.help">
      <ScrollContent>
        <QueryContent query={personQuery}>{renderStep}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}
