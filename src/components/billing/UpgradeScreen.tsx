import type { ReactElement } from "react";
import { CheckBadgeIcon, DeviceTabletIcon, HeartIcon, SparklesIcon } from "react-native-heroicons/outline";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectAdFree } from "@/store/account/slice";

import { Pitch } from "../account/Pitch";
import { goBack } from "../navigation/goBack";
import { Screen } from "../navigation/Screen";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Checkout } from "./Checkout";

const BENEFITS = [
  { name: "noAds", icon: SparklesIcon },
  { name: "everywhere", icon: DeviceTabletIcon },
  { name: "once", icon: CheckBadgeIcon },
] as const;

export function UpgradeScreen(): ReactElement {
  const adFree = useAppSelector(selectAdFree);
  return (
    <Screen title={t("billing.title")}>
      <Pitch icon={HeartIcon} color="rose" title={t(adFree ? "billing.thanks" : "billing.pitch")}>
        {adFree && <Text tone="muted">{t("billing.gratitude")}</Text>}
        <Group>
          {BENEFITS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              label={t(`billing.benefits.${name}.title`)}
              detail={t(`billing.benefits.${name}.detail`)}
            />
          ))}
        </Group>
        {adFree === false && <Checkout />}
        {adFree && <Button label={t("common.done")} onPress={goBack} />}
      </Pitch>
    </Screen>
  );
}
