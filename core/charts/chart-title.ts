import type { Locale } from '../i18n/locale';
import type { ChartDoc } from '../model/chart-doc';
import { formatName } from '../model/names';
import type { PersonName } from '../model/person';
import { getRecord, getTreeSettings, type TreeReader } from '../store/tree-reader';
import { findChartDefinition } from './catalogue';
import { normalizeName } from '../text/normalize-name';
import { getChartName, getGivenWordings } from './data/person-label';
import { getChartSettings, hasOption } from './settings';

const MAX_NAME_LENGTH = 48;

/** Shortens the given names of a very long name, so that the title keeps room for the surname. */
function formatTitleName(name: PersonName | undefined): string {
  if (!name) return '';
  const wordings = getGivenWordings(normalizeName(name.given)).map((given) =>
    formatName({ ...name, given }),
  );
  return wordings.find(({ length }) => length <= MAX_NAME_LENGTH) ?? wordings[wordings.length - 1];
}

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
    return person && (formatTitleName(getChartName(person, usesBirthNames)) || t('model:unnamed'));
  };
  const name = await readName(doc.rootPersonId);
  const otherName = await readName(otherPersonId ?? partnerId);
  return name
    ? t(`charts:title.${doc.type}`, { name, otherName, context: otherName && 'pair' })
    : t(`charts:type.${doc.type}`);
}
