import type { Receipt } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";

import { currentSession, type Session } from "../account/session";
import type { AppThunk } from "../root";
import { resumePurchase, setPending, verifyReceipt } from "./pending";

const buyersSession = (): AppThunk<Promise<Session>> => async (dispatch) => {
  const session = await dispatch(currentSession());
  if (!session) throw new Refusal("billing.signInFirst");
  return session;
};

const askStore =
  (request: "purchase" | "restore"): AppThunk<Promise<Receipt | null>> =>
  async (_dispatch, _getState, { billing }) => {
    if (!billing) throw new Refusal("billing.noStore");
    return billing[request]().catch((cause: unknown) => {
      throw new Refusal("billing.storeFailed", {}, { cause });
    });
  };

export const buyAdRemoval = (): AppThunk => async (dispatch) => {
  const session = await dispatch(buyersSession());
  const forget = setPending(session.account.uid, undefined);
  await dispatch(setPending(session.account.uid, "atTheStore"));
  const receipt = await dispatch(askStore("purchase")).catch(async (error: unknown) => {
    await dispatch(forget);
    throw error;
  });
  await dispatch(receipt ? verifyReceipt(session, receipt) : forget);
};

export const restorePurchase = (): AppThunk => async (dispatch) => {
  const session = await dispatch(buyersSession());
  const receipt = await dispatch(askStore("restore"));
  if (!receipt) throw new Refusal("billing.nothingToRestore");
  await dispatch(verifyReceipt(session, receipt));
};

export const checkPurchaseAgain = (): AppThunk => async (dispatch) => dispatch(resumePurchase(await dispatch(buyersSession())));
