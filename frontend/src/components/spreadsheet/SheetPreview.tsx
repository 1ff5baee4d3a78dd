import { formatDate } from '@kinbough/core/dates/format-date';
import type { Locale } from '@kinbough/core/i18n/locale';
import { getEventLabel } from '@kinbough/core/model/event-label';
import { getChildIds, getPartnerIds } from '@kinbough/core/model/family';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import type { SheetRecords } from '@kinbough/core/spreadsheet/convert-spreadsheet';
import type { ReactElement } from 'react';
import { CountsCard } from '@/components/transfer/CountsCard';
import { ExpandableList } from '@/components/transfer/ExpandableList';
import { ProblemCard } from '@/components/transfer/ReceiptProblems';
import { Banner } from '@/components/ui/Banner';
import { Card, Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';

const PREVIEW_PERSON_COUNT = 5;

function listFacts(
  person: Person,
  { persons, families, places }: SheetRecords,
  locale: Locale,
): string[] {
  const { t } = locale;
  const facts = person.events.map((event) => {
    const place = places.find(({ id }) => id === event.placeId);
    const parts = [
      getEventLabel(event, t),
      formatDate(event.date, locale),
      place?.name,
      event.description,
    ];
    return parts.filter(Boolean).join(' · ');
  });
  const family = families.find((candidate) => getChildIds(candidate).includes(person.id));
  if (!family) return facts;
  const parentIds = getPartnerIds(family);
  const [name, otherName] = persons
    .filter(({ id }) => parentIds.includes(id))
    .map((parent) => getDisplayName(parent, t));
  return [
    ...facts,
    t(otherName ? 'intake:link.childOfBoth' : 'intake:link.child', { name, otherName }),
  ];
}

/** Shows what an import would make: its totals, its errors by row and its first persons. */
export function SheetPreview({ records }: { records: SheetRecords }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { persons, families, problems, namedPersonCount } = records;
  return (
    <>
      <Column>
        <CountsCard
          counts={[
            { labelKey: 'transfer:counts.persons', count: persons.length, color: 'accent' },
            { labelKey: 'transfer:counts.families', count: families.length },
            {
              labelKey: 'transfer:counts.errors',
              count: problems.length,
              color: problems.length > 0 ? 'warning' : 'success',
            },
          ]}
        />
        {namedPersonCount > 0 && (
          <Banner
            message={t('household:spreadsheet.preview.namedOnly', { count: namedPersonCount })}
          />
        )}
      </Column>
      {problems.length > 0 && (
        <Section title={t('household:spreadsheet.problems.title')}>
          <ExpandableList
            items={problems}
            renderItem={({ kind, line, text, rows }) => (
              <ProblemCard
                title={t('household:spreadsheet.problems.line', { line })}
                message={t(`intake:problems.${kind}`, { text, rows })}
              />
            )}
          />
        </Section>
      )}
      <Section title={t('household:spreadsheet.preview.title')}>
        {persons.slice(0, PREVIEW_PERSON_COUNT).map((person) => (
          <Card key={person.id} $gap="none">
            <Text variant="strong">{getDisplayName(person, t)}</Text>
            {listFacts(person, records, locale).map((fact, index) => (
              <Text key={index} variant="detail" color="muted">
                {fact}
              </Text>
            ))}
          </Card>
        ))}
      </Section>
    </>
  );
}
