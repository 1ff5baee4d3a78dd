import type { Coordinates } from '@kinbough/core/model/place';

export interface MapMarker {
  id: string;
  label: string;
  coordinates: Coordinates;
}

export interface MapProps {
  markers: MapMarker[];
  /** Receives several ids when the tapped markers are too close to tell apart. */
  onSelect: (markerIds: string[]) => void;
}
