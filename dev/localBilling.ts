import type { Receipt } from "@/domain/account/contract";
import type { Adapters } from "@/libs/adapters/types";
import type { Billing } from "@/libs/billing";

const KEY = "corkbell-local-purchase";

/** A store where every purchase succeeds and costs nothing. Only dev/functions/localStore.mjs accepts its receipts. */
export function localBilling({ keyValues, newId }: Pick<Adapters, "keyValues" | "newId">): Billing {
  async function restore(): Promise<Receipt | null> {
    const proof: string | null = await keyValues.getItem(KEY);
    return proof ? { store: "local", proof } : null;
  }

  return {
    restore,
    isAdFree: async () => (await restore()) !== null,
    async purchase() {
      if (!(await restore())) await keyValues.setItem(KEY, newId());
      return restore();
    },
  };
}
