import type { Translate } from '../i18n/locale';
import { getMemberIds, getPartnerIds, type Family } from '../model/family';
import { getDisplayName } from '../model/names';
import type { TreeRecord } from '../model/record';
import type { RecordState } from '../store/record-state';
import type { Tree } from '../store/tree';

export type StatesById = ReadonlyMap<string, RecordState>;

/** A family is named after its partners or, when it has none, its first children. */
function getNamingPersonIds(family: Family): string[] {
  const partnerIds = getPartnerIds(family);
  return partnerIds.length > 0 ? partnerIds : getMemberIds(family).slice(0, 2);
}

/** Loads `recordIds`, deleted or not, and the persons after whom the families among them are named. */
export async function loadStatesForTitles(tree: Tree, recordIds: string[]): Promise<StatesById> {
  const states = await tree.history.getStates(recordIds);
  const personIds = [...states.values()].flatMap(({ record }) =>
    record?.kind === 'family' ? getNamingPersonIds(record) : [],
  );
  return new Map([...states, ...(await tree.history.getStates(personIds))]);
}

function getOwnTitle(record: TreeRecord, states: StatesById, t: Translate): string | undefined {
  switch (record.kind) {
    case 'person':
      return getDisplayName(record, t);
    case 'family': {
      const [name, otherName] = getNamingPersonIds(record).map((id) =>
        getRecordTitle(id, states, t),
      );
      return (
        name && t(otherName ? 'changes:familyOfTwo' : 'changes:familyOfOne', { name, otherName })
      );
    }
    case 'settings':
    case 'place':
      return record.name;
    case 'source':
    case 'todo':
    case 'book':
      return record.title;
    case 'media':
      return record.caption ?? record.originalPath;
    case 'chart':
      return (
        record.layout.title?.toString() || t(`charts:type.${record.type}`, { defaultValue: '' })
      );
    case 'report':
      return (
        record.params.title?.toString() ||
        t(`reports:type.${record.type}.name`, { defaultValue: '' })
      );
    default:
      return undefined;
  }
}

export function getRecordTitle(recordId: string, states: StatesById, t: Translate): string {
  const record = states.get(recordId)?.record;
  if (!record) return t('changes:value.missing');
  return getOwnTitle(record, states, t) || t(`model:kind.${record.kind}`);
}
