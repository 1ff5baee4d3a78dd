import groupBy from 'lodash/groupBy';
import { formatAge } from '../../../dates/age';
import { formatLifeYears } from '../../../dates/format-years';
import type { Job } from '../../../jobs/job';
import { mapInJob, sortInJob } from '../../../jobs/job-collections';
import { createEventFilter, hasMatchingEvent, scanSelection } from '../../data/selection';
import { createParagraph, createSection, createTable, type Block, type Cell } from '../../document';
import { createColumns } from '../../parts';
import type { ReportContext, ReportType } from '../../report-type';
import { measureFamily, measurePerson, type Measure, type Measurement } from './measurements';

type Criterion = [measure: Measure, extreme: 'lowest' | 'highest'];

const SUPERLATIVES: Record<string, Criterion> = {
  oldestAtDeath: ['ageAtDeath', 'highest'],
  youngestAtDeath: ['ageAtDeath', 'lowest'],
  oldestLiving: ['livingAge', 'highest'],
  youngestLiving: ['livingAge', 'lowest'],
  youngestAtMarriage: ['ageAtMarriage', 'lowest'],
  oldestAtMarriage: ['ageAtMarriage', 'highest'],
  youngestAtDivorce: ['ageAtDivorce', 'lowest'],
  oldestAtDivorce: ['ageAtDivorce', 'highest'],
  youngestMother: ['motherAge', 'lowest'],
  oldestMother: ['motherAge', 'highest'],
  youngestFather: ['fatherAge', 'lowest'],
  oldestFather: ['fatherAge', 'highest'],
  motherMostChildren: ['motherChildren', 'highest'],
  fatherMostChildren: ['fatherChildren', 'highest'],
  coupleMostChildren: ['coupleChildren', 'highest'],
  motherMostGrandchildren: ['motherGrandchildren', 'highest'],
  fatherMostGrandchildren: ['fatherGrandchildren', 'highest'],
  longestPastMarriage: ['pastMarriage', 'highest'],
  shortestPastMarriage: ['pastMarriage', 'lowest'],
  longestOngoingMarriage: ['ongoingMarriage', 'highest'],
  newestMarriage: ['ongoingMarriage', 'lowest'],
  widestAgeGap: ['ageGap', 'highest'],
  narrowestAgeGap: ['ageGap', 'lowest'],
};

/** Each key names a section and the parameter that holds its threshold. */
const THRESHOLD_LISTS = {
  manyChildren: ['coupleChildren', 'highest'],
  longLifeAge: ['ageAtDeath', 'highest'],
  earlyDeathAge: ['ageAtDeath', 'lowest'],
  earlyMarriageAge: ['ageAtMarriage', 'lowest'],
  lateMarriageAge: ['ageAtMarriage', 'highest'],
  earlyMotherAge: ['motherAge', 'lowest'],
  lateMotherAge: ['motherAge', 'highest'],
  earlyFatherAge: ['fatherAge', 'lowest'],
  lateFatherAge: ['fatherAge', 'highest'],
} satisfies Record<string, Criterion>;

const THRESHOLD_NAMES = Object.keys(THRESHOLD_LISTS) as (keyof typeof THRESHOLD_LISTS)[];

interface Entry extends Measurement {
  /** Lower is more extreme. */
  sortKey: number;
}

/** Keeps the most extreme measurement of each person or couple: all past a `threshold`, or the top `maxCount`. */
class Ranking {
  private readonly entriesByPersons = new Map<string, Entry>();
  private cutoff = Infinity;

  constructor(
    readonly id: string,
    readonly criterion: Criterion,
    readonly limits: { threshold?: number; maxCount?: number },
  ) {}

  listEntries(): Entry[] {
    return Array.from(this.entriesByPersons.values());
  }

  addMeasurement(measurement: Measurement): void {
    const { threshold, maxCount = Infinity } = this.limits;
    const seeksLowest = this.criterion[1] === 'lowest';
    const sortKey = seeksLowest ? measurement.value : -measurement.value;
    const amount = measurement.span?.years ?? measurement.value;
    const missesThreshold =
      threshold !== undefined && (seeksLowest ? amount >= threshold : amount < threshold);
    if (missesThreshold || sortKey >= this.cutoff) return;

    const key = measurement.personIds.join();
    if (sortKey < (this.entriesByPersons.get(key)?.sortKey ?? Infinity))
      this.entriesByPersons.set(key, { ...measurement, sortKey });
    if (this.entriesByPersons.size > maxCount) {
      const last = this.listEntries().reduce((a, b) => (b.sortKey >= a.sortKey ? b : a));
      this.entriesByPersons.delete(last.personIds.join());
      this.cutoff = last.sortKey;
    }
  }
}

