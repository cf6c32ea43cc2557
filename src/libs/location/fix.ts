import type { Fix } from "@/domain/places/geo";

interface Measured {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

const UNSTATED_ACCURACY_M = 1000;

export const fixOf = ({ coords, timestamp }: Measured): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy ?? UNSTATED_ACCURACY_M,
  at: timestamp,
});
