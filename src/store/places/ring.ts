import { previewText } from "@/domain/notes/preview";
import type { LocationReminder } from "@/domain/records";
import { t, titleOf } from "@/libs/i18n";

import type { AppThunk } from "../root";

/** Each notification is made of the note's face, which for a locked note has neither its place nor its text. */
export const ringPlaces =
  (reminders: readonly LocationReminder[]): AppThunk =>
  async (_dispatch, _getState, { library, notifier, now }) => {
    if (reminders.length === 0) return;
    const faces = await library.read((reader) => reader.faces(reminders.map(({ noteId }) => noteId)));
    const byId = new Map(faces.map((face) => [face.id, face]));

    for (const { id, noteId } of reminders) {
      const face = byId.get(noteId);
      if (!face) continue;
      const place = face.places.find((shown) => shown.id === id);
      const news = place && t(`places.rang.${place.trigger}`, { name: place.name || t("places.unnamed") });
      const body = [news, previewText(face.lines)].filter(Boolean).join(" ");
      await notifier.notifyNow({ id: `place:${id}:${now()}`, title: titleOf(face), body, noteId });
    }
  };
