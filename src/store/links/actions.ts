import { typedUrl } from "@/domain/links/address";
import type { LinkCard } from "@/domain/records";
import type { Transaction } from "@/libs/database";
import { renewPartsStamp } from "@/libs/database/recover";
import { fileFromBytes } from "@/libs/files/file";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";

/** Stores a link, which shows as a plain one until `fillLinkCard` has found its preview. */
export async function createLinkCard(tx: Transaction, noteId: string, address: string): Promise<LinkCard> {
  await renewPartsStamp(tx, [noteId]);
  return tx.create("linkCards", {
    noteId,
    url: typedUrl(address),
    title: null,
    imageKey: null,
    siteName: null,
    createdAt: tx.now,
  });
}

/** Fetches a card's preview and keeps it for offline use. It says whether there was one, and never rejects. */
export const fillLinkCard =
  ({ id, url }: Pick<LinkCard, "id" | "url">): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { library, media }) => {
    try {
      const preview = await (await import("@/libs/links/fetchPreview")).fetchPreview(url);
      if (!preview || !(preview.title ?? preview.image)) return false;
      const { title, siteName, image } = preview;
      const imageKey = image && (await media.add(fileFromBytes(image)).catch(() => null));
      await library.write("upkeep", (tx) => tx.update("linkCards", [id], { title, siteName, imageKey }));
      return true;
    } catch {
      return false;
    }
  };

/** Resolves once the link is stored. Its preview follows. */
export const addLinkCard =
  (noteId: string, address: string): AppThunk =>
  async (dispatch) => {
    const card = await dispatch(commit((tx) => createLinkCard(tx, noteId, address), { notice: t("links.added") }));
    void dispatch(fillLinkCard(card));
  };

export const removeLinkCard = (id: string): AppThunk =>
  commit((tx) => tx.erase("linkCards", [id]), { notice: t("links.removed") });
