import { LIMITS } from "@/domain/limits";
import { loneUrl } from "@/domain/links/address";
import { hasContent } from "@/domain/share/item";
import type { Words } from "@/domain/share/words";
import { kindOf } from "@/domain/transfer/sources";
import { fileFromDataUri } from "@/libs/files/dataUri";
import type { LocalFile } from "@/libs/files/file";
import { explain, t } from "@/libs/i18n";
import type { Incoming } from "@/libs/share/types";

import { storeFiles } from "../attachments/attach";
import { noticeDismissed, noticeShown } from "../feedback/slice";
import type { AppThunk } from "../root";
import { importRequested } from "../transfer/slice";
import { addToInbox } from "./inbox";

/**
 * A drop or a paste offers one thing in several forms. A word processor adds a picture of its text, and a file or a
 * picture brings its name or address as text.
 */
export function bestForm({ files = [], ...words }: Incoming): Incoming {
  const isFormattedText = words.html && words.text?.trim() && !loneUrl(words.text);
  return files.length === 0 || isFormattedText ? words : { files };
}

/** Words that are refused do not hold up the files that came with them. */
async function unpack({ files = [], ...incoming }: Incoming): Promise<{
  words: Omit<Words, "pictures">;
  files: readonly LocalFile[];
  refusal: string;
}> {
  const { wordsOf } = await import("@/domain/markup");
  try {
    const { pictures, ...words } = wordsOf(incoming);
    return { words, files: [...files, ...pictures.map((uri) => fileFromDataUri(uri, t("editor.pastedPicture")))], refusal: "" };
  } catch (error) {
    return { words: { title: "", body: "", links: [] }, files, refusal: explain(error) };
  }
}

/** A Takeout is often larger than an attachment may be. What the web's share target could not keep has no end. */
const canOnlyBeImported = ({ name, size }: LocalFile): boolean =>
  kindOf(name) === "zip" && size > LIMITS.attachmentBytes && Number.isFinite(size);

/** Copies something shared into the inbox. If none of it can be kept, a notice says why. */
export const copyIn =
  (incoming: Incoming, id: string): AppThunk =>
  async (dispatch, _getState, { library }) => {
    const { words, files, refusal } = await unpack(incoming);
    if (files.some(canOnlyBeImported) && files.every(({ name }) => kindOf(name)))
      return void dispatch(importRequested({ id, files }));
    const copied = await dispatch(storeFiles(files, (name) => dispatch(noticeShown({ text: t("media.adding", { name }) }))));
    if (files.length > 0) dispatch(noticeDismissed());
    const item = { ...words, id, files: copied.stored, refusal: `${refusal} ${copied.refusal}`.trim() };
    if (hasContent(item)) await library.write("upkeep", (tx) => addToInbox(tx, item));
    else dispatch(noticeShown({ text: item.refusal || t("share.nothing") }));
  };
