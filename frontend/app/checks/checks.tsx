import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FindingList } from '@/components/checks/FindingList';
import { ScanProgress } from '@/components/checks/ScanProgress';
import { useFindings } from '@/components/checks/use-findings';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';

export function ChecksScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFindings();
  return (
    <Screen title={t('checks:title')} helpKey="checks:help">
      {query.isPending ? (
        <ScrollContent>
          <ScanProgress />
        </ScrollContent>
      ) : (
        <QueryContent query={query}>
          {(findings) => <FindingList findings={findings} />}
        </QueryContent>
      )}
    </Screen>
  );
}
