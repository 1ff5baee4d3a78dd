import { beforeEach, expect, test } from 'vitest';
import { createChartEditorStore } from './chart-editor';

let store;

function setPages(pages, mergeKey) {
  store.getState().changeDoc((doc) => ({ ...doc, pages }), mergeKey);
}

beforeEach(() => {
  store = createChartEditorStore({ pages: 0 });
});

test('undoes the last 50 changes and no more', () => {
  for (let pages = 1; pages <= 60; pages++) setPages(pages);
  for (let step = 0; step < 60; step++) store.getState().undo();
  expect(store.getState().doc.pages).toBe(10);
});

test('redoes an undone change', () => {
  setPages(1);
  store.getState().undo();
  store.getState().redo();
  expect(store.getState().doc.pages).toBe(1);
});

test('a new change empties the redo stack', () => {
  setPages(1);
  store.getState().undo();
  setPages(2);
  expect(store.getState().redoStack).toEqual([]);
});

test('changes with one merge key undo together', () => {
  setPages(1, 'typing');
  setPages(2, 'typing');
  store.getState().undo();
  expect(store.getState().doc.pages).toBe(0);
});
