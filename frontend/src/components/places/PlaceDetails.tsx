import type { Translate } from '@kinbough/core/i18n/locale';
import type { Place, PlaceAltName } from '@kinbough/core/model/place';
import { formatCoordinates } from '@kinbough/core/places/coordinates';
import { getCountryName, getPlaceCountryCode } from '@kinbough/core/places/countries';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextCard } from '@/components/ui/TextCard';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit } from '@/hooks/use-tree';
import { describePlaceName } from './describe-place-name';
import { MapPreview } from './MapPreview';

function describeYears({ fromYear, toYear }: PlaceAltName, t: Translate): string {
  if (fromYear === undefined)
    return toYear === undefined ? '' : t('places:altNames.to', { toYear });
  return t(toYear === undefined ? 'places:altNames.from' : 'places:altNames.fromTo', {
    fromYear,
    toYear,
  });
}

export function PlaceDetails({
  place,
  onEdit,
}: {
  place: Place;
  onEdit: () => void;
}): ReactElement {
  const { t, language } = useLocale();
  const canEdit = useCanEdit();
  const { title, subtitle } = describePlaceName(place.name, t);
  const { coordinates, altNames } = place;
  const countryCode = getPlaceCountryCode(place);
  return (
    <>
      <Column>
        <Column $gap="none">
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
        </Column>
        {coordinates && <MapPreview coordinates={coordinates} />}
        <Text selectable variant="detail" color="muted">
          {coordinates ? formatCoordinates(coordinates) : t('places:noCoordinates')}
        </Text>
        {canEdit && !coordinates && (
          <Button
            variant="secondary"
            icon="location-outline"
            label={t('places:addCoordinates')}
            onPress={onEdit}
          />
        )}
      </Column>
      {countryCode && (
        <Section title={t('places:country')}>
          <TextCard title={getCountryName(countryCode, language)} />
        </Section>
      )}
      {altNames && (
        <Section title={t('places:altNames.title')}>
          {altNames.map((altName) => {
            const detail = [altName.lang, describeYears(altName, t)].filter(Boolean).join(' · ');
            return <TextCard key={altName.id} title={altName.name} detail={detail} />;
          })}
        </Section>
      )}
    </>
  );
}
