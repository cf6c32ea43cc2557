import { randomInt } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { countBy, range } from "es-toolkit";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { call } from "@/libs/firebase/account";
import { explain } from "@/libs/i18n";

import { anotherCode, withCode } from "../../support/codes";
import { newAddress, signedInCloud, signedOutCloud } from "../support/account";
import { outcomeOf, runFunction, server } from "../support/server";

const MINUTE = 60_000;

const cloud = signedOutCloud();
const codeFor = (address, request = { address }) => withCode(address, () => call(cloud, "requestCode", request));
const redeem = (typed) => call(cloud, "redeemCode", typed);
const atOnce = async (count, attempt) => countBy(await Promise.all(range(count).map(() => outcomeOf(attempt()))), String);

describe("a sign-in code", () => {
  test("opens one account for every spelling of an e-mail address", async () => {
    const address = newAddress();
    const first = await redeem(await codeFor(address, { address: ` ${address.toUpperCase()} ` }));
    expect((await redeem(await codeFor(address))).account).toEqual(first.account);
  });

  test("comes by text message, and opens one account for every spelling of the number", async () => {
    const line = randomInt(100, 500);
    const address = `+447700900${line}`;
    const first = await redeem(await codeFor(address, { address: `07700 900 ${line}`, region: "GB" }));
    const second = await redeem(await codeFor(address, { address: `0044 (7700) 900-${line}`, region: "DE" }));
    expect(second.account).toEqual({ address, uid: first.account.uid });
  });

  test("works once, also when it is sent several times at once", async () => {
    const typed = await codeFor(newAddress());
    expect(await atOnce(20, () => runFunction("redeemCode", typed))).toEqual({ ok: 1, codeExpired: 19 });
    expect(await outcomeOf(redeem(typed))).toBe("codeExpired");
  });

  test("counts down the tries, and is still good on the fifth", async () => {
    const typed = await codeFor(newAddress());
    for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
      const message = await redeem({ ...typed, code: anotherCode(typed.code) }).catch(explain);
      expect(message).toBe(`That code is not right. ${left} left.`);
    }
    expect(await outcomeOf(redeem(typed))).toBe("ok");
  });

  test("allows five tries, also when they are made at once", async () => {
    const typed = await codeFor(newAddress());
    const guess = () => runFunction("redeemCode", { ...typed, code: anotherCode(typed.code) });
    expect(await atOnce(20, guess)).toEqual({ wrongCode: 4, tooManyTries: 16 });
    expect(await outcomeOf(redeem(typed))).toBe("tooManyTries");
  });

  test("is replaced by the next, and is no good for another address or without its ticket", async () => {
    const address = newAddress();
    const [old, current, other] = [await codeFor(address), await codeFor(address), await codeFor(newAddress())];
    expect(new Set([old.code, current.code, other.code]).size).toBeGreaterThan(1);
    for (const typed of [old, { ...other, address }, { ...current, ticket: "" }]) {
      expect(await outcomeOf(redeem(typed))).toBe("codeExpired");
    }
    expect(await outcomeOf(redeem(current))).toBe("ok");
  });

  test("is stored only as a hash", async () => {
    const { address, ticket, code } = await codeFor(newAddress());
    const stored = (await server.signInCodes.doc(server.digest(address)).get()).data();
    const aHash = expect.stringMatching(/^[\da-f]{64}$/);
    expect(stored).toEqual({ ticketHash: aHash, codeHash: aHash, triesLeft: 5, expiresAt: expect.anything() });
    expect(stored.codeHash).not.toBe(server.digest(code));
    expect(JSON.stringify(stored)).not.toContain(ticket);
  });

  test("is asked for with the same reply whether or not the address has an account", async () => {
    const unknown = newAddress();
    for (const address of [(await signedInCloud()).account.address, unknown]) {
      expect(await call(cloud, "requestCode", { address })).toEqual({ address, ticket: expect.stringMatching(/^\w{32}$/) });
    }
    expect((await server.accounts.doc(server.digest(unknown)).get()).exists).toBe(false);
  });

  test("confirms only the account that it was sent to", async () => {
    const own = await signedInCloud();
    expect(await outcomeOf(call(own.cloud, "confirmCode", await codeFor(newAddress())))).toBe("codeExpired");
    const typed = await codeFor(own.account.address);
    expect(await outcomeOf(call(cloud, "confirmCode", typed))).toBe("signedOut");
    expect(await outcomeOf(call(own.cloud, "confirmCode", typed))).toBe("ok");
  });

  test.each([[null], ["ana@example.com"], [{ address: ["ana@example.com"] }], [{ address: "a".repeat(100_000) }]])(
    "is not sent for a malformed request (%#)",
    async (request) => expect(await outcomeOf(call(cloud, "requestCode", request))).toBe("badRequest")
  );
});

