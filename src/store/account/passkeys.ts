import type { PasskeySummary } from "@/domain/account/contract";
import { deviceName } from "@/libs/device";
import { createPasskey } from "@/libs/passkeys";

import type { AppThunk } from "../root";
import { callServer } from "./server";

/** Gives the account's passkeys with the new one, or null if the user backs out of the system's prompt. */
export const addPasskey = (): AppThunk<Promise<PasskeySummary[] | null>> => async (dispatch) => {
  const { challengeId, options } = await dispatch(callServer("beginAddingPasskey", null));
  const response = await createPasskey(options);
  return response && dispatch(callServer("addPasskey", { challengeId, response, deviceName: deviceName() }));
};
