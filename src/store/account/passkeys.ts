import type { PasskeySummary } from "@/domain/account/contract";
import { deviceName } from "@/libs/device";
import { createPasskey } from "@/libs/passkeys";

import type { AppThunk } from "../root";
import { passGateIfAnyLocked } from "./lockedNotes";
import { callServer } from "./server";

/** Gives the account's passkeys with the new one, or null if the user backs out of a prompt. */
export const addPasskey = (): AppThunk<Promise<PasskeySummary[] | null>> => async (dispatch) => {
  // A passkey can be made for another phone, whose biometrics would then open the locked notes.
  if (!(await dispatch(passGateIfAnyLocked()))) return null;
  const { challengeId, options } = await dispatch(callServer("beginAddingPasskey", null));
  const response = await createPasskey(options);
  return response && dispatch(callServer("addPasskey", { challengeId, response, deviceName: deviceName() }));
};
