import { RELATIVE_KINDS } from '@kinbough/core/matching/match-profile';
import { findRelatedDuplicates } from '@kinbough/core/matching/related-duplicates';
import { getDisplayName } from '@kinbough/core/model/names';
import { getRecord } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { DuplicateRow } from '@/components/duplicates/DuplicateRow';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ResultHeader } from '@/components/transfer/ResultHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';
import { useGoBack } from '@/navigation/use-go-back';

/** Confirms a merge of persons, and offers their parents, partners and children next. */
export function MergeResultScreen({ navigation, route }: ScreenProps<'MergeResult'>): ReactElement {
  const { t } = useLocale();
  const goBack = useGoBack();
  const { treeId, personId } = route.params;
  const query = useTreeQuery(['relatedDuplicates', personId], async (tree) => {
    const person = await getRecord(tree, 'person', personId);
    return person ? { person, pairs: await findRelatedDuplicates(tree, personId) } : null;
  });
  return (
    <Screen title={t('duplicates:related.title')} helpKey="duplicates:related.help">
      <QueryContent query={query}>
        {({ person, pairs }) => (
          <ScrollContent>
            <ResultHeader
              icon="git-merge-outline"
              title={getDisplayName(person, t)}
              detail={t(pairs.length > 0 ? 'duplicates:related.some' : 'duplicates:related.none')}
            />
            {RELATIVE_KINDS.filter((kind) =>
              pairs.some(({ relativeKind }) => relativeKind === kind),
            ).map((kind) => (
              <Section key={kind} title={t(`matching:facts.${kind}`)}>
                {pairs
                  .filter(({ relativeKind }) => relativeKind === kind)
                  .map((pair) => (
                    <DuplicateRow key={pair.ids.join()} kind="person" pair={pair} />
                  ))}
              </Section>
            ))}
            <Column>
              <Button label={t('common:done')} onPress={goBack} />
              <Button
                variant="secondary"
                label={t('duplicates:related.openPerson')}
                onPress={() => navigation.push('Person', { treeId, personId })}
              />
            </Column>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
