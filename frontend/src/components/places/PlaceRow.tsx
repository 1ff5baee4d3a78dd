import type { Place } from '@kinbough/core/model/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { describePlaceName } from './describe-place-name';

export function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle } = describePlaceName(place.name, t);
  const details = [
    subtitle,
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
