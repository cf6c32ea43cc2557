import type { Receipt } from "@/domain/account/contract";

/** The device's app store. What it says removes no ads until the server has checked the receipt. */
export interface Billing {
  /** Sells ad removal. Null when the user backs out; rejects when the store refuses or fails. */
  purchase(): Promise<Receipt | null>;
  /** The receipt of an earlier purchase by this store account, if there is one. */
  restore(): Promise<Receipt | null>;
  /** Whether the store knows of a purchase. Unlike `restore`, it never asks the user anything. */
  isAdFree(): Promise<boolean>;
}
