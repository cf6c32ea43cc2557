import { pathToFileURL } from "node:url";

import { settings } from "./settings.js";

export interface Mailer {
  send(to: string, subject: string, body: string): Promise<void>;
}

export interface SmsSender {
  send(to: string, body: string): Promise<void>;
}

export interface VerifiedPurchase {
  /** The same for every receipt of one purchase. */
  id: string;
  /** Tells the store that the buyer got what they paid for. */
  acknowledge?(): Promise<void>;
}

/** Rejects unless the proof shows a paid ad removal for this app. */
export type ReceiptVerifier = (proof: string) => Promise<VerifiedPurchase>;

interface Plugins {
  MAILER: Mailer;
  SMS_SENDER: SmsSender;
  /** By the name that a receipt gives its store. */
  OTHER_STORES: Record<string, ReceiptVerifier>;
}

/** The module whose path, from the functions' folder, a setting gives. */
export async function loadPlugin<Setting extends keyof Plugins>(setting: Setting): Promise<Plugins[Setting] | undefined> {
  const path = settings()[setting];
  return path ? import(pathToFileURL(path).href) : undefined;
}
