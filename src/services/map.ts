/** A static map that fills its parent, with a pin at its center. */
export interface MapViewProps {
  latitude: number;
  longitude: number;
  /** Called when the map does not load. */
  onError: () => void;
}
