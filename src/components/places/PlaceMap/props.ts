import type { Circle, Position } from "@/domain/places/geo";
import type { SavedPlace } from "@/domain/records";

/** The map fills its parent. */
export interface PlaceMapProps {
  circle: Circle | null;
  user: Position | null;
  savedPlaces: readonly SavedPlace[];
  onPick: (position: Position) => void;
}

const SURROUNDINGS_M = 500;

/** What the map is about: the pin's circle, and until there is one, the user's surroundings. */
export const subjectOf = ({ circle, user }: PlaceMapProps): Circle | null =>
  circle ?? (user && { lat: user.lat, lng: user.lng, radiusM: SURROUNDINGS_M });
