import type { ReactElement } from 'react';
import { RecordPage, useReferrerPages } from '@/components/records/RecordPage';
import { getSourceTitle } from '@/components/sources/source-texts';
import { SourceDetails } from '@/components/sources/SourceDetails';
import { useLocale } from '@/hooks/use-locale';
import type { ScreenProps } from '@/navigation/routes';

export function SourceScreen({ navigation, route }: ScreenProps<'Source'>): ReactElement {
  const { t } = useLocale();
  const { treeId, sourceId } = route.params;
  const referrers = useReferrerPages(sourceId);
  return (
    <RecordPage
      kind="source"
      id={sourceId}
      referrers={referrers}
      getName={(source) => getSourceTitle(source, t)}
      renderDetails={(source) => <SourceDetails source={source} />}
      onEdit={() => navigation.navigate('SourceEditor', { treeId, sourceId })}
    />
  );
}
