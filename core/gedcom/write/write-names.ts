import type { UnreadNode } from '../../model/entry';
import { getPrimaryName } from '../../model/names';
import type { Person, PersonName } from '../../model/person';
import { findOriginals } from '../mapping/basis';
import { NAME_FIELDS } from '../mapping/fields';
import {
  formatNameValue,
  listNamePartLines,
  serializeCombinedName,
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
  /** The imported NAME structure, when it holds a married name too. */
  combinedNodes?: UnreadNode[];
}

function writeName(context: ExportContext, { name, nestedNodes, combinedNodes }: NameGroup): void {
  const originals =
    combinedNodes ?? (name.unread && findOriginals(name, 'NAME', serializeNameParts(name)));
  if (!writeNodes(context, 1, originals)) {
    context.lines.writeLine(1, 'NAME', formatNameValue(name));
    writeNodes(context, 2, listNamePartLines(name));
  }
  writeFields(context, 2, name, NAME_FIELDS);
  writeNodes(context, 2, nestedNodes);
  writeAnnotations(context, 2, name);
}

/** Adds the vendor form that `name` came from to `group`. Returns false unless it still says everything. */
function addToGroup(group: NameGroup, name: PersonName): boolean {
  const hasAnnotations = name.notes?.length || name.citations?.length || name.media?.length;
  if (hasAnnotations || name.hiddenFromExport !== group.name.hiddenFromExport) return false;
  const nestedNode = findOriginals(name, 'nestedName', serializeNestedName(name, group.name))?.[0];
  if (nestedNode) {
    group.nestedNodes.push(nestedNode);
    return true;
  }
  if (group.combinedNodes) return false;
  group.combinedNodes = findOriginals(
    name,
    'combinedName',
    serializeCombinedName(name, group.name),
  );
  return group.combinedNodes !== undefined;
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
    if (group && name !== primaryName && addToGroup(group, name)) continue;
    if (name !== primaryName && findAliasOriginals(name)) aliases.push(name);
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
