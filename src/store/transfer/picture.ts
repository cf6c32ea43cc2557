import { upcoming } from "@/domain/alarms/occurrences";
import { instantOf } from "@/domain/alarms/wall";
import { isPicture, isVoice } from "@/domain/attachments/kinds";
import type { Content } from "@/domain/canvas/content";
import { parseShapes } from "@/domain/drawing/shapes";
import type { NoteFace } from "@/domain/notes/face";
import { hashed, tagsAmong } from "@/domain/tags/tags";
import { boardPictureOf, type BoardPicture } from "@/domain/transfer/picture/board";
import type { CardExtras } from "@/domain/transfer/picture/card";
import { formatLength } from "@/domain/voice/clips";
import { t } from "@/libs/i18n";
import { formatDate } from "@/libs/locale";

import type { AppThunk } from "../root";
import { selectTagsById } from "../tags/selectors";

/** A picture is drawn from faces, which hold nothing of a locked note but its title. */
export const drawBoard =
  (content: Content): AppThunk<Promise<BoardPicture>> =>
  async (_dispatch, getState, { library, now }) => {
    const { faces } = content;
    const photos = await library.read((reader) =>
      reader.getMany(
        "attachments",
        faces.flatMap(({ attachments }) => attachments.find(isPicture)?.id ?? [])
      )
    );
    const drawings = await library.read((reader) =>
      reader.getMany(
        "drawings",
        faces.flatMap(({ drawingIds }) => drawingIds.slice(0, 1))
      )
    );
    const thumbnails = new Map(photos.map(({ noteId, thumbnail }) => [noteId, thumbnail]));
    const shapes = new Map(drawings.map((drawing) => [drawing.noteId, parseShapes(drawing.shapes)]));

    const wordsOn =
      ({ alarms, places, attachments }: NoteFace): CardExtras["wordsFor"] =>
      (part) => {
        if (part.kind === "locked") return t("common.locked");
        if (part.kind === "tag") return tagsAmong(selectTagsById(getState()), [part.id]).map(hashed).join("");
        if (part.kind === "place") return places[0]?.name ?? "";
        if (part.kind === "voice")
          return t("transfer.export.recording", { length: formatLength(attachments.find(isVoice)?.durationSec ?? null) });
        if (part.kind === "alarm") {
          const [next] = upcoming(
            alarms.filter(({ active }) => active),
            1,
            now()
          );
          return next
            ? formatDate(instantOf(next.wall), { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" })
            : "";
        }
        const documents = attachments.filter(({ kind }) => kind === "document");
        return t("canvas.documents", { count: documents.length, name: documents[0]?.name });
      };

    return boardPictureOf(content, (face) => ({
      thumbnail: thumbnails.get(face.id),
      shapes: shapes.get(face.id) ?? [],
      wordsFor: wordsOn(face),
    }));
  };
