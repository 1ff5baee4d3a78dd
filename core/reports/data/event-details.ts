import type { LifeEvent } from '../../model/event';
import { getRoleLabel } from '../../model/event-label';
import type { Inline } from '../document';
import type { ReportContext } from '../report-type';
import { appendParenthesis, joinRichText } from '../rich-text';

/** Returns the description, the cause and those participants whose names are loaded. */
export function getEventDetails(
  { records, locale }: ReportContext,
  { description, cause, participants = [] }: LifeEvent,
): Inline[] {
  const participantNames = participants.map((participant) => {
    const shownName = records.getName(participant.personId) || participant.name;
    return shownName && appendParenthesis(shownName, getRoleLabel(participant, records.getLabel));
  });
  return joinRichText(
    [description, cause && locale.t('reports:cause', { cause }), ...participantNames],
    '; ',
  );
}
