import { deviceName } from "@/libs/device";

import type { AppThunk, RootState } from "../root";

/** Each device's name is a setting, so that History can say where a version was written. */
const settingOf = (deviceId: string): string => `device.${deviceId}`;

export const selectDeviceName = (state: RootState, deviceId: string): string | null =>
  state.resident.settings.find(({ id }) => id === settingOf(deviceId))?.value ?? null;

export const nameThisDevice =
  (): AppThunk =>
  async (_dispatch, _getState, { library }) => {
    await library.write("upkeep", (tx) => tx.save("settings", [{ id: settingOf(library.deviceId), value: deviceName() }]));
  };
