import type { LocalFile } from "@/libs/files/file";

import type { AppThunk } from "../root";
import { attachFiles } from "./attach";
import { setCameraNoteId } from "./camera";

const PICKERS = {
  photos: async () => (await import("@/libs/photos/pickPhotos")).pickPhotos({ multiple: true }),
  camera: async () => (await import("@/libs/photos/pickPhotos")).takePhoto(),
  documents: async () => (await import("@/libs/files/pickFiles")).pickFiles({ multiple: true }),
} satisfies Record<string, () => Promise<LocalFile[]>>;

export const attachPicked =
  (noteId: string, source: keyof typeof PICKERS): AppThunk =>
  (dispatch) => {
    async function openPicker(): Promise<LocalFile[]> {
      if (source !== "camera") return PICKERS[source]();
      await dispatch(setCameraNoteId(noteId));
      return PICKERS.camera().finally(() => dispatch(setCameraNoteId(undefined)));
    }
    return dispatch(attachFiles(noteId, openPicker()));
  };

/** Gives the key of a stored copy of the photo that the user picks, or null if they cancel. */
export const pickBackgroundPhoto =
  (): AppThunk<Promise<string | null>> =>
  async (_dispatch, _getState, { media }) => {
    const [photo] = await (await import("@/libs/photos/pickPhotos")).pickPhotos({ multiple: false });
    return photo ? (await import("@/libs/media/storeFile")).storeBackground(media, photo) : null;
  };
