import type { ImportProblem, ImportReceipt } from '@kinbough/core/gedcom/import-receipt';
import { getDisplayName } from '@kinbough/core/model/names';
import type { RowProblem } from '@kinbough/core/spreadsheet/row-problem';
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

const GEDCOM_TEXTS = { messages: 'gedcom:problems', titles: 'transfer:receipt.problems' };
const SPREADSHEET_TEXTS = { messages: 'intake:problems', titles: 'household:spreadsheet.problems' };

export function ProblemCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Card $gap="none">
      <Text>{title}</Text>
      <Text variant="detail" color="muted">
        {message}
      </Text>
    </Card>
  );
}

function ProblemRow({
  problem: { kind, line, personId, ...params },
  texts,
}: {
  problem: ImportProblem | RowProblem;
  texts: typeof GEDCOM_TEXTS;
}): ReactElement {
  const { t } = useLocale();
  const tree = useTree();
  const navigation = useAppNavigation();
  const person = useRecord('person', personId).data;
  const message = t(`${texts.messages}.${kind}`, params);
  if (!person) return <ProblemCard title={t(`${texts.titles}.line`, { line })} message={message} />;
  return (
    <ListRow
      title={t(`${texts.titles}.lineAndPerson`, {
        line,
        name: getDisplayName(person, t),
      })}
      detail={message}
      onPress={() => navigation.navigate('Person', { treeId: tree.id, personId: person.id })}
    />
  );
}

export function ReceiptProblems({
  receipt: { problems, problemCount, isSpreadsheet },
}: {
  receipt: ImportReceipt;
}): ReactElement | null {
  const { t } = useLocale();
  if (problemCount === 0) return null;
  const texts = isSpreadsheet ? SPREADSHEET_TEXTS : GEDCOM_TEXTS;
  return (
    <Section title={t('transfer:receipt.problems.title')}>
      <ExpandableList
        items={problems}
        renderItem={(problem) => <ProblemRow problem={problem} texts={texts} />}
      />
      {problemCount > problems.length && (
        <Text variant="detail" color="muted" align="center">
          {t('transfer:receipt.problems.unlisted', { count: problemCount - problems.length })}
        </Text>
      )}
    </Section>
  );
}
