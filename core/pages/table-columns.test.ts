import { expect, test } from 'vitest';
import { layOutStackedColumns } from './table-columns';

const FONT = { family: 'serif', size: 10 };
const METRICS = { width: 400, em: 10, fonts: { cell: FONT, columnTitle: FONT } };
const SURVEY = { usedIndices: [0, 1], sampleRows: [{ cells: ['Census', 'Ana Test'] }] };
const TITLE = { id: 'title', title: 'Title' };
const CITED_BY = { id: 'citedBy', title: 'Cited by', isLong: true };

test('a long last column stands below the row, across its width', () => {
  const columns = layOutStackedColumns([TITLE, CITED_BY], SURVEY, METRICS);
  expect(columns[1]).toMatchObject({ isBelowRow: true, x: 15, width: 385 });
});

test('a long column that is not last stays in the row', () => {
  const columns = layOutStackedColumns([CITED_BY, TITLE], SURVEY, METRICS);
  expect(columns.filter(({ isBelowRow }) => isBelowRow)).toEqual([]);
});
