import { Refusal } from "../callable.js";
import { loadPlugin } from "../plugins.js";
import { CODE_MINUTES } from "./codes.js";

const headline = (code: string): string => `${code} is your Corkbell code`;
const ADVICE = `It works once, for ${CODE_MINUTES} minutes. Never share it. If you did not ask for it, ignore this message.`;

/** What sends a code to this address, by e-mail or by text message. */
export async function deliveryTo(address: string): Promise<(code: string) => Promise<void>> {
  if (address.includes("@")) {
    const mailer = await loadPlugin("MAILER");
    if (!mailer) throw new Refusal("noMailer");
    return async (code) => mailer.send(address, headline(code), `${headline(code)}.\n\n${ADVICE}`);
  }
  const sender = await loadPlugin("SMS_SENDER");
  if (!sender) throw new Refusal("noSmsSender");
  return async (code) => sender.send(address, `${headline(code)}. ${ADVICE}`);
}
