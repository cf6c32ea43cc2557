import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

/** An address that no other test uses. */
export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

const printedFor = (address) =>
  readFileSync(".build/emulators.log", "utf8")
    .split(` to ${address}: `)
    .slice(1)
    .map((message) => message.slice(0, 6));

/** Runs `request`, and gives its result with the `code` that the server then prints for the address. */
export async function withCode(address, request) {
  const earlier = printedFor(address).length;
  const result = await request();
  for (let waited = 0; waited < 60_000; waited += 50) {
    const code = printedFor(address)[earlier];
    if (code) return { ...result, code };
    await setTimeout(50);
  }
  throw new Error(`No code was sent to ${address}`);
}

export const anotherCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");
