import type { ParseKeys } from "i18next";

/** A failure that the user can understand and act on. It names its message; `explain` puts that into words. */
export class Refusal extends Error {
  constructor(
    readonly key: ParseKeys,
    readonly values: Record<string, string | number> = {},
    options?: ErrorOptions
  ) {
    super(key, options);
  }
}
