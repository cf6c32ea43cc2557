// What the app and the functions say to each other. It holds only types, so both sides compile against the one copy.

export interface Account {
  uid: string;
  /** An e-mail address or a phone number, in its one spelling. */
  address: string;
}

/** Names a code that was sent. Only the device that asked for the code has the ticket. */
export interface SentCode {
  address: string;
  ticket: string;
}

export interface TypedCode extends SentCode {
  code: string;
}

/** The right to sign in to an account. */
export interface Grant {
  account: Account;
  token: string;
}

export interface PasskeySummary {
  id: string;
  deviceName: string;
  createdAt: number;
}

/** WebAuthn options as JSON, and the name under which the server keeps their challenge. */
export interface PasskeyChallenge {
  challengeId: string;
  options: object;
}

export interface PasskeyAnswer {
  challengeId: string;
  response: { id: string };
}

export interface Receipt {
  /** "appStore" or "googlePlay". */
  store: string;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  proof: string;
}

/** Each callable function, as its request and its reply. */
export interface Calls {
  requestCode: [{ address: string; region?: string | null }, SentCode];
  redeemCode: [TypedCode, Grant];
  confirmCode: [TypedCode, void];
  deleteAccount: [TypedCode, void];
  beginAddingPasskey: [null, PasskeyChallenge];
  addPasskey: [PasskeyAnswer & { deviceName: string }, PasskeySummary[]];
  listPasskeys: [null, PasskeySummary[]];
  removePasskey: [{ id: string }, PasskeySummary[]];
  beginPasskeySignIn: [null, PasskeyChallenge];
  redeemPasskey: [PasskeyAnswer, Grant];
  verifyPurchase: [Receipt, void];
}

export type RequestOf<Name extends keyof Calls> = Calls[Name][0];
export type ReplyOf<Name extends keyof Calls> = Calls[Name][1];

export type Reason =
  | "badRequest"
  | "signedOut"
  | "tooManyRequests"
  | "badEmail"
  | "badPhone"
  | "noMailer"
  | "noSmsSender"
  | "notDelivered"
  | "wrongCode"
  | "tooManyTries"
  | "codeExpired"
  | "noPasskeys"
  | "tooManyPasskeys"
  | "passkeyNotAdded"
  | "passkeyRefused"
  | "storeNotSetUp"
  | "storeUnreachable"
  | "paymentPending"
  | "receiptForged"
  | "receiptForOtherApp"
  | "receiptForOtherProduct"
  | "receiptRefunded"
  | "receiptTaken";

/** The details of a refused call. The app puts them into words. */
export interface RefusalDetails {
  reason: Reason;
  /** Tries left, minutes to wait or the limit that was reached. */
  count?: number;
}
