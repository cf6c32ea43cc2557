import type { PageMessage } from "@/editor/messages";
import { fileFromDataUri } from "@/libs/files/dataUri";
import { t } from "@/libs/i18n";

import { attachFiles } from "../attachments/attach";
import { noticeShown } from "../feedback/slice";
import type { AppThunk } from "../root";

/** Pasted pictures and files become attachments. */
export const attachPasted =
  (noteId: string, { files, leftOut }: Extract<PageMessage, { type: "pastedFiles" }>): AppThunk =>
  async (dispatch) => {
    if (leftOut > 0) dispatch(noticeShown({ text: t("editor.picturesLeftOut", { count: leftOut }) }));
    const pasted = files.map(({ uri, name }) => fileFromDataUri(uri, name || t("editor.pastedPicture")));
    if (pasted.length > 0) await dispatch(attachFiles(noteId, pasted));
  };
