import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { loadCloseFamily } from '../../data/close-family';
import { createEventFilter, hasMatchingEvent, scanSelection } from '../../data/selection';
import { createParagraph, createSection, type Block, type Column, type Row } from '../../document';
import { createColumns } from '../../parts';
import type { ReportContext, ReportType } from '../../report-type';
import { makeBold, toPlainText } from '../../rich-text';
import { AXES, type Axis } from './axes';
import { buildResearchGaps } from './research-gaps';

type Value = string | number;

interface Distribution {
  axisId: string;
  axis: Axis;
  personIdsByBucket: Map<Value, string[]>;
  numbers: number[];
  /** The value of the person that the report compares with the others. */
  chosenValue?: Value;
}

function getBucket({ bucketSize = 1 }: Axis, value: Value): Value {
  return typeof value === 'number' ? Math.floor(value / bucketSize) * bucketSize : value;
}

function formatBucket(axis: Axis, bucket: Value, context: ReportContext): string {
  if (typeof bucket === 'string') return bucket;
  if (axis.formatBucket) return axis.formatBucket(bucket, context);
  return axis.bucketSize ? `${bucket}–${bucket + axis.bucketSize - 1}` : String(bucket);
}

function addValue(
  { axis, personIdsByBucket, numbers }: Distribution,
  personId: string,
  value: Value,
): void {
  const bucket = getBucket(axis, value);
  const personIds = personIdsByBucket.get(bucket) ?? [];
  personIds.push(personId);
  personIdsByBucket.set(bucket, personIds);
  if (axis.hasAverages && typeof value === 'number') numbers.push(value);
}

function describeAverages(numbers: number[], { locale }: ReportContext): string {
  if (numbers.length === 0) return '';
  const { format } = new Intl.NumberFormat(locale.language, { maximumFractionDigits: 1 });
  const sorted = Int32Array.from(numbers).sort();
  const middle = (sorted.length - 1) / 2;
  return locale.t('reports:analysis.averages', {
    mean: format(sumBy(numbers) / numbers.length),
    median: format((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2),
  });
}

function describeStanding(
  { axis, chosenValue, personIdsByBucket }: Distribution,
  context: ReportContext,
): string {
  const { params, records, locale } = context;
  if (params.personId === undefined) return '';
  const name = toPlainText(records.getName(params.personId));
  if (chosenValue === undefined || chosenValue === '')
    return locale.t('reports:analysis.standingUnknown', { name });
  const bucket = getBucket(axis, chosenValue);
  const count = personIdsByBucket.get(bucket)?.filter((id) => id !== params.personId).length ?? 0;
  return locale.t('reports:analysis.standing', {
    name,
    value: formatBucket(axis, bucket, context),
    count,
  });
}

function buildDistribution(
  distribution: Distribution,
  personCount: number,
  columns: Column[],
  context: ReportContext,
): Block[] {
  const { axisId, axis, personIdsByBucket, numbers, chosenValue } = distribution;
  const { language, t } = context.locale;
  const chosenBucket = chosenValue === undefined ? undefined : getBucket(axis, chosenValue);
  const entries = sortBy(Array.from(personIdsByBucket), ([bucket, ids]) =>
    typeof bucket === 'number' ? bucket : -ids.length,
  );
  if (entries.length === 0) return [];
  const isListed = ([bucket]: [Value, string[]], index: number): boolean =>
    typeof bucket === 'number' || index < context.params.maxValueCount || bucket === chosenBucket;
  const listedEntries = entries.filter(isListed);
  const otherIds = entries.flatMap((entry, index) => (isListed(entry, index) ? [] : entry[1]));

  const count = sumBy(entries, ([, ids]) => ids.length);
  const largestCount = Math.max(...listedEntries.map(([, ids]) => ids.length));
  const percentFormat = new Intl.NumberFormat(language, {
    style: 'percent',
    minimumFractionDigits: 1,
  });
  const createRow = (
    label: string,
    personIds: string[],
    barLength: number,
    isChosen = false,
  ): Row => ({
    cells: [
      isChosen ? makeBold(label) : label,
      personIds.length,
      percentFormat.format(personIds.length / count),
      barLength,
    ],
    link: { type: 'persons', personIds },
  });
  const rows = listedEntries.map(([bucket, ids]) =>
    createRow(
      formatBucket(axis, bucket, context),
      ids,
      ids.length / largestCount,
      bucket === chosenBucket,
    ),
  );
  if (otherIds.length > 0) rows.push(createRow(t('reports:analysis.others'), otherIds, 0));

  const remarks = [
    t('reports:analysis.basis', { count, omittedCount: personCount - count }),
    describeAverages(numbers, context),
    describeStanding(distribution, context),
  ];
  return createSection(t(`reports:part.${axisId}`), [
    createParagraph(remarks.filter(Boolean).join(' '), 'remark'),
    { type: 'table', columns, rows },
  ]);
}

export const analysisReport: ReportType = {
  personRole: 'compare',
  hasEventFilter: true,
  paramNames: ['maxValueCount'],
  partKind: 'sections',
  parts: ['gaps', ...Object.keys(AXES)],
  async buildContent(context, job) {
    const { reader, records, params, parts, locale } = context;
    const graph = await reader.getGraph(job.createSubJob(0, 0.2));
    const chosenPerson = records.getPerson(params.personId);
    if (chosenPerson)
      await loadCloseFamily(context, graph, [chosenPerson.id], job.createSubJob(0.2, 0.2));
    const distributions = parts
      .filter((id) => id in AXES)
      .map((axisId): Distribution => ({
        axisId,
        axis: AXES[axisId],
        personIdsByBucket: new Map(),
        numbers: [],
        chosenValue:
          chosenPerson && AXES[axisId].getValue({ person: chosenPerson, graph, context }),
      }));

    const matchesEvent = createEventFilter(context);
    let personCount = 0;
    const wholeTreeContext = { ...context, params: { ...params, personId: undefined } };
    await scanSelection(wholeTreeContext, job.createSubJob(0.2, 1), (person) => {
      if (person.kind !== 'person' || !hasMatchingEvent(person, matchesEvent)) return;
      personCount++;
      for (const distribution of distributions) {
        const value = distribution.axis.getValue({ person, graph, context });
        if (value !== undefined && value !== '') addValue(distribution, person.id, value);
      }
    });

    const columns = createColumns(['value', 'count', 'share', 'bar'], locale.t);
    const sections: Record<string, Block[]> = {
      gaps: chosenPerson ? buildResearchGaps(context, graph, chosenPerson) : [],
    };
    for (const distribution of distributions) {
      sections[distribution.axisId] = buildDistribution(
        distribution,
        personCount,
        columns,
        context,
      );
      await job.reportProgress(1);
    }
    return { blocks: parts.flatMap((id) => sections[id]) };
  },
};
