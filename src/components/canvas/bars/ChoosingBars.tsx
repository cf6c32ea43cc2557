import { useEffect, type ReactElement } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { EllipsisHorizontalIcon, XMarkIcon } from "react-native-heroicons/outline";

import { SIZE, SPACE } from "@/constants/theme";
import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { menuSet, selectionSet, selectSelection } from "@/store/canvas/slice";

import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { selectAll } from "../input/intents";
import { useItemActions } from "../menus/useItemActions";
import { Bar } from "./Bar";

const ON_BAR = ["colour", "tags", "tidy", "pin", "duplicate", "delete"] as const;
/** On a narrower screen Duplicate is left to the menu. */
const ROOM_FOR_ALL = 350;

/** The bars while cards are being selected, or the end of a connector is being chosen. */
export function ChoosingBars({ width }: { width: number }): ReactElement {
  const selection = useAppSelector(selectSelection);
  const { items, actions } = useItemActions(selection);
  const dispatch = useAppDispatch();
  const shown = ON_BAR.filter((name) => width >= ROOM_FOR_ALL || name !== "duplicate").map((name) => actions[name]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => Boolean(dispatch(selectionSet(null))));
    return () => back.remove();
  }, [dispatch]);

  return (
    <>
      <Bar edge="top">
        <IconButton
          icon={XMarkIcon}
          label={t(selection ? "common.done" : "common.cancel")}
          onPress={() => dispatch(selectionSet(null))}
        />
        <View aria-live="polite" style={styles.words}>
          {items.length > 0 ? (
            <Text variant="strong">{t("canvas.selection.count", { count: items.length })}</Text>
          ) : (
            <Text variant="label">{t(selection ? "canvas.selection.hint" : "canvas.connector.hint")}</Text>
          )}
        </View>
        {selection && (
          <Button kind="plain" label={t("canvas.selection.all")} onPress={() => dispatch(selectAll())} style={styles.all} />
        )}
      </Bar>
      {selection && items.length > 0 && (
        <Bar edge="bottom" span="middle">
          {shown.map(
            (action) =>
              action && <IconButton key={action.label} icon={action.icon} label={action.label} onPress={action.onPress} />
          )}
          <IconButton
            icon={EllipsisHorizontalIcon}
            label={t("canvas.selection.more")}
            onPress={() => dispatch(menuSet({ kind: "items", ids: selection }))}
          />
        </Bar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: SPACE.xs },
  all: { minHeight: SIZE.target, paddingHorizontal: SPACE.md },
});
