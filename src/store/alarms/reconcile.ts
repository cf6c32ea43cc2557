import { isEqual } from "es-toolkit/predicate";

import { alarmIdOf, repeatsInAnotherZone, type Booking } from "@/domain/alarms/booking";
import { catchUp } from "@/domain/alarms/catchUp";
import { EMPTY_LEDGER, type Ledger } from "@/domain/alarms/ledger";
import { planNotifications } from "@/domain/alarms/plan";
import { repeats } from "@/domain/alarms/trigger";
import type { NoteFace } from "@/domain/notes/face";
import { readActiveAlarms, readLiveFaces, readPulledAlarms } from "@/libs/database/alarms";
import { isInFront } from "@/libs/foreground";
import { t } from "@/libs/i18n";
import { evictTimeZoneCache } from "@/libs/locale/zone";
import { makePending } from "@/libs/notifier/makePending";
import type { ScheduledMessage } from "@/libs/notifier/types";

import type { AppThunk } from "../root";
import { reconciled } from "./slice";
import { takingTurns } from "./turns";
import { alarmWords } from "./words";

const LEDGER = "alarmLedger";

const inTurn = takingTurns();

function messageOf({ id, noteId, kind, at }: Booking, face: NoteFace | undefined, isLast = false): ScheduledMessage {
  const { title, body } = face ? alarmWords(face) : { title: t("alarms.check.testTitle"), body: t("alarms.check.testBody") };
  return { id, noteId, title, body: isLast ? `${t("alarms.openToContinue")}\n${body}`.trim() : body, trigger: { kind, at } };
}

/**
 * Makes what the system has pending match the alarms. Nothing else schedules or cancels, so trashing, restoring, undo
 * and sync need no code of their own. `amend` enters an answer or a timer first.
 */
export const reconcileAlarms = (amend: (ledger: Ledger, now: number) => Ledger = (ledger) => ledger): AppThunk =>
  inTurn(async (dispatch, _getState, services) => {
    const { library, notifier } = services;
    evictTimeZoneCache();
    const { stored, alarms, pulled, pullProgress } = await library.read(async (reader) => {
      const ledger = { ...EMPTY_LEDGER, ...(await reader.deviceValue<Ledger>(LEDGER)) };
      const syncState = await readPulledAlarms(reader, ledger, library.deviceId);
      return { stored: ledger, alarms: await readActiveAlarms(reader), ...syncState };
    });
    const [permission, delivered, pending, droppedBefore] = await Promise.all([
      notifier.permission(),
      // The tray only settles doubts after a flight, so scheduling goes on without it.
      notifier.delivered().catch(() => []),
      notifier.pending(),
      // In the foreground the Missed list shows dropped notifications, so they are not posted again.
      isInFront() ? 0 : notifier.getDroppedBefore(),
    ]);
    const now = services.now();

    const evidence = { followsZone: notifier.followsZone, pending, delivered, droppedBefore };
    const caughtUp = catchUp({ ...stored, ...pullProgress }, alarms, now, evidence, pulled);
    const amended = amend(caughtUp.ledger, now);
    const plan = planNotifications(alarms, amended, now);
    const faces = await library.read((reader) =>
      readLiveFaces(reader, [...plan.bookings, ...caughtUp.overdue, ...amended.unanswered])
    );
    const hasItsNote = ({ noteId }: Booking): boolean => noteId === null || faces.has(noteId);

    const canRing = permission === "granted" || notifier.onlyWhileOpen;
    const gap = canRing ? plan.gap : null;
    const wanted = canRing ? plan.bookings.filter(hasItsNote) : [];
    const messages = wanted.map((booking) => messageOf(booking, faces.get(booking.noteId), booking === gap?.after));
    const otherZoneIds = stored.booked.filter(repeatsInAnotherZone).map(({ id }) => id);
    const refused = await makePending(notifier, messages, pending, otherZoneIds);
    for (const booking of canRing ? caughtUp.overdue.filter(hasItsNote) : []) {
      // Under a repeating trigger's own id, it would take that trigger's place.
      const id = repeats(booking.kind) ? `${booking.id}!` : booking.id;
      await notifier.notifyNow({ ...messageOf(booking, faces.get(booking.noteId)), id });
    }

    const booked = wanted.filter(({ id }) => !refused.includes(id));
    const unanswered = amended.unanswered.filter(hasItsNote);
    const standing = {
      permission,
      blocked: !canRing || permission === "denied",
      booked,
      queued: [...plan.queued, ...refused.flatMap((id) => alarmIdOf({ id }) ?? [])],
      slotsUsed: plan.slotsUsed,
      until: gap && (gap.after?.at ?? now),
    };
    dispatch(reconciled({ standing, unanswered }));

    const ledger = { ...amended, booked, gapFrom: gap?.from ?? null, unanswered, timers: amended.timers.filter(hasItsNote) };
    if (!isEqual(ledger, stored)) await library.write("upkeep", (tx) => tx.setDeviceValue(LEDGER, ledger));
  });
