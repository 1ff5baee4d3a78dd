import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ExportForm } from '@/components/transfer/ExportForm';
import { FileResult } from '@/components/transfer/FileResult';
import { Banner } from '@/components/ui/Banner';
import { useHomePerson } from '@/hooks/use-record';
import { useTree } from '@/hooks/use-tree';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import {
  createGedcomFile,
  type GedcomExport,
  type GedcomExportRequest,
} from '@/services/gedcom-export';
import { runJob } from '@/services/run-job';

function ExportResult({ result }: { result: GedcomExport }): ReactElement {
  const { t } = useTranslation();
  const { file, personCount, familyCount, hiddenCount, maskedCount, missingMediaCount } = result;
  return (
    <ScrollContent>
      <FileResult
        title={t('transfer:export.done')}
        file={file}
        missingMediaCount={missingMediaCount}
        counts={[
          { labelKey: 'transfer:counts.persons', count: personCount, color: 'accent' },
          { labelKey: 'transfer:counts.families', count: familyCount },
        ]}
      >
        {hiddenCount > 0 && (
          <Banner
            color="info"
            icon="eye-off-outline"
            message={t('transfer:export.hidden', { count: hiddenCount })}
          />
        )}
        {maskedCount > 0 && (
          <Banner
            color="info"
            icon="shield-checkmark-outline"
            message={t('transfer:privacy.masked', { count: maskedCount })}
          />
        )}
      </FileResult>
    </ScrollContent>
  );
}

function ExportContent(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const tree = useTree();
  const homePerson = useHomePerson();
  const [result, setResult] = useState<GedcomExport>();

  const exportTree = async (request: GedcomExportRequest): Promise<void> => {
    const gedcomExport = await runJob(t('transfer:export.progress'), (job) =>
      createGedcomFile(platform.files, tree, request, job),
    );
    setResult(gedcomExport);
    await gedcomExport?.file.shareFile().catch(showError);
  };

  if (result) return <ExportResult result={result} />;
  if (homePerson.data === null) return <NoPeopleState />;
  return (
    <ScrollContent>
      <QueryContent query={homePerson}>
        {({ id }) => <ExportForm initialPersonId={id} onSubmit={exportTree} />}
      </QueryContent>
    </ScrollContent>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('transfer:export.title')} helpKey="transfer:export.help">
      <ExportContent />
    </Screen>
  );
}
