import { router } from "expo-router";
import type { ReactElement } from "react";
import { ChevronRightIcon } from "react-native-heroicons/outline";

import { Icon } from "../ui/icons";
import { Touchable } from "../ui/Touchable";
import { SyncSummary } from "./SyncSummary";

export function SyncStatusRow(): ReactElement {
  return (
    <Touchable onPress={() => router.navigate("/settings/sync")}>
      <SyncSummary trailing={<Icon glyph={ChevronRightIcon} size={16} />} />
    </Touchable>
  );
}
