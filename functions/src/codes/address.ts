import { domainToASCII } from "node:url";

import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import * as v from "valibot";

import { Refusal } from "../callable.js";

const Email = v.pipe(v.string(), v.maxLength(254), v.rfcEmail(), v.regex(/\.[a-z][a-z\d-]+$/));

function spellEmail(typed: string): string {
  const address = typed.toLowerCase().replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, domainToASCII);
  if (!v.is(Email, address)) throw new Refusal("badEmail");
  return address;
}

function spellPhone(typed: string, region: string): string {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  // People write 00 for + also where their own network dials out with something else.
  const number = [typed, typed.replace(/^00/, "+")]
    .map((spelling) => parsePhoneNumberFromString(spelling.replace(/^\(\+/, "+("), { defaultCountry, extract: false }))
    .find((parsed) => parsed?.isPossible() && !parsed.ext);
  if (!number) throw new Refusal("badPhone");
  return number.number;
}

/** The one spelling of an e-mail address or phone number. `region` is where a number with no country code is from. */
export function spellAddress(typed: string, region?: string | null): string {
  // Copying from a contact card brings invisible direction marks along.
  const plain = typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
  return /^[^@\p{L}]+$/u.test(plain) ? spellPhone(plain, region ?? "") : spellEmail(plain);
}
