import isNil from 'lodash/isNil';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import type { ChartDoc, ChartSettings } from '../model/chart-doc';
import { findChartDefinition } from './catalogue';
import type { ChartOptionKey } from './chart';
import { getChartTemplate } from './style/templates';

const DEFAULT_SETTINGS: Omit<ChartSettings, 'colorMode' | 'showsPortraits'> = {
  line: 'both',
  showsSiblings: false,
  showsAuntsAndUncles: false,
  showsEmptySlots: false,
  expandsRepeats: false,
  generationsPerSheet: 'auto',
  routeCount: 3,
  sweep: 270,
  scope: 'family',
  showsHistory: false,
  namePart: 'surname',
  nameDisplay: 'bars',
  nameCount: 30,
  groupsSpellings: false,
  sex: 'all',
  eventKind: 'all',
  arcs: 'lives',
  measure: 'births',
  mapDisplay: 'circles',
  showsOutliers: false,
  textSize: 'medium',
  fields: ['years'],
  usesBirthNames: true,
  showsTitle: true,
  showsLegend: true,
  showsCrest: true,
  showsFrame: true,
  nudges: {},
  pageSize: 'auto',
  orientation: 'auto',
  customWidthMm: 1000,
  customHeightMm: 700,
  split: 'auto',
  sheetsAcross: 2,
};

/** Layers the user's changes over the defaults of the template and of the chart type. */
export function getChartSettings(doc: ChartDoc): ChartSettings {
  const { colorMode, showsPortraits } = getChartTemplate(doc.templateId);
  const definition = findChartDefinition(doc.type);
  const settings = {
    ...DEFAULT_SETTINGS,
    colorMode,
    showsPortraits,
    ...definition?.defaults,
    ...omitBy(doc.layout, isNil),
  };
  return {
    ...settings,
    showsLegend: settings.showsLegend || definition?.requiresLegend === true,
    showsPortraits: settings.showsPortraits && definition?.personDisplay === 'cards',
  };
}

/** Returns `doc` with `changes` in its layout. An undefined value restores the default. */
export function changeSettings(doc: ChartDoc, changes: Partial<ChartSettings>): ChartDoc {
  return { ...doc, layout: omitBy({ ...doc.layout, ...changes }, isNil) };
}

/** Switches the template, and drops the user's changes to everything that a template decides. */
export function applyTemplate(doc: ChartDoc, templateId: string): ChartDoc {
  const layout = omit(doc.layout, [
    'colorMode',
    'backgroundColor',
    'boxColor',
    'lineColor',
    'textColor',
    'fontFamily',
    'showsPortraits',
  ]);
  return { ...doc, templateId, layout };
}

/** Tells whether the type of `doc` has the option `key`, and its other options leave it any effect. */
export function hasOption(doc: ChartDoc, key: ChartOptionKey): boolean {
  const definition = findChartDefinition(doc.type);
  if (!definition || ![...definition.requiredOptions, ...definition.otherOptions].includes(key))
    return false;
  const { scope, measure, mapDisplay } = getChartSettings(doc);
  if (key === 'rootPersonId') return scope !== 'everyone';
  if (key === 'generations' || key === 'line') return scope !== 'everyone' && scope !== 'person';
  if (key === 'showsOutliers') return mapDisplay === 'circles';
  if (key === 'showsHistory') return scope !== 'person';
  return key !== 'surname' || measure === 'surname';
}
