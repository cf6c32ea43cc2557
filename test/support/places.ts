import { moved, rounded } from "@/domain/places/geo";

import { randomId } from "./library";

export const MARKET = { lat: 52.52, lng: 13.405 };

export const northOfMarket = (north) => rounded(moved(MARKET, { east: 0, north }));

export const aPlace = (noteId, fields = {}) => ({
  id: randomId(),
  noteId,
  name: "Market",
  ...MARKET,
  radiusM: 200,
  trigger: "enter",
  active: true,
  createdAt: Date.UTC(2027, 0, 1),
  ...fields,
});
