import { scryptSync } from "node:crypto";

/** For tests that derive hundreds of keys, and are not about how hard that is. */
export const scryptAsync = async (passphrase, salt, { dkLen }) => scryptSync(passphrase, salt, dkLen, { N: 2 });
