export interface Position {
  lat: number;
  lng: number;
}

export interface Circle extends Position {
  radiusM: number;
}

/** A position that the device measured. */
export interface Fix extends Position {
  accuracyM: number;
  at: number;
}

/** Metres on a flat map that is true to distance and direction from its centre. */
export interface Offset {
  east: number;
  north: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const DEGREE = Math.PI / 180;
const { sin, cos, asin, atan2, sqrt, min, hypot } = Math;

export const isSamePosition = (one: Position, other: Position): boolean => one.lat === other.lat && one.lng === other.lng;

/** To about a hand's width, which is all that is worth storing or showing. */
export const rounded = ({ lat, lng }: Position): Position => ({
  lat: Number(lat.toFixed(6)) || 0,
  lng: Number(lng.toFixed(6)) || 0,
});

/** Along the great circle, so it holds across the date line and the poles. */
export function distanceM(from: Position, to: Position): number {
  const haversine =
    sin(((to.lat - from.lat) * DEGREE) / 2) ** 2 +
    cos(from.lat * DEGREE) * cos(to.lat * DEGREE) * sin(((to.lng - from.lng) * DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)));
}

export function offsetOf(centre: Position, to: Position): Offset {
  const [fromLat, toLat, turn] = [centre.lat * DEGREE, to.lat * DEGREE, (to.lng - centre.lng) * DEGREE];
  const bearing = atan2(sin(turn) * cos(toLat), cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(turn));
  const distance = distanceM(centre, to);
  return { east: distance * sin(bearing), north: distance * cos(bearing) };
}

/** The reverse of `offsetOf`. */
export function moved(centre: Position, { east, north }: Offset): Position {
  const [fromLat, arc, bearing] = [centre.lat * DEGREE, hypot(east, north) / EARTH_RADIUS_M, atan2(east, north)];
  const outward = cos(fromLat) * cos(arc) - sin(fromLat) * sin(arc) * cos(bearing);
  const sideways = sin(arc) * sin(bearing);
  const upward = sin(fromLat) * cos(arc) + cos(fromLat) * sin(arc) * cos(bearing);
  const lng = centre.lng + atan2(sideways, outward) / DEGREE;
  return { lat: atan2(upward, hypot(outward, sideways)) / DEGREE, lng: ((lng + 540) % 360) - 180 };
}
