import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { readFile } from "node:fs/promises";
import * as v from "valibot";

import { faultsOf, refuseFaults } from "@/domain/alarms/draft";
import { upcoming } from "@/domain/alarms/occurrences";
import { slotsOf } from "@/domain/alarms/series";
import { instantOf } from "@/domain/alarms/wall";
import { wholeBetween } from "@/domain/records/declare";
import { scheduleFields } from "@/domain/records/types/alarm";

import { InputError } from "../inputError";

const Request = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    start: scheduleFields.start,
    repeat: v.optional(scheduleFields.repeat, "none"),
    every: v.optional(scheduleFields.every, 1),
    weekdays: v.optional(scheduleFields.weekdays, []),
    end: v.optional(scheduleFields.end, null),
    count: v.optional(wholeBetween(0, 100_000), 3),
  })
);

export async function inspect(file: string): Promise<{ slots: number; occurrences: string[] }> {
  const parsed = v.safeParse(Request, legacyHookDecode(await readFile(file), "utf-8"), { abortEarly: true });
  if (!parsed.success) {
    const [issue] = parsed.issues;
    throw new InputError(["That is not an alarm", v.getDotPath(issue), issue.message].filter(Boolean).join(": "));
  }
  const alarm = parsed.output;
  refuseFaults(faultsOf(alarm));
  const occurrences = upcoming([alarm], alarm.count).map(({ wall }) => new Date(instantOf(wall)).toISOString());
  return { slots: slotsOf(alarm), occurrences };
}
