import type { Change } from "@/domain/records";
import type { Commit } from "@/libs/database";
import { onEnterFront } from "@/libs/foreground";

import { reportFailure } from "../feedback/report";
import type { Watcher } from "../root";
import { reconcilePlaces } from "./reconcile";

const comesOrGoes = (change: Change): boolean =>
  (change.type === "notes" || change.type === "boards") &&
  (change.before?.deletedAt !== change.after?.deletedAt ||
    (change.type === "notes" && change.before?.boardId !== change.after?.boardId));

const affectsPlaces = ({ types, changes }: Commit): boolean => types.has("locationReminders") || changes.some(comesOrGoes);

export const watchPlaces: Watcher = (dispatch, _getState, { library }) => {
  const reconcile = (): void => void dispatch(reconcilePlaces()).catch((error: unknown) => dispatch(reportFailure(error)));
  reconcile();
  const stops = [onEnterFront(reconcile), library.subscribe((commit) => affectsPlaces(commit) && reconcile())];
  return () => stops.forEach((stop) => stop());
};