/** Returns the number of persons examined, and of those among them whose birth is undated. */
async function fillRankings(
  context: ReportContext,
  rankings: Ranking[],
  job: Job,
): Promise<{ count: number; undatedCount: number }> {
  const { reader, today } = context;
  const graph = await reader.getGraph(job.createSubJob(0, 0.2));
  const rankingsByMeasure = groupBy(rankings, ({ criterion }) => criterion[0]);
  const matchesEvent = createEventFilter(context);
  const counts = { count: 0, undatedCount: 0 };
  const addMeasurement = (measurement: Measurement): void =>
    rankingsByMeasure[measurement.measure]?.forEach((ranking) =>
      ranking.addMeasurement(measurement),
    );

  await scanSelection(context, job.createSubJob(0.2, 1), (record) => {
    if (!hasMatchingEvent(record, matchesEvent)) return;
    if (record.kind === 'family')
      return measureFamily(graph, record, today).forEach(addMeasurement);
    const person = graph.getPerson(record.id);
    counts.count++;
    if (!person?.birth) counts.undatedCount++;
    if (person) measurePerson(graph, person, today).forEach(addMeasurement);
  });
  return counts;
}

function createCells(
  { records, locale }: ReportContext,
  { personIds, span, value }: Entry,
): Cell[] {
  const person = personIds.length === 1 ? records.getPerson(personIds[0]) : undefined;
  const age = formatAge(span, locale.t);
  const length = span?.maxYears
    ? locale.t('reports:particularities.years', { age, count: span.years || 1 })
    : age;
  return [
    records.getNames(personIds),
    person ? formatLifeYears(person, locale) : '',
    span ? length : value,
  ];
}

export const particularitiesReport: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: ['recordHolderCount', ...THRESHOLD_NAMES],
  partKind: 'sections',
  parts: ['superlatives', ...THRESHOLD_NAMES],
  async buildContent(context, job) {
    const {
      params,
      parts,
      records,
      locale: { t },
    } = context;
    const superlatives = Object.entries(SUPERLATIVES).map(
      ([id, criterion]) => new Ranking(id, criterion, { maxCount: params.recordHolderCount }),
    );
    const thresholdLists = THRESHOLD_NAMES.filter((id) => parts.includes(id)).map(
      (id) => new Ranking(id, THRESHOLD_LISTS[id], { threshold: params[id] }),
    );
    const rankings = [...superlatives, ...thresholdLists];
    const counts = await fillRankings(context, rankings, job.createSubJob(0, 0.8));
    const listedIds = rankings.flatMap((ranking) =>
      ranking.listEntries().flatMap(({ personIds }) => personIds),
    );
    await records.loadPersons(listedIds, job.createSubJob(0.8, 1));

    const finalJob = job.createSubJob(1, 1);
    const columns = createColumns(['name', 'lifeYears', 'value'], t);
    const sections: Record<string, Block[]> = {
      superlatives: createSection(
        t('reports:part.superlatives'),
        superlatives.flatMap((ranking) => {
          const entries = ranking.listEntries().sort((a, b) => a.sortKey - b.sortKey);
          const rows = entries.map((entry) => ({ cells: createCells(context, entry) }));
          return createSection(
            t(`reports:particularities.superlative.${ranking.id}`),
            createTable(columns, rows, { hidesHeader: true }),
            2,
          );
        }),
      ),
    };
    for (const ranking of thresholdLists) {
      const entries = await sortInJob(ranking.listEntries(), finalJob);
      const rows = await mapInJob(entries, finalJob, (entry) => ({
        cells: createCells(context, entry),
      }));
      const title = t(`reports:particularities.threshold.${ranking.id}`, ranking.limits);
      sections[ranking.id] = createSection(title, createTable(columns, rows));
    }
    return {
      blocks: [
        createParagraph(t('reports:particularities.basis', counts), 'remark'),
        ...parts.flatMap((id) => sections[id]),
      ],
    };
  },
};
