import {
  FACT_TYPES,
  FAMILY_EVENT_TYPES,
  PERSON_EVENT_TYPES,
  type EventType,
} from '@kinbough/core/model/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { getEventIcon } from './event-icons';

export type EventOwnerKind = 'person' | 'family';

const COMMON_TYPES: EventType[] = [
  'baptism',
  'burial',
  'residence',
  'occupation',
  'census',
  'emigration',
];

function isUncommon(type: EventType): boolean {
  return !COMMON_TYPES.includes(type);
}

const TYPE_GROUPS: Record<EventOwnerKind, Record<string, EventType[]>> = {
  person: {
    common: COMMON_TYPES,
    events: [...PERSON_EVENT_TYPES.filter(isUncommon), 'custom'],
    facts: FACT_TYPES.filter(isUncommon),
  },
  family: { events: [...FAMILY_EVENT_TYPES, 'custom'], facts: ['childCount', 'customFact'] },
};

interface EventTypeSheetProps extends SheetControl {
  ownerKind: EventOwnerKind;
  onPick: (type: EventType) => void;
}

export function EventTypeSheet({
  ownerKind,
  onPick,
  isOpen,
  onClose,
}: EventTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickType = (type: EventType): void => {
    onClose();
    onPick(type);
  };
  return (
    <Sheet title={t('person:events.type')} isOpen={isOpen} onClose={onClose}>
      {Object.entries(TYPE_GROUPS[ownerKind]).map(([group, types]) => (
        <Section key={group} title={t(`person:events.groups.${group}`)}>
          <Row $wrap $gap="sm">
            {types.map((type) => (
              <Button
                key={type}
                isPill
                variant={group === 'common' ? 'secondary' : 'neutral'}
                icon={group === 'common' ? getEventIcon(type) : undefined}
                label={t(`model:eventType.${type}`)}
                onPress={() => pickType(type)}
              />
            ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}
