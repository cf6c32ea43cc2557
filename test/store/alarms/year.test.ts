import { Faker, en } from "@faker-js/faker";
import fc from "fast-check";
import { expect, test } from "vitest";

import { isBooked } from "@/domain/alarms/booking";
import { parseWall } from "@/domain/alarms/wall";

import { phone } from "../../fakes/packages/expo-notifications";
import { aPhone, plainOccurrences, schedules } from "../../support/alarms";
import { anAlarm } from "../../support/library";

const ZONES = ["Europe/Berlin", "America/Los_Angeles", "America/Toronto", "Asia/Kathmandu", "Australia/Sydney"];
const HOUR = 3_600_000;

/** One alarm in five repeats freely. The rest are rare, so that the 64 places reach some days ahead. */
const someAlarms = () =>
  fc.sample(fc.noBias(schedules), 300).map((schedule, index) =>
    anAlarm(`note${index % 60}`, {
      ...schedule,
      id: `alarm${index}`,
      ...(index % 5 && { repeat: index % 5 === 1 ? "monthly" : "none" }),
    })
  );

test.each(["ios", "android"])(
  "a year of launches, restarts and flights on %s rings nothing twice and misses nothing shown as scheduled",
  async (os) => {
    const random = new Faker({ locale: en, seed: fc.readConfigureGlobal().seed });
    const alarms = someAlarms();
    const device = await aPhone({ os, at: "2026-12-31T12:00", alarms });
    let ahead = alarms.flatMap((alarm) => plainOccurrences(alarm, "2028-01-31").map((time) => ({ alarmId: alarm.id, time })));
    let standing = (await device.launch()).standing();
    let [promised, flights] = [0, 0];

    while (Date.now() < Date.UTC(2028, 0, 1)) {
      await device.close();
      const { booked, until } = standing;
      for (const each of ahead) {
        each.isDueBy = +new Date(each.time);
        each.shown =
          each.isDueBy < (until ?? Infinity) ||
          (each.isDueBy < Date.now() + 200 * HOUR && isBooked(booked, each.alarmId, parseWall(each.time)));
      }

      for (let stretch = 0; stretch < 2; stretch++) {
        phone.runUntil(Date.now() + random.number.int({ min: HOUR, max: 70 * HOUR }));
        if (random.datatype.boolean(0.2)) phone.reboot();
      }
      if (random.datatype.boolean(0.25)) {
        phone.moveTo(random.helpers.arrayElement(ZONES));
        flights++;
      }
      standing = (await device.launch()).standing();

      // What a flight east skipped rings at the launch. Each ring uses up an occurrence, so a second one finds none.
      const rings = phone.rung.splice(0).map(({ id, at }) => `${id.split("@")[0]} ${at}`);
      ahead = ahead.filter(({ alarmId, time, isDueBy, shown }) => {
        if (Math.min(isDueBy, +new Date(time)) > Date.now()) return true;
        const index = rings.indexOf(`${alarmId} ${new Date(Math.min(isDueBy, Date.now())).toISOString()}`);
        if (shown) expect(index, `${alarmId} at ${time} was missed`).not.toBe(-1);
        if (index >= 0) rings.splice(index, 1);
        promised += Number(shown);
        return index < 0 && +new Date(time) > Date.now();
      });
      expect(rings, "rang twice or at a wrong time").toEqual([]);
    }

    expect(promised).toBeGreaterThan(1000);
    expect(flights).toBeGreaterThan(10);
  }
);
