import { formatCoordinates, parseCoordinates } from '@kinbough/core/places/coordinates';
import { getCountryName, listCountryCodes } from '@kinbough/core/places/countries';
import type { Region, Town } from '@kinbough/core/places/gazetteer';
import { getLocationNames } from '@kinbough/core/places/locate-places';
import { PlaceMatcher } from '@kinbough/core/places/match-place';
import type { PlaceFormValues } from '@kinbough/core/places/place-form';
import { foldText } from '@kinbough/core/text/fold';
import { useFormikContext } from 'formik';
import sortBy from 'lodash/sortBy';
import { useMemo, useState, type ReactElement } from 'react';
import { FormSelectField, FormTextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';
import { runJob } from '@/services/run-job';
import { CandidateSheet } from './CandidateSheet';
import { MapPreview } from './MapPreview';
import { useGeoData } from './use-geo-data';

/** The coordinates and country of the place editor, with the gazetteer look-up. */
export function PositionFields(): ReactElement {
  const { t, language } = useLocale();
  const geoData = useGeoData();
  const { values, setValues } = useFormikContext<PlaceFormValues>();
  const [candidates, setCandidates] = useState<(Town | Region)[]>();
  const [foundLocation, setFoundLocation] = useState<Region>();
  const coordinates = parseCoordinates(values.coordinatesText);
  const countryChoices = useMemo(() => {
    const countries = listCountryCodes().map((value) => ({
      value,
      label: getCountryName(value, language),
    }));
    return [
      { value: undefined, label: t('places:countryFromName') },
      ...sortBy(countries, ({ label }) => foldText(label)),
    ];
  }, [t, language]);

  const applyLocation = (location: Region): void => {
    setFoundLocation(location);
    void setValues({
      ...values,
      place: { ...values.place, countryCode: location.countryCode },
      coordinatesText: formatCoordinates(location.coordinates),
    });
  };
  const lookUpCoordinates = async (): Promise<void> => {
    const gazetteer = await runJob(t('places:lookup.title'), () => geoData.loadGazetteer());
    if (!gazetteer) return;
    // A second look-up corrects the first, so the country that the first one set must not limit it.
    const countryCode = coordinates ? undefined : values.place.countryCode;
    const match = new PlaceMatcher(gazetteer).matchPlace({
      name: values.place.name,
      altNames: values.altNames,
      countryCode,
    });
    if (match.certainTown && !coordinates) applyLocation(match.certainTown);
    else setCandidates(match.candidates);
  };
  const getHint = (): string => {
    if (!coordinates) return t('places:coordinatesHint');
    if (foundLocation && formatCoordinates(foundLocation.coordinates) === values.coordinatesText)
      return t('places:lookup.found', {
        name: getLocationNames(foundLocation, language).join(', '),
      });
    return t('places:coordinatesReading', { coordinates: formatCoordinates(coordinates) });
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="search-outline"
        label={t('places:lookup.title')}
        disabled={values.place.name.trim() === ''}
        onPress={lookUpCoordinates}
      />
      <FormTextField
        name="coordinatesText"
        label={t('places:coordinates')}
        hint={getHint()}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {coordinates && <MapPreview coordinates={coordinates} />}
      <FormSelectField<string | undefined>
        name="place.countryCode"
        label={t('places:country')}
        choices={countryChoices}
      />
      <CandidateSheet
        placeName={values.place.name}
        candidates={candidates}
        onPick={applyLocation}
        onClose={() => setCandidates(undefined)}
      />
    </>
  );
}
