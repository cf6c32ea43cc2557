import { router } from "expo-router";
import type { ReactElement } from "react";
import { CheckCircleIcon, ExclamationTriangleIcon, MapPinIcon } from "react-native-heroicons/outline";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { locator } from "@/libs/location";
import { selectPlaces, selectPlacesNeedAttention } from "@/store/places/slice";

import { Group } from "../ui/Group";
import { Row, type RowProps } from "../ui/Row";
import { AccessBanner } from "./AccessBanner";

const verdict = (good: boolean): Partial<RowProps> => ({
  icon: good ? CheckCircleIcon : ExclamationTriangleIcon,
  danger: !good,
});

/** The location rows of Check my reminders. There are none until a location reminder is switched on. */
export function PlaceChecks(): ReactElement | null {
  const { access, switchedOn, circles, waiting } = useAppSelector(selectPlaces);
  const blocked = useAppSelector(selectPlacesNeedAttention);
  if (circles === 0 || access === null) return null;

  return (
    <>
      <Group title={t("places.checks.title")}>
        <Row
          {...verdict(access === "always")}
          label={t("places.checks.access")}
          value={t(`places.checks.accessIs.${access}`)}
        />
        {locator.worksClosed && (
          <Row
            {...verdict(switchedOn)}
            label={t("places.checks.service")}
            value={t(switchedOn ? "places.checks.on" : "places.checks.off")}
          />
        )}
        <Row
          icon={MapPinIcon}
          label={t("places.checks.watched")}
          detail={locator.worksClosed ? undefined : t("places.access.browserLimit")}
          value={t("places.checks.watchedOf", { watched: blocked ? 0 : circles - waiting.length, count: circles })}
          chevron
          onPress={() => router.push("/places")}
        />
      </Group>
      <AccessBanner />
    </>
  );
}
