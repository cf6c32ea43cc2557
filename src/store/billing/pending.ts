import type { Receipt } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";
import { explain, t } from "@/libs/i18n";

import { rememberAdFree } from "../account/saved";
import type { Session } from "../account/session";
import { noticeShown } from "../feedback/slice";
import type { AppThunk } from "../root";
import { waitingSet } from "./slice";

/** Stored from before the store is asked until the server has answered for good, so that a payment is never forgotten. */
type PendingPurchase = Receipt | "atTheStore";

const keyOf = (uid: string): string => `pendingPurchase/${uid}`;

/** The server has turned the receipt down. Any other failure may pass, and the receipt is kept. */
export const isVerdict = (error: unknown): boolean =>
  error instanceof Refusal && /^account\.refused\.(receipt|badRequest)/.test(error.key);

export const setPending =
  (uid: string, pending: PendingPurchase | undefined): AppThunk =>
  async (dispatch, _getState, { library }) => {
    await library.write("upkeep", (tx) => tx.setDeviceValue(keyOf(uid), pending));
    if (!pending) dispatch(waitingSet(null));
  };

export const verifyReceipt =
  ({ account: { uid }, cloud, firebase }: Session, receipt: Receipt): AppThunk =>
  async (dispatch) => {
    await dispatch(setPending(uid, receipt));
    try {
      await firebase.call(cloud, "verifyPurchase", receipt);
    } catch (cause) {
      if (isVerdict(cause)) {
        await dispatch(setPending(uid, undefined));
        throw cause;
      }
      dispatch(waitingSet(uid));
      throw new Refusal("billing.notConfirmed", { reason: explain(cause) }, { cause });
    }
    await dispatch(rememberAdFree(uid, true));
    await dispatch(setPending(uid, undefined));
    dispatch(noticeShown({ text: t("billing.confirmed") }));
  };

/** Takes up a purchase that was cut off, whether at the store or on the way to the server. */
export const resumePurchase =
  (session: Session): AppThunk =>
  async (dispatch, _getState, { library, billing }) => {
    const { uid } = session.account;
    const pending = await library.read((reader) => reader.deviceValue<PendingPurchase>(keyOf(uid)));
    if (!pending) return;
    const receipt = pending === "atTheStore" ? (await billing?.isAdFree()) && (await billing?.restore()) : pending;
    if (receipt) await dispatch(verifyReceipt(session, receipt));
  };
