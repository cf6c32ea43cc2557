import type { ReactElement } from "react";
import { Linking } from "react-native";

import { useAction, useAppSelector, useServices } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { askToNotify } from "@/store/alarms/actions";
import { selectStanding } from "@/store/alarms/slice";

import { Banner } from "../ui/Banner";

/** Says that notifications are denied, and where to allow them. It offers to ask where alarms wait for that, or given `offer`. */
export function NotificationBanner({ offer = false }: { offer?: boolean }): ReactElement | null {
  const { permission, blocked, slotsUsed } = useAppSelector(selectStanding) ?? {};
  const { notifier } = useServices();
  const act = useAction();

  if (permission === "undetermined" && (offer || (blocked && slotsUsed))) {
    const action = { label: t("alarms.permission.allow"), onPress: () => act(askToNotify()) };
    return <Banner message={t("alarms.permission.undetermined")} action={action} />;
  }
  if (permission !== "denied") return null;
  // A page cannot open the browser's settings.
  if (notifier.onlyWhileOpen) return <Banner warning message={t("alarms.permission.deniedInBrowser")} />;
  const action = { label: t("common.openSystemSettings"), onPress: () => Linking.openSettings() };
  return <Banner warning message={t("alarms.permission.denied")} action={action} />;
}
