import {
  buildEventOwner,
  createPinnedEventValues,
  isBlankEvent,
  type EventOwnerValues,
  type EventValues,
} from '@kinbough/core/editing/event-form';
import {
  getPreferredEvent,
  type EventPreference,
  type EventType,
} from '@kinbough/core/model/event';
import { isCustomType } from '@kinbough/core/model/event-label';
import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemAnnotationFields } from '@/components/form/AnnotationFields';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormTextField } from '@/components/form/fields';
import { RemoveButton } from '@/components/form/RemoveButton';
import { useItemList } from '@/components/form/use-item-list';
import { PlaceField } from '@/components/places/PlaceField';
import { PickerField } from '@/components/ui/PickerField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTree } from '@/hooks/use-tree';
import { EventTypeSheet, type EventOwnerKind } from './EventTypeSheet';
import { ParticipantsField } from './ParticipantsField';

const BAPTISM_TYPES: EventType[] = ['baptism', 'christening', 'adultChristening'];

export interface EventFieldProps {
  /** The Formik field that holds the person or family. */
  ownerName: string;
  ownerKind: EventOwnerKind;
  /** The Formik field that holds `event`. */
  name: string;
  event: EventValues;
}

export function DateAndPlaceFields({ name, event }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const context = event.isPinned ? event.type : undefined;
  return (
    <FieldRow>
      <DateField name={`${name}.date`} label={t('person:events.date', { context })} />
      <PlaceField name={`${name}.place`} label={t('person:events.place', { context })} />
    </FieldRow>
  );
}

/** Appears once the event has an alternative of its type. */
export function PreferredEventSwitch({ ownerName, event }: EventFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const owner = buildEventOwner(useField<EventOwnerValues>(ownerName)[0].value);
  const preferences = useItemList<EventPreference>(`${ownerName}.preferredEvents`);
  const alternative = owner.events.find(({ id, type }) => type === event.type && id !== event.id);
  if (!alternative || isCustomType(event.type)) return null;
  const setPreferred = (isPreferred: boolean): void =>
    preferences.setItems([
      ...preferences.items.filter(({ id }) => id !== event.type),
      { id: event.type, eventId: isPreferred ? event.id : alternative.id },
    ]);
  return (
    <SwitchRow
      icon="star-outline"
      title={t('person:events.preferred')}
      detail={t('person:events.preferredDetail')}
      value={getPreferredEvent(owner, event.type)?.id === event.id}
      onChange={setPreferred}
    />
  );
}

function EventTypeField({ name, ownerKind }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<EventType>(`${name}.type`);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('person:events.type')}
        valueText={t(`model:eventType.${value}`)}
        placeholder={t('common:choose')}
        onPress={() => setIsOpen(true)}
      />
      <EventTypeSheet
        ownerKind={ownerKind}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onPick={(type) => void setValue(type)}
      />
    </>
  );
}

/** Everything about an event besides its date, place, description and preference. */
export function EventDetailFields(props: EventFieldProps): ReactElement {
  const { ownerKind, name, event } = props;
  const { t } = useTranslation();
  const [, , { setValue: setIsOptional }] = useField<boolean>(`${name}.isOptional`);
  return (
    <>
      {event.isPinned && event.type === 'death' && isBlankEvent(event) && (
        <SwitchRow
          title={t('person:events.diedUndated')}
          value={!event.isOptional}
          onChange={(hasDied) => void setIsOptional(!hasDied)}
        />
      )}
      {!event.isPinned && <EventTypeField {...props} />}
      <FieldRow>
        {ownerKind === 'person' && (
          <FormTextField
            name={`${name}.age`}
            label={t('person:events.age')}
            placeholder={t('person:events.agePlaceholder')}
            autoCapitalize="none"
          />
        )}
        <FormTextField name={`${name}.cause`} label={t('person:events.cause')} />
      </FieldRow>
      {!isCustomType(event.type) && (
        <FormTextField
          name={`${name}.customLabel`}
          label={t('person:events.subtype')}
          placeholder={t('person:events.subtypePlaceholder')}
        />
      )}
      <ParticipantsField
        name={`${name}.participants`}
        defaultRole={BAPTISM_TYPES.includes(event.type) ? 'godparent' : 'witness'}
      />
      <ItemAnnotationFields hasMedia name={name} />
    </>
  );
}

/** Removes the event. A pinned one gives way to a blank one. */
export function RemoveEventButton({ ownerName, event }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const { items, setItems } = useItemList<EventValues>(`${ownerName}.events`);
  const removeEvent = (): void => {
    const replacements = event.isPinned ? [createPinnedEventValues(tree.ids, event.type)] : [];
    setItems(items.flatMap((item) => (item.id === event.id ? replacements : item)));
  };
  return (
    <RemoveButton
      label={t('person:events.remove')}
      isBlank={isBlankEvent(event)}
      onRemove={removeEvent}
    />
  );
}
