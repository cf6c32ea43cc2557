import * as v from "valibot";

const unset = v.optional(v.string());

const Settings = v.object({
  MAILER: unset,
  SMS_SENDER: unset,
  SIGN_INS_PER_CALLER_PER_HOUR: v.optional(v.pipe(v.string(), v.toNumber(), v.integer(), v.minValue(1)), "30"),

  PASSKEY_DOMAIN: unset,
  PASSKEY_ORIGINS: v.optional(v.string(), ""),

  APP_IDENTIFIER: v.optional(v.string(), "app.corkbell"),
  AD_REMOVAL_PRODUCT_ID: v.optional(v.string(), "remove_ads"),
  APP_STORE_APPLE_ID: v.optional(v.pipe(v.string(), v.toNumber())),
  APP_STORE_ROOT_CERTIFICATE: unset,
  APP_STORE_ONLINE_CHECKS: v.optional(v.pipe(v.string(), v.parseBoolean()), "true"),
  APP_STORE_SANDBOX: v.optional(v.pipe(v.string(), v.parseBoolean()), "false"),
  OTHER_STORES: unset,
});

/** What functions/.env says. docs/deployment.md explains each setting. One that is left empty counts as not given. */
export function settings(): v.InferOutput<typeof Settings> {
  return v.parse(Settings, Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)));
}
