import type { Place } from '@kinbough/core/model/place';
import { splitPlaceName } from '@kinbough/core/places/place-names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

export function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [title = t('model:unnamed'), ...largerParts] = splitPlaceName(place.name);
  const details = [
    largerParts.join(', '),
    ...(place.altNames ?? []).map(({ name }) => name),
    !place.coordinates && t('places:noCoordinates'),
    place.hiddenFromExport && t('library:hiddenFromExports'),
  ];
  return (
    <ListRow
      leading={
        <IconDisc
          name={place.coordinates ? 'location' : 'location-outline'}
          size={40}
          color={place.coordinates ? 'accent' : 'muted'}
        />
      }
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
