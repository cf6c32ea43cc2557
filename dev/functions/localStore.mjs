// Accepts the receipts of dev/localBilling.ts.
export const local = async (proof) => ({ id: proof });
