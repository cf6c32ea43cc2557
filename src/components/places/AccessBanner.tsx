import type { ReactElement } from "react";
import { Linking } from "react-native";

import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { locator } from "@/libs/location";
import { askForLocation } from "@/store/places/locate";
import { selectPlaces } from "@/store/places/slice";

import { Banner } from "../ui/Banner";

/** Says what stands between a location reminder and its ringing, and offers the way past it. */
export function AccessBanner(): ReactElement | null {
  const { access, switchedOn, asked } = useAppSelector(selectPlaces);
  const act = useAction();
  const allow = { label: t("places.access.allow"), onPress: () => act(askForLocation()) };
  const openSettings = { label: t("common.openSystemSettings"), onPress: () => Linking.openSettings() };

  if (!switchedOn) return <Banner warning message={t("places.access.locationOff")} />;
  if (access === null || access === "always") return null;
  if (!locator.worksClosed) {
    if (access === "unasked") return <Banner message={t("places.access.browserUnasked")} action={allow} />;
    return <Banner warning message={t("places.access.browserDenied")} />;
  }
  if (access === "unasked" || (access === "whileUsing" && !asked)) {
    return <Banner message={t(`places.access.${access}`)} action={allow} />;
  }
  return <Banner warning message={t(`places.access.${access}`)} action={openSettings} />;
}
