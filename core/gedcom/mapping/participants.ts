import type { Participant } from '../../model/event';
import { createSpellingLookup, withNoteLabel, type Field } from './field';

const ROLE_SPELLINGS: Record<Participant['role'], string[]> = {
  witness: ['Witness', 'WITN', 'Witness_of_Marriage'],
  godparent: ['Godparent', 'GODP', 'Godfather', 'Godmother'],
  officiant: ['Officiant', 'Officiator', 'Clergy'],
  other: ['Other'],
};
const findRole = createSpellingLookup(ROLE_SPELLINGS);

/** The tags that name a participant of an event, with the role that each implies. */
export const PARTICIPANT_TAGS = new Map<string, Participant['role']>([
  ['_WITN', 'witness'],
  ['_GODP', 'godparent'],
  ['_ASSO', 'other'],
  ['ASSO', 'other'],
  ['_SHAR', 'other'],
  ['_SHAN', 'other'],
]);

export function getParticipantTag({ role, gedcomHints }: Participant): string {
  const importedTag = gedcomHints?.tag;
  if (importedTag && PARTICIPANT_TAGS.has(importedTag)) return importedTag;
  return role === 'godparent' ? '_GODP' : '_WITN';
}

const ROLE_FIELD: Field<Participant> = {
  tags: ['TYPE', 'RELA', 'ROLE'],
  parseValue(participant, text) {
    if (!text.trim()) return false;
    const role = findRole(text);
    participant.role = role ?? 'other';
    if (!role) participant.customRole = text;
    return true;
  },
  formatValue(participant) {
    const { role, customRole } = participant;
    if (role === 'other' && customRole) return customRole;
    return role === PARTICIPANT_TAGS.get(getParticipantTag(participant))
      ? undefined
      : ROLE_SPELLINGS[role][0];
  },
};

/** Gramps reads a TYPE under a pointer as the role, but one under a name as the type of the event. */
export function getParticipantFields({ personId }: Participant): Field<Participant>[] {
  return [personId ? ROLE_FIELD : withNoteLabel('Role', ROLE_FIELD)];
}
