import { clusterPoints } from '@kinbough/core/places/clusters';
import { getCorners } from '@kinbough/core/places/projection';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useTheme } from 'styled-components/native';
import type { MapMarker, MapProps } from '../map';

const MIN_SPAN_DEGREES = 0.5;
const MARGIN_FACTOR = 1.3;

/** Markers merge when closer than the map's width divided by this, which bounds their number. */
const MARKERS_ACROSS = 14;

/** The Google Maps SDK crashes in a build that has no key. */
export function hasGoogleMapsKey(): boolean {
  return Boolean(Constants.expoConfig?.extra?.googleMapsKeys?.[Platform.OS]);
}

function getInitialRegion(markers: MapMarker[]): Region {
  const [southWest, northEast] = getCorners(
    markers.map(({ coordinates }) => coordinates),
    MIN_SPAN_DEGREES,
  );
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: Math.min(150, (northEast.lat - southWest.lat) * MARGIN_FACTOR),
    longitudeDelta: Math.min(350, (northEast.lng - southWest.lng) * MARGIN_FACTOR),
  };
}

function isNearRegion({ coordinates: { lat, lng } }: MapMarker, region: Region): boolean {
  const longitudeDistance = Math.abs(lng - region.longitude);
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta &&
    Math.min(longitudeDistance, 360 - longitudeDistance) <= Math.abs(region.longitudeDelta)
  );
}

/** Google's street map. It never shows or asks for the user's location. */
export function GoogleMap({ markers, onSelect }: MapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [initialRegion] = useState(() => getInitialRegion(markers));
  const [region, setRegion] = useState(initialRegion);
  const points = markers
    .filter((marker) => isNearRegion(marker, region))
    .map((marker) => ({ ...marker, x: marker.coordinates.lng, y: marker.coordinates.lat }));
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={{ flex: 1 }}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(newRegion) => setRegion(newRegion)}
    >
      {clusterPoints(points, Math.abs(region.longitudeDelta) / MARKERS_ACROSS).map(
        ({ x, y, items }) => (
          <Marker
            key={items[0].id}
            coordinate={{ latitude: y, longitude: x }}
            accessibilityLabel={items[0].label}
            pinColor={colors.gold}
            onPress={() => onSelect(items.map(({ id }) => id))}
          />
        ),
      )}
    </MapView>
  );
}
