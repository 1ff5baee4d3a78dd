import { MERGEABLE_KINDS } from '@kinbough/core/matching/find-duplicates';
import { loadMergePreview } from '@kinbough/core/merging/merge-preview';
import type { ReactElement } from 'react';
import { MergeReview } from '@/components/duplicates/MergeReview';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';

export function MergeScreen({ route }: ScreenProps<'Merge'>): ReactElement {
  const locale = useLocale();
  const { leftId, rightId } = route.params;
  const kind = MERGEABLE_KINDS.find((name) => name === route.params.kind) ?? 'person';
  const query = useTreeQuery(
    ['mergePreview', kind, leftId, rightId, locale.language, locale.dateFormat],
    (tree) => loadMergePreview(tree, kind, [leftId, rightId], locale),
  );
  return (
    <Screen title={locale.t('duplicates:merge.title')} helpKey="duplicates:merge.help">
      <QueryContent query={query}>{(preview) => <MergeReview preview={preview} />}</QueryContent>
    </Screen>
  );
}
