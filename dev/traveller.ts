import { Faker, en } from "@faker-js/faker";

import { distanceM, moved, offsetOf, rounded, type Position } from "@/domain/places/geo";
import type { LocationReminder } from "@/domain/records";

const CITY = { centre: { lat: 52.52, lng: 13.405 }, radiusM: 8000 };
const STEP_SECONDS = 30;
const SPEEDS = { bicycle: 5, bus: 9, car: 15 };

/** No measured position is further than this from the true one. */
export const NOISE_M = 20;

export interface Step {
  /** Since the journey began. */
  seconds: number;
  truth: Position;
  measured: Position;
}

function somewhereAt(faker: Faker, centre: Position, metres: number): Position {
  const bearing = faker.number.float(2 * Math.PI);
  return moved(centre, { east: metres * Math.sin(bearing), north: metres * Math.cos(bearing) });
}

/** Reminders spread over a city, thickest at its centre. The nth is on the note "note<n>". */
export function cityReminders(count: number, seed: number): LocationReminder[] {
  const faker = new Faker({ locale: en, seed });
  return Array.from({ length: count }, (_, index) => ({
    id: `place${index}`,
    noteId: `note${index}`,
    name: faker.location.street(),
    ...rounded(somewhereAt(faker, CITY.centre, faker.number.float(CITY.radiusM))),
    radiusM: faker.helpers.arrayElement([100, 100, 150, 200, 200, 300, 500, 1000]),
    trigger: faker.helpers.arrayElement(["enter", "enter", "leave"] as const),
    active: true,
    createdAt: 0,
  }));
}

/**
 * A day of errands among the reminders. Some legs go underground, with no position on the way, and some stops are
 * an hour on the very edge of a circle.
 */
export function journey(reminders: readonly LocationReminder[], stops: number, seed: number): Step[] {
  const faker = new Faker({ locale: en, seed });
  const steps: Step[] = [];
  let here: Position = CITY.centre;
  let seconds = 0;

  function reach(truth: Position, after: number): void {
    seconds += after;
    here = truth;
    steps.push({ seconds, truth, measured: somewhereAt(faker, truth, faker.number.float(NOISE_M)) });
  }

  function travel(to: Position): void {
    if (faker.datatype.boolean(0.2)) return reach(to, 15 * 60);
    const from = here;
    const { east, north } = offsetOf(from, to);
    const count = Math.ceil(distanceM(from, to) / (faker.helpers.objectValue(SPEEDS) * STEP_SECONDS));
    for (let done = 1; done <= count; done++) {
      reach(moved(from, { east: (east * done) / count, north: (north * done) / count }), STEP_SECONDS);
    }
  }

  reach(here, 0);
  for (const place of faker.helpers.arrayElements(reminders, stops)) {
    const onEdge = faker.datatype.boolean(0.3);
    travel(somewhereAt(faker, place, place.radiusM * (onEdge ? 1 : 0.3)));
    for (let wait = onEdge ? 20 : 4; wait > 0; wait--) reach(here, 3 * 60);
  }
  return steps;
}
