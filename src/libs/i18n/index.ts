import "intl-pluralrules";

import { createInstance } from "i18next";

import { Refusal } from "@/domain/refusal";
import { en } from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // Messages are drawn as text and never parsed as markup.
  interpolation: { escapeValue: false },
});

/** The language follows the device and changes only with a restart, so screens and thunks alike use this. */
export const t = i18n.t;

/** What to tell the user about a failure. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return (t as (key: string, values: object) => string)(error.key, error.values);
  console.error(error);
  return t("common.unexpected");
}

/** The title to show for a note, which may have none. */
export const titleOf = (note: { title: string }): string => note.title.trim() || t("common.untitled");
