export { confirmCode, redeemCode, requestCode } from "./codes/calls.js";
export { deleteAccount } from "./deleteAccount.js";
export { addPasskey, beginAddingPasskey, listPasskeys, removePasskey } from "./passkeys/manage.js";
export { beginPasskeySignIn, redeemPasskey } from "./passkeys/signIn.js";
export { verifyPurchase } from "./purchases/verifyPurchase.js";
