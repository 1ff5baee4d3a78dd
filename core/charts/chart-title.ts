import type { Locale } from '../i18n/locale';
import type { ChartDoc } from '../model/chart-doc';
import { formatName, getBirthName, getPrimaryName } from '../model/names';
import { getRecord, getTreeSettings, type TreeReader } from '../store/tree-reader';
import { findChartDefinition } from './catalogue';
import { normalizeName } from './data/person-label';
import { getChartSettings, hasOption } from './settings';

/** Returns the user's title, or one that names the chart's persons or its tree. */
export async function getChartTitle(
  reader: TreeReader,
  doc: ChartDoc,
  { t }: Locale,
): Promise<string> {
  const { title, otherPersonId, partnerId, namePart, usesBirthNames } = getChartSettings(doc);
  if (title || !findChartDefinition(doc.type)) return title || t('model:kind.chart');
  if (!hasOption(doc, 'rootPersonId'))
    return t(`charts:treeTitle.${doc.type}`, {
      tree: (await getTreeSettings(reader)).name,
      context: namePart,
    });
  const readName = async (personId: string | undefined): Promise<string | undefined> => {
    const person = await getRecord(reader, 'person', personId);
    return (
      person &&
      (normalizeName(formatName(usesBirthNames ? getBirthName(person) : getPrimaryName(person))) ||
        t('model:unnamed'))
    );
  };
  const name = await readName(doc.rootPersonId);
  const otherName = await readName(otherPersonId ?? partnerId);
  return name
    ? t(`charts:title.${doc.type}`, { name, otherName, context: otherName && 'pair' })
    : t(`charts:type.${doc.type}`);
}
