import { LIMITS } from "@/domain/limits";
import { checkedName } from "@/domain/names";
import type { Attachment } from "@/domain/records";
import type { LocalFile } from "@/libs/files/file";
import { openFile } from "@/libs/files/openFile";
import { handOverFile } from "@/libs/files/platform";
import { t } from "@/libs/i18n";

import { commit } from "../commit";
import type { AppThunk } from "../root";

export const attachmentFile =
  (attachment: Attachment): AppThunk<Promise<LocalFile>> =>
  async (_dispatch, _getState, { media }) =>
    (await import("@/libs/media/storeFile")).fileOf(media, attachment);

export const openAttachment =
  (attachment: Attachment): AppThunk =>
  async (dispatch) =>
    openFile(await dispatch(attachmentFile(attachment)));

export const shareAttachment =
  (attachment: Attachment): AppThunk =>
  async (dispatch) =>
    handOverFile(await dispatch(attachmentFile(attachment)));

export const renameAttachment = (id: string, typed: string): AppThunk =>
  commit((tx) => tx.update("attachments", [id], { name: checkedName(typed, LIMITS.attachmentNameLength) }));

export const removeAttachment = ({ id, name }: Attachment): AppThunk =>
  commit((tx) => tx.erase("attachments", [id]), { notice: t("media.removed", { name }) });
