import { getOrCreateLiveNote } from "../notes/actions";
import type { AppThunk } from "../root";
import { attachFiles } from "./attach";

const CAMERA_NOTE_ID = "cameraNoteId";

/** Persists which note the open camera belongs to. `undefined` clears it. */
export const setCameraNoteId =
  (noteId: string | undefined): AppThunk =>
  async (_dispatch, _getState, { library }) => {
    await library.write("upkeep", (tx) => tx.setDeviceValue(CAMERA_NOTE_ID, noteId));
  };

/** Attaches a photo that was taken while Android destroyed the activity. If its note is gone, a new note gets it. */
export const recoverCameraPhoto =
  (): AppThunk =>
  async (dispatch, _getState, { library }) => {
    const noteId = await library.read((reader) => reader.deviceValue<string>(CAMERA_NOTE_ID));
    if (!noteId) return;
    const photos = await (await import("@/libs/photos/pickPhotos")).getPendingPhotos();
    if (photos.length > 0) {
      const note = await dispatch(getOrCreateLiveNote(noteId));
      await dispatch(attachFiles(note.id, photos));
    }
    await dispatch(setCameraNoteId(undefined));
  };
