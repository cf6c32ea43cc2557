import { create, get } from "react-native-passkeys";
import { expect, test } from "vitest";

import { createPasskey, presentPasskey } from "@/libs/passkeys";

const failure = (fields) => Object.assign(new Error(), fields);

test("a new passkey is asked for without extensions, and comes back as plain data", async () => {
  create.mockResolvedValue({ id: "a", response: { clientDataJSON: "b", getPublicKey: () => "c" } });
  expect(await createPasskey({ challenge: "d", extensions: { credProps: true } })).toEqual({
    id: "a",
    response: { clientDataJSON: "b" },
  });
  expect(create).toHaveBeenCalledWith({ challenge: "d" });
});

test.each([{ code: "ERR_USER_CANCELLED" }, { message: "UserCancelled" }])("backing out with %j is no error", async (fields) => {
  get.mockRejectedValue(failure(fields));
  create.mockRejectedValue(failure(fields));
  expect([await presentPasskey({}), await createPasskey({})]).toEqual([null, null]);
});

test.each([
  [{ message: "NoCredentials" }, "noneHere"],
  [{ name: "InvalidStateError" }, "alreadyHere"],
  [{ name: "NotAllowedError" }, "notUsed"],
])("the system's %j is explained as %s", async (fields, key) => {
  get.mockRejectedValue(failure(fields));
  await expect(presentPasskey({})).rejects.toThrow(`account.passkeys.${key}`);
});
