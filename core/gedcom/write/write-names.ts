import type { UnreadNode } from '../../model/entry';
import { getPrimaryName } from '../../model/names';
import type { Person, PersonName } from '../../model/person';
import { findOriginals } from '../mapping/basis';
import { NAME_FIELDS } from '../mapping/fields';
import {
  formatNameValue,
  listNamePartLines,
  serializeNameParts,
  serializeNestedName,
} from '../mapping/name-parts';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeFields, writeNodes } from './write-unread';

/** A NAME structure, with the vendor tags of the further names that were imported from inside it. */
interface NameGroup {
  name: PersonName;
  nestedNodes: UnreadNode[];
}

function writeName(context: ExportContext, { name, nestedNodes }: NameGroup): void {
  if (
    !writeNodes(context, 1, name.unread && findOriginals(name, 'NAME', serializeNameParts(name)))
  ) {
    context.lines.writeLine(1, 'NAME', formatNameValue(name));
    writeNodes(context, 2, listNamePartLines(name));
  }
  writeFields(context, 2, name, NAME_FIELDS);
  writeNodes(context, 2, nestedNodes);
  writeAnnotations(context, 2, name);
}

/** Returns the vendor tag that `name` came from, while that tag still says everything about it. */
function findNestedOriginal(name: PersonName, parentName: PersonName): UnreadNode | undefined {
  const hasAnnotations = name.notes?.length || name.citations?.length || name.media?.length;
  if (hasAnnotations || name.hiddenFromExport !== parentName.hiddenFromExport) return undefined;
  return findOriginals(name, 'nestedName', serializeNestedName(name, parentName))?.[0];
}

function findAliasOriginals(name: PersonName): UnreadNode[] | undefined {
  return name.type === 'alias' ? findOriginals(name, 'ALIA', serializeNameParts(name)) : undefined;
}

/** Writes the primary name first, which is how GEDCOM marks it. */
export function writeNames(context: ExportContext, person: Person): void {
  const primaryName = getPrimaryName(person);
  const groups: NameGroup[] = [];
  const aliases: PersonName[] = [];
  let group: NameGroup | undefined;
  for (const name of person.names) {
    const nestedNode =
      group && name !== primaryName ? findNestedOriginal(name, group.name) : undefined;
    if (nestedNode) group?.nestedNodes.push(nestedNode);
    else if (name !== primaryName && findAliasOriginals(name)) aliases.push(name);
    else {
      group = { name, nestedNodes: [] };
      if (name === primaryName) groups.unshift(group);
      else groups.push(group);
    }
  }
  for (const nameGroup of groups) writeName(context, nameGroup);
  for (const alias of aliases) {
    writeNodes(context, 1, findAliasOriginals(alias));
    writeAnnotations(context, 2, alias);
  }
}
