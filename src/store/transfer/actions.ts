import { Refusal } from "@/domain/refusal";
import type { SharedItem } from "@/domain/share/item";
import { readActiveAlarms, readLiveFaces } from "@/libs/database/alarms";
import { pickFiles } from "@/libs/files/pickFiles";
import { t } from "@/libs/i18n";

import { alarmWords } from "../alarms/words";
import type { AppThunk } from "../root";
import { importRequested } from "./slice";

export const chooseImport =
  (): AppThunk =>
  async (dispatch, _getState, { newId }) => {
    const files = await pickFiles({ multiple: true });
    if (files.length > 0) dispatch(importRequested({ id: newId(), files }));
  };

export const importShared =
  (item: SharedItem): AppThunk =>
  async (dispatch, _getState, { media, newId }) => {
    const { fileOf } = await import("@/libs/media/storeFile");
    const files = await Promise.all(item.files.map((file) => fileOf(media, file)));
    dispatch(importRequested({ id: newId(), files, shareId: item.id }));
  };

/** Every alarm that is switched on, as one calendar file. */
export const exportAlarms =
  (): AppThunk =>
  async (_dispatch, _getState, { library, now }) => {
    const entries = await library.read(async (reader) => {
      const alarms = await readActiveAlarms(reader);
      const faces = await readLiveFaces(reader, alarms);
      return alarms.flatMap((alarm) => {
        const face = faces.get(alarm.noteId);
        return face ? { alarm, ...alarmWords(face) } : [];
      });
    });
    if (entries.length === 0) throw new Refusal("transfer.export.noAlarms");
    await (await import("@/libs/calendar/icsFile")).handOverIcs(entries, t("transfer.export.alarmsFile"), now());
  };
