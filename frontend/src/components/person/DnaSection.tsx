import { formatDate } from '@kinbough/core/dates/format-date';
import { parseDate } from '@kinbough/core/dates/parse-date';
import type { DnaTest } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { IconDisc } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { EntryAnnotations } from './EntryAnnotations';
import { MarkerTable } from './MarkerTable';
import type { ProfileProps } from './use-person-profile';

function ResultRow({ label, value }: { label: string; value?: string }): ReactElement | null {
  if (!value) return null;
  return (
    <Row $wrap style={{ justifyContent: 'space-between' }}>
      <Text color="secondary">{label}</Text>
      <Text selectable variant="heading">
        {value}
      </Text>
    </Row>
  );
}

function DnaTestCard({ test }: { test: DnaTest }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { kind, lab, testDate, sharedCm } = test;
  const summary = [
    t(`person:dna.lines.${kind}`),
    lab,
    testDate && formatDate(parseDate(testDate), locale),
  ];
  return (
    <Card>
      <Row>
        <IconDisc name="flask-outline" size={36} color="teal" />
        <Column $fill $gap="none">
          <Text variant="strong">{t(`person:dna.kinds.${kind}`)}</Text>
          <Text variant="detail" color="muted">
            {summary.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <ResultRow label={t('person:dna.haplogroup')} value={test.haplogroup} />
      <ResultRow label={t('person:dna.matchName')} value={test.matchName} />
      {sharedCm !== undefined && (
        <ResultRow
          label={t('person:dna.sharedCm')}
          value={t('common:number', { value: sharedCm })}
        />
      )}
      <MarkerTable markers={test.markers} />
      <EntryAnnotations entry={test} />
      {test.hiddenFromExport && (
        <Row>
          <Badge color="muted" label={t('person:privacy.hidden')} />
        </Row>
      )}
    </Card>
  );
}

export function DnaSection({ profile: { person } }: ProfileProps): ReactElement | null {
  const { t } = useLocale();
  if (!person.dnaTests?.length) return null;
  return (
    <Section title={t('person:sections.dna')}>
      {person.dnaTests.map((test) => (
        <DnaTestCard key={test.id} test={test} />
      ))}
    </Section>
  );
}
