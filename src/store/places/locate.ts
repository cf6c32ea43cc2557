import { withTimeout } from "es-toolkit/promise";

import type { Position } from "@/domain/places/geo";
import { Refusal } from "@/domain/refusal";
import { FIX_TIMEOUT_MS, locator, type LocationAccess } from "@/libs/location";

import type { AppThunk } from "../root";
import { reconcilePlaces } from "./reconcile";
import { placesChecked } from "./slice";

const mayLocate = (access: LocationAccess): boolean => access !== "unasked" && access !== "denied";

/** Asks for "while using" and then for "always". The screen has explained why by now. */
export const askForLocation = (): AppThunk<Promise<boolean>> => async (dispatch) => {
  if ((await locator.access()) !== "always") await locator.requestAccess("always");
  dispatch(placesChecked({ asked: true }));
  await dispatch(reconcilePlaces());
  return (await locator.access()) === "always";
};

/** Where the user is now, or a refusal that says why that is not known. */
export const locateUser = (): AppThunk<Promise<Position>> => async (dispatch) => {
  if (!(await locator.isSwitchedOn())) throw new Refusal("places.refused.locationOff");
  if (!mayLocate(await locator.access())) {
    await locator.requestAccess("whileUsing");
    await dispatch(reconcilePlaces());
    if (!mayLocate(await locator.access())) throw new Refusal("places.refused.notAllowed");
  }
  const position = await withTimeout(() => locator.currentFix(), FIX_TIMEOUT_MS).catch((cause: unknown) => {
    throw cause instanceof Refusal ? cause : new Refusal("places.refused.noFix", { seconds: FIX_TIMEOUT_MS / 1000 }, { cause });
  });
  dispatch(placesChecked({ position }));
  return position;
};

/** Freshens the distances on screen, if that needs no question. Without a fix they are left out. */
export const refreshPosition = (): AppThunk => async (dispatch) => {
  if (mayLocate(await locator.access())) await dispatch(locateUser()).catch(() => undefined);
};
