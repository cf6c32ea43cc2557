import type { LocationReminder } from "@/domain/records";
import { t } from "@/libs/i18n";
import { formatNumber } from "@/libs/locale";

/** "At Market", "Leaving Home". */
export const placeLabel = ({ trigger, name }: LocationReminder): string =>
  t(`places.label.${trigger}`, { name: name || t("places.unnamed") });

/** "440 m", "1.1 km", "38 km". */
export function formatDistance(metres: number): string {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) return t("places.metres", { value: formatNumber(tens) });
  return t("places.kilometres", { value: formatNumber(metres / 1000, { maximumFractionDigits: metres < 10_000 ? 1 : 0 }) });
}
