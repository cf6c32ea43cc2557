import { Linking } from "react-native";

import { isSafeLink } from "@/domain/links/address";
import { Refusal } from "@/domain/refusal";

/** Hands a link to the browser, the mail app or the phone. Links also come from imports and backups, so each is checked here. */
export async function openLink(address: string): Promise<void> {
  if (!isSafeLink(address)) throw new Refusal("links.cannotOpen");
  await Linking.openURL(address).catch((cause: unknown) => {
    throw new Refusal("links.cannotOpen", {}, { cause });
  });
}
