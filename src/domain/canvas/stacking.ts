interface Stacked {
  id: string;
  z: number;
}

/** From the bottom card to the top one, the same on every device. */
export const bottomFirst = (a: Stacked, b: Stacked): number => a.z - b.z || (a.id < b.id ? -1 : 1);

/** A `z` above all of these, whatever the clocks that placed them said. */
export const aboveAll = (cards: readonly { z: number }[]): number => cards.reduce((top, { z }) => Math.max(top, z), 0) + 1;

/** New `z` values that put `raised` from `floor` upwards, in the order that they had. */
export const stackedFrom = (floor: number, raised: readonly Stacked[]): Map<string, number> =>
  new Map([...raised].sort(bottomFirst).map(({ id }, place) => [id, floor + place]));
