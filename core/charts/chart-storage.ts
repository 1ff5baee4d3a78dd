import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import type { ChartDoc } from '../model/chart-doc';

import type { Tree } from '../store/tree';
import { getRecord, readAllRecords } from '../store/tree-reader';

import { assertSupported } from './catalogue';

const DRAFTS_NAME = 'draft/charts/1';

/** A chart as the editor opens it. Drafts stay on this device: new charts, unsaved edits and a viewer's charts. */
export interface OpenChart {
  doc: ChartDoc;
  /** The record that the edits started from. */
  base?: ChartDoc;
  /** A `new` chart has not been edited or saved, and the next new one replaces it. */
  status: 'new' | 'draft' | 'saved';
}

type Drafts = Record<string, OpenChart>;

async function readDrafts(tree: Tree): Promise<Drafts> {
  return (await tree.localValues.getValue<Drafts>(DRAFTS_NAME)) ?? {};
}

export async function storeDraft(tree: Tree, draft: OpenChart): Promise<void> {
  const keptDrafts = pickBy(await readDrafts(tree), ({ status }) => status === 'draft');
  await tree.localValues.setValue(DRAFTS_NAME, { ...keptDrafts, [draft.doc.id]: draft });
}

export async function removeDraft(tree: Tree, chartId: string): Promise<void> {
  await tree.localValues.setValue(DRAFTS_NAME, omit(await readDrafts(tree), [chartId]));
}

/** Returns the chart's draft when there is one, or else its record. */
export async function openChart(tree: Tree, chartId: string): Promise<OpenChart | undefined> {
  const draft = Object.values(await readDrafts(tree)).find(({ doc }) => doc.id === chartId);
  const record = await getRecord(tree, 'chart', chartId);
  const opened: OpenChart | undefined =
    draft ?? (record && { doc: record, base: record, status: 'saved' });
  if (opened) assertSupported(opened.doc);
  return opened;
}

export async function listCharts(tree: Tree): Promise<OpenChart[]> {
  const drafts = Object.values(await readDrafts(tree)).filter(({ status }) => status === 'draft');
  const saved = (await readAllRecords(tree, 'chart')).map((doc): OpenChart => ({
    doc,
    base: doc,
    status: 'saved',
  }));
  return uniqBy([...drafts, ...saved], ({ doc }) => doc.id);
}
