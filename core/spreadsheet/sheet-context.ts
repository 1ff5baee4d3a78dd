import memoize from 'lodash/memoize';
import type { NumericOrder } from '../dates/parse-date-part';
import type { Language } from '../i18n/languages';
import type { Translate } from '../i18n/locale';
import { normalizeText } from '../merging/equal-facts';
import type { EventType, LifeEvent } from '../model/event';
import type { Person } from '../model/person';
import type { Place } from '../model/place';
import type { Source } from '../model/source';
import { isPlaceholderName } from '../text/placeholder-name';
import { readCellDate, type CellDate } from './cell-dates';
import { isEmptyCell } from './cell-values';
import type { ColumnField } from './headings';
import type { SheetRow } from './read-spreadsheet';
import type { RowProblem, RowProblemKind } from './row-problem';
import { formatSerialDate, isSerialDate, type SerialDateEvidence } from './serial-dates';
import type { NumberReading } from './sheet-layout';

export interface PersonRow extends SheetRow {
  person: Person;
}

interface SheetOptions {
  columns: readonly ColumnField[];
  headings: readonly string[];
  dateOrder?: NumericOrder;
  dateLanguage?: Language;
  numberReading?: NumberReading;
  serialDates: SerialDateEvidence;
  createId: () => string;
  t: Translate;
}

const MAX_EXCERPT_LENGTH = 80;
const MAX_LISTED_ROWS = 5;

/** Returns the id of the next item of `items`. Such ids sort in the order of creation, as the store requires. */
export function getNextItemId(items: readonly unknown[] = []): string {
  return String(items.length).padStart(4, '0');
}

/** Reads cells by their meaning, and collects the places, sources and problems of one spreadsheet. */
export class SheetContext {
  readonly problems: RowProblem[] = [];
  readonly places = new Map<string | undefined, Place>();
  readonly sources = new Map<string | undefined, Source>();
  private readonly indexesByField = new Map<ColumnField, number[]>();
  private readonly isPlaceholder = memoize(
    (text: string): boolean => !/[1-9]/.test(text) && isPlaceholderName(text),
  );
  private readonly getTextKey = memoize(normalizeText);
  private readonly readDate = memoize((cell: string): CellDate => {
    const { dateOrder, dateLanguage, numberReading, serialDates } = this.options;
    const isSerial = isSerialDate(cell, serialDates, numberReading);
    return readCellDate(isSerial ? formatSerialDate(cell) : cell, dateOrder, dateLanguage);
  });

  constructor(readonly options: SheetOptions) {
    for (const [index, field] of options.columns.entries())
      this.indexesByField.set(field, [...this.getColumnIndexes(field), index]);
  }

  getColumnIndexes(field: ColumnField): number[] {
    return this.indexesByField.get(field) ?? [];
  }

  /** Returns one text for each column of `field`. It is empty where the cell has no value. */
  getCells({ cells }: SheetRow, field: ColumnField): string[] {
    return this.getColumnIndexes(field).map((index) =>
      isEmptyCell(cells[index]) ? '' : cells[index],
    );
  }

  /** Joins the columns of `field`, such as first and middle names, into one line. */
  getText({ cells }: SheetRow, field: ColumnField): string {
    let text = '';
    for (const index of this.getColumnIndexes(field))
      if (!isEmptyCell(cells[index])) text = text ? `${text} ${cells[index]}` : cells[index];
    return text && text.replace(/\s+/g, ' ');
  }

  /** Returns the values of `field`, which may be in several columns or separated by semicolons. */
  getList(row: SheetRow, field: ColumnField): string[] {
    return this.getCells(row, field)
      .join(';')
      .split(';')
      .map((text) => text.trim());
  }

  getSourceId(title: string): string {
    const key = this.getTextKey(title);
    const source = this.sources.get(key) ?? { kind: 'source', id: this.options.createId(), title };
    this.sources.set(key, source);
    return source.id;
  }

  addNote(person: Person, text: string, heading?: string): void {
    const note = heading ? this.options.t('intake:note', { heading, text }) : text;
    person.notes = [...(person.notes ?? []), { id: getNextItemId(person.notes), text: note }];
  }

  /** Keeps a cell of `field` that could not be used. */
  keepAsNote({ person }: PersonRow, field: ColumnField, text: string): void {
    if (text) this.addNote(person, text, this.options.t(`intake:field.${field}`));
  }

  reportProblem(
    row: SheetRow & { person?: Person },
    kind: RowProblemKind,
    text: string,
    otherRows: readonly SheetRow[] = [],
  ): void {
    const rowNumbers = otherRows
      .slice(0, MAX_LISTED_ROWS)
      .map(({ rowNumber }) => String(rowNumber));
    if (otherRows.length > MAX_LISTED_ROWS) rowNumbers.push('…');
    this.problems.push({
      kind,
      line: row.rowNumber,
      text: text.slice(0, MAX_EXCERPT_LENGTH),
      rows: rowNumbers.join(', ') || undefined,
      personId: row.person?.id,
    });
  }

  /** Returns undefined when the cells of `row` state no event. */
  buildEvent(
    row: PersonRow,
    type: EventType,
    dateText: string,
    placeName: string,
  ): Omit<LifeEvent, 'id'> | undefined {
    const event: Omit<LifeEvent, 'id'> = { type };
    if (dateText) {
      const { date, problem, eventType = type } = this.readDate(dateText);
      // "Living" or "no" under the date of death must not make a person dead, and so unmasked.
      if (problem && !/[1-9]/.test(dateText)) {
        this.reportProblem(row, 'notADate', dateText);
        this.addNote(row.person, dateText, this.options.t(`model:eventType.${type}`));
      } else {
        if (problem) this.reportProblem(row, problem, dateText);
        event.type = eventType;
        event.date = date;
      }
    }
    if (placeName && !this.isPlaceholder(placeName)) event.placeId = this.getPlaceId(placeName);
    return (event.date ?? event.placeId) ? event : undefined;
  }

  private getPlaceId(name: string): string {
    const key = this.getTextKey(name);
    const place = this.places.get(key) ?? { kind: 'place', id: this.options.createId(), name };
    this.places.set(key, place);
    return place.id;
  }
}
