import type { EventType } from '@kinbough/core/model/event';
import type { IconName } from '@/components/ui/Icon';

const EVENT_ICONS: Partial<Record<EventType, IconName>> = {
  birth: 'sunny-outline',
  baptism: 'water-outline',
  christening: 'water-outline',
  adultChristening: 'water-outline',
  death: 'moon-outline',
  stillbirth: 'moon-outline',
  burial: 'rose-outline',
  cremation: 'flame-outline',
  adoption: 'people-outline',
  residence: 'home-outline',
  census: 'list-outline',
  emigration: 'boat-outline',
  immigration: 'boat-outline',
  naturalization: 'flag-outline',
  nationality: 'flag-outline',
  graduation: 'school-outline',
  education: 'school-outline',
  militaryService: 'shield-outline',
  will: 'document-text-outline',
  probate: 'document-text-outline',
  occupation: 'briefcase-outline',
  religion: 'book-outline',
  title: 'ribbon-outline',
  physicalDescription: 'body-outline',
  property: 'key-outline',
  customFact: 'pricetag-outline',
  marriage: 'heart-outline',
  engagement: 'diamond-outline',
  separation: 'heart-dislike-outline',
  divorce: 'heart-dislike-outline',
  annulment: 'heart-dislike-outline',
};

export function getEventIcon(type: EventType): IconName {
  return EVENT_ICONS[type] ?? 'calendar-outline';
}
