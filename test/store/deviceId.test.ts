import { beforeEach, expect, test } from "vitest";

import { getHardwareId } from "@/libs/device";

import { hardware } from "../fakes/packages/expo-application";
import { Platform } from "../fakes/packages/react-native";
import { testApp } from "../support/app";

beforeEach(() => {
  hardware.id = "first-phone";
});

test("the device id is stable across restarts", async () => {
  const app = await testApp({ getHardwareId });
  expect((await app.restart()).library.deviceId).toBe(app.library.deviceId);
});

test.each(["ios", "android"])("a database restored on another %s device gets a new device id", async (os) => {
  Platform.OS = os;
  const app = await testApp({ getHardwareId });
  hardware.id = "second-phone";
  expect((await app.restart()).library.deviceId).not.toBe(app.library.deviceId);
});

test("the device id is unchanged while iOS reports no vendor id", async () => {
  Platform.OS = "ios";
  const app = await testApp({ getHardwareId });
  hardware.id = null;
  expect((await app.restart()).library.deviceId).toBe(app.library.deviceId);
});
