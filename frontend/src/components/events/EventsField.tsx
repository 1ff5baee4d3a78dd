import { formatDate } from '@kinbough/core/dates/format-date';
import { isBlankEvent, type EventValues } from '@kinbough/core/editing/event-form';
import { isFact } from '@kinbough/core/model/event';
import { getEventLabel, isCustomType } from '@kinbough/core/model/event-label';
import { formatPlaceName } from '@kinbough/core/places/place-names';
import { getPlaceValue } from '@kinbough/core/places/place-resolver';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/form/Disclosure';
import { ExpandableSection } from '@/components/form/ExpandableSection';
import { FormTextField } from '@/components/form/fields';
import { FormWarnings } from '@/components/form/FormWarnings';
import { useItemList } from '@/components/form/use-item-list';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { getEventIcon } from './event-icons';
import {
  DateAndPlaceFields,
  EventDetailFields,
  PreferredEventSwitch,
  RemoveEventButton,
  type EventFieldProps,
} from './EventFields';
import { EventTypeSheet } from './EventTypeSheet';

type OwnerProps = Pick<EventFieldProps, 'ownerName' | 'ownerKind'>;

function DescriptionField({ name, event }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const isNamedFact = isFact(event) && !isCustomType(event.type);
  return (
    <FormTextField
      name={`${name}.description`}
      label={t(isNamedFact ? `model:eventType.${event.type}` : 'person:events.description')}
      // A single-line input would drop the line breaks of an imported description.
      multiline={event.description?.includes('\n')}
    />
  );
}

/** A section for each pinned event: birth and death, or marriage. `isShort` leaves only date and place. */
export function PinnedEventsField({
  isShort,
  ...owner
}: OwnerProps & { isShort?: boolean }): ReactElement[] {
  const { t } = useTranslation();
  const { items } = useItemList<EventValues>(`${owner.ownerName}.events`);
  return items.flatMap((event, index) => {
    if (!event.isPinned) return [];
    const props = { ...owner, event, name: `${owner.ownerName}.events.${index}` };
    const details = (
      <>
        <DescriptionField {...props} />
        <PreferredEventSwitch {...props} />
        <EventDetailFields {...props} />
        {!(event.isOptional && isBlankEvent(event)) && <RemoveEventButton {...props} />}
      </>
    );
    return (
      <ExpandableSection
        key={event.id}
        title={t(`model:eventType.${event.type}`)}
        details={!isShort && details}
      >
        <DateAndPlaceFields {...props} />
        <FormWarnings eventId={event.id} />
      </ExpandableSection>
    );
  });
}

function FoldedEvent(props: EventFieldProps): ReactElement {
  const { name, event } = props;
  const locale = useLocale();
  const [showsDetails, setShowsDetails] = useState(false);
  const summary = [
    event.description,
    formatDate(event.date, locale),
    formatPlaceName(event.place.name),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Disclosure
        icon={getEventIcon(event.type)}
        title={getEventLabel(event, locale.t)}
        detail={summary}
        isInitiallyOpen={!summary}
      >
        {isCustomType(event.type) && (
          <FormTextField
            name={`${name}.customLabel`}
            label={locale.t('person:events.customLabel')}
          />
        )}
        {isFact(event) && <DescriptionField {...props} />}
        <DateAndPlaceFields {...props} />
        {!isFact(event) && <DescriptionField {...props} />}
        <PreferredEventSwitch {...props} />
        {showsDetails ? (
          <EventDetailFields {...props} />
        ) : (
          <Button
            variant="link"
            icon="chevron-down"
            label={locale.t('person:events.moreDetails')}
            onPress={() => setShowsDetails(true)}
          />
        )}
        <RemoveEventButton {...props} />
      </Disclosure>
      <FormWarnings eventId={event.id} />
    </>
  );
}

/** The section with all events and facts that are not pinned. */
export function OtherEventsField(owner: OwnerProps): ReactElement {
  const { t } = useTranslation();
  const { items, addItems } = useItemList<EventValues>(`${owner.ownerName}.events`);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Section isForm title={t('person:sections.otherEvents')}>
      <Column $gap="sm">
        {items.map(
          (event, index) =>
            !event.isPinned && (
              <FoldedEvent
                key={event.id}
                {...owner}
                event={event}
                name={`${owner.ownerName}.events.${index}`}
              />
            ),
        )}
        <Button
          variant="secondary"
          icon="add"
          label={t('person:events.add')}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      <EventTypeSheet
        ownerKind={owner.ownerKind}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={(type) => addItems([{ type, place: getPlaceValue(undefined) }])}
      />
    </Section>
  );
}
