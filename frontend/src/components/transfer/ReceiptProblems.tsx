import type { ImportProblem, ImportReceipt } from '@kinbough/core/gedcom/import-receipt';
import { getDisplayName } from '@kinbough/core/model/names';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { ExpandableList } from './ExpandableList';

function ProblemRow({
  problem: { kind, line, text, personId },
}: {
  problem: ImportProblem;
}): ReactElement {
  const { t } = useLocale();
  const tree = useTree();
  const navigation = useAppNavigation();
  const person = useRecord('person', personId).data;
  const message = t(`gedcom:problems.${kind}`, { text });
  if (!person) {
    return (
      <Card $gap="none">
        <Text>{t('transfer:receipt.problems.line', { line })}</Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </Card>
    );
  }
  return (
    <ListRow
      title={t('transfer:receipt.problems.lineAndPerson', {
        line,
        name: getDisplayName(person, t),
      })}
      detail={message}
      onPress={() => navigation.navigate('Person', { treeId: tree.id, personId: person.id })}
    />
  );
}

export function ReceiptProblems({
  receipt: { problems, problemCount },
}: {
  receipt: ImportReceipt;
}): ReactElement | null {
  const { t } = useLocale();
  if (problemCount === 0) return null;
  return (
    <Section title={t('transfer:receipt.problems.title')}>
      <ExpandableList items={problems} renderItem={(problem) => <ProblemRow problem={problem} />} />
      {problemCount > problems.length && (
        <Text variant="detail" color="muted" align="center">
          {t('transfer:receipt.problems.unlisted', { count: problemCount - problems.length })}
        </Text>
      )}
    </Section>
  );
}
