import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Board } from "@/domain/records";
import { t } from "@/libs/i18n";

import { Button } from "../ui/Button";

export function BoardCanvas({ board }: { board: Board }): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      <Button
        kind="plain"
        label={board.name}
        aria-label={t("boards.switcher", { name: board.name })}
        onPress={() => router.push("/boards")}
      />
    </View>
  );
}
