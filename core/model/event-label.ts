import type { Translate } from '../i18n/locale';
import type { EventType, LifeEvent, Participant } from './event';

/** Tells whether `customLabel` names an event of `type`, as opposed to qualifying it. */
export function isCustomType(type: EventType): boolean {
  return type === 'custom' || type === 'customFact';
}

/** Returns "Birth", "Marriage (civil)" or the name of a custom event. */
export function getEventLabel(
  { type, customLabel }: Pick<LifeEvent, 'type' | 'customLabel'>,
  t: Translate,
): string {
  const typeLabel = t(`model:eventType.${type}`);
  if (!customLabel || customLabel.toLowerCase() === typeLabel.toLowerCase()) return typeLabel;
  return isCustomType(type) ? customLabel : `${typeLabel} (${customLabel})`;
}

export function getRoleLabel({ role, customRole }: Participant, t: Translate): string {
  return (role === 'other' && customRole) || t(`model:participantRole.${role}`);
}