describe("with the server's clock and settings in hand", () => {
  let printed;
  const someNetwork = () => `2001:db8:${randomInt(9999)}:${randomInt(9999)}:`;
  const request = (address, from = `${someNetwork()}:1`) => runFunction("requestCode", { address }, { from });
  const wait = (ms) => vi.setSystemTime(Date.now() + ms);

  beforeEach(() => {
    wait(0);
    vi.stubEnv("MAILER", "dev/functions/printingMailer.mjs");
    printed = vi.spyOn(console, "log").mockImplementation(() => {});
  });

  afterEach(() => {
    vi.useRealTimers().unstubAllEnvs().restoreAllMocks();
  });

  test.each([
    [10 * MINUTE - 1, "ok"],
    [10 * MINUTE, "codeExpired"],
  ])("a code that is %i ms old gives %s", async (age, outcome) => {
    const sent = await request(newAddress());
    const [, code] = printed.mock.lastCall[0].match(/: (\d{6})/);
    wait(age);
    expect(await outcomeOf(runFunction("redeemCode", { ...sent, code }))).toBe(outcome);
  });

  test("an address gets five codes in a quarter of an hour and twenty in a day, whoever asks", async () => {
    const address = newAddress();
    expect(await atOnce(20, () => request(address.toUpperCase()))).toEqual({ ok: 5, tooManyRequests: 15 });
    wait(MINUTE);
    await expect(request(address)).rejects.toMatchObject({ details: { count: 14 } });
    for (let sent = 5; sent < 20; sent++) {
      wait(15 * MINUTE);
      await request(address);
    }
    expect(await outcomeOf(request(address))).toBe("tooManyRequests");
    expect(printed).toHaveBeenCalledTimes(20);
  });

  test("a caller is limited over all addresses, whatever it claims about itself", async () => {
    vi.stubEnv("SIGN_INS_PER_CALLER_PER_HOUR", "2");
    const network = someNetwork();
    const outcomes = [];
    for (const from of [`${network}:1`, `${network}:2`, `${network}:3`, `192.0.2.1, ${network}:1`, `${someNetwork()}:1`]) {
      outcomes.push(await outcomeOf(request(newAddress(), from)));
    }
    expect(outcomes).toEqual(["ok", "ok", "tooManyRequests", "tooManyRequests", "ok"]);
    wait(60 * MINUTE);
    expect(await outcomeOf(request(newAddress(), `${network}:1`))).toBe("ok");
  });

  test("a server with no sender, or a failing one, says so and prints no code", async () => {
    expect(await outcomeOf(request("+447700900001"))).toBe("noSmsSender");
    vi.stubEnv("MAILER", "");
    expect(await outcomeOf(request(newAddress()))).toBe("noMailer");
    vi.stubEnv("MAILER", "test/fakes/failingMailer.mjs");
    expect(await outcomeOf(request(newAddress()))).toBe("notDelivered");
    expect(printed).not.toHaveBeenCalled();
  });
});

test("the functions' release output holds no stand-in", () => {
  const files = readdirSync("functions/lib", { recursive: true }).filter((file) => file.endsWith(".js"));
  expect(files).toContain("index.js");
  for (const file of files) expect(readFileSync(`functions/lib/${file}`, "utf8")).not.toMatch(/console\.log|dev\/|EMULATOR/);
});
