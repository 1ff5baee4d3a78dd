import memoize from 'lodash/memoize';
import { DAYS_PER_YEAR, getDayRange, MAX_DAY, MIN_DAY } from '../dates/day-range';
import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import { getBirthOrBaptism, getDeathOrBurial } from '../model/event';
import { formatName, formatSurname } from '../model/names';
import type { Person } from '../model/person';
import { foldText } from '../text/fold';
import { isPlaceholderName } from '../text/placeholder-name';
import type { PersonRow, SheetContext } from './sheet-context';

export type RelativeField = 'father' | 'mother' | 'spouse';

/** A relative that a cell names: the person of a row, or only a name when no row has it. */
export interface Relative {
  /** The cell's text. */
  text: string;
  /** Equal for two cells that name one row, or one name. */
  key: string;
  person?: Person;
}

/** The widest bounds of a life, in Julian day numbers. */
interface Lifetime {
  firstBirthDay: number;
  lastBirthDay: number;
  lastDay: number;
}

/** A name, and optionally a year of birth in brackets: "John Smith (1820)" or "John Smith (b. 1820)". */
const NAME_AND_YEAR = /^([^(]+?) ?\((?:b\.? ?|\* ?)?(\d{3,4})(?: ?[-–][^)]*)?\)$/;
/** No name has a digit, or starts as a spreadsheet's "#REF!" does. */
const ID_OR_ERROR = /[1-9１-９]|^#/;
const MIN_PARENT_DAYS = 12 * DAYS_PER_YEAR;
const MAX_LIFE_DAYS = 110 * DAYS_PER_YEAR;

export function splitNameAndYear(text: string): { name: string; year?: string } {
  const [, name = text, year] = NAME_AND_YEAR.exec(text) ?? [];
  return { name, year };
}

/** Ignores case, accents, punctuation and word order, so that "SMITH, John" finds John Smith. */
function getNameKey(name: string): string {
  return foldText(name)
    .split(/[\s,./'’‘`–-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
}

/** A program that reads a column with gaps as numbers writes the ID 7 as "7.0". */
function getIdKey(id: string): string {
  return id
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^(\d+)[.,]0+$/, '$1');
}

function getLifetime(person: Person): Lifetime {
  const [firstBirthDay, lastBirthDay] = getDayRange(getBirthOrBaptism(person)?.date) ?? [
    MIN_DAY,
    MAX_DAY,
  ];
  return {
    firstBirthDay,
    lastBirthDay,
    lastDay: getDayRange(getDeathOrBurial(person)?.date)?.[1] ?? lastBirthDay + MAX_LIFE_DAYS,
  };
}

function addToIndex(index: Map<string, PersonRow[]>, key: string, row: PersonRow): void {
  const rows = index.get(key);
  if (!rows) index.set(key, [row]);
  else if (rows.at(-1) !== row) rows.push(row);
}

/** Finds the row that a Father, Mother or Spouse cell means. Where several can be meant, it reports them. */
export class RelativeFinder {
  private readonly rowsById = new Map<string, PersonRow[]>();
  private readonly rowsByName = new Map<string, PersonRow[]>();
  private readonly spousesByPersonId = new Map<string, Set<Person>>();
  private readonly getLifetime = memoize(getLifetime);

  private constructor(private readonly context: SheetContext) {}

  static async build(
    rows: readonly PersonRow[],
    context: SheetContext,
    job: Job,
  ): Promise<RelativeFinder> {
    const finder = new RelativeFinder(context);
    await forEachInJob(rows, job, (row) => {
      const id = context.getText(row, 'id');
      if (finder.rowsById.has(getIdKey(id))) context.reportProblem(row, 'duplicateId', id);
      if (id) addToIndex(finder.rowsById, getIdKey(id), row);
      for (const name of row.person.names)
        addToIndex(finder.rowsByName, getNameKey(formatName(name)), row);
    });
    return finder;
  }

  /** Returns undefined when `text` names nobody, or after reporting that it names nobody for certain. */
  findRelative(row: PersonRow, field: RelativeField, text: string): Relative | undefined {
    if (!text) return undefined;
    const rowsWithId = this.rowsById.get(getIdKey(text));
    if (rowsWithId)
      return this.selectRow(
        row,
        field,
        text,
        rowsWithId,
        rowsWithId.filter((other) => other !== row),
      );

    const { name, year } = splitNameAndYear(text);
    if (ID_OR_ERROR.test(name)) return this.selectRow(row, field, text, [], []);
    if (isPlaceholderName(name)) return undefined;
    const namesakes = (this.rowsByName.get(getNameKey(name)) ?? []).filter(
      (other) => other !== row,
    );
    if (namesakes.length === 0) return { text, key: getNameKey(text) };
    const namedRows = year
      ? namesakes.filter(({ person }) => getBirthOrBaptism(person)?.date?.y === Number(year))
      : namesakes;
    const possibleRows = namedRows.filter(({ person }) =>
      this.canBeRelative(person, field, row.person),
    );
    return this.selectRow(row, field, text, namedRows, possibleRows);
  }

  /** Records a couple for `resolveMarriedName`. */
  addCouple(first: Person, second: Person): void {
    for (const [{ id }, spouse] of [
      [first, second],
      [second, first],
    ])
      this.spousesByPersonId.set(
        id,
        (this.spousesByPersonId.get(id) ?? new Set<Person>()).add(spouse),
      );
  }

  /** Returns the one wife of `father` whom `mother` names by given names alone or with his surname, or else `mother`. */
  resolveMarriedName(child: Person, father: Person, mother: Relative): Relative {
    if (mother.person) return mother;
    const surnames = ['', ...father.names.map(formatSurname)];
    const hasMotherName = ({ names }: Person): boolean =>
      names.some(
        ({ given }) =>
          given && surnames.some((surname) => getNameKey(`${given} ${surname}`) === mother.key),
      );
    const wives = [...(this.spousesByPersonId.get(father.id) ?? [])].filter(
      (wife) => wife !== child && hasMotherName(wife) && this.canBeRelative(wife, 'mother', child),
    );
    return wives.length === 1 ? { text: mother.text, key: wives[0].id, person: wives[0] } : mother;
  }

  /** Rules out only what is impossible, never what is merely unlikely. */
  private canBeRelative(relative: Person, field: RelativeField, person: Person): boolean {
    const [relativeLife, life] = [this.getLifetime(relative), this.getLifetime(person)];
    if (field === 'spouse')
      return (
        relativeLife.firstBirthDay <= life.lastDay && life.firstBirthDay <= relativeLife.lastDay
      );
    return (
      relative.sex !== (field === 'father' ? 'f' : 'm') &&
      relativeLife.firstBirthDay + MIN_PARENT_DAYS <= life.lastBirthDay &&
      life.firstBirthDay <= relativeLife.lastDay + DAYS_PER_YEAR
    );
  }

  private selectRow(
    row: PersonRow,
    field: RelativeField,
    text: string,
    namedRows: readonly PersonRow[],
    possibleRows: readonly PersonRow[],
  ): Relative | undefined {
    if (possibleRows.length === 1) {
      const [{ person }] = possibleRows;
      return { text, key: person.id, person };
    }
    if (possibleRows.length > 1)
      this.context.reportProblem(row, 'ambiguousRelative', text, possibleRows);
    else if (namedRows.length > 0)
      this.context.reportProblem(row, 'impossibleRelative', text, namedRows);
    else this.context.reportProblem(row, 'unknownRelative', text);
    this.context.keepAsNote(row, field, text);
    return undefined;
  }
}
