import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ViewfinderCircleIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE } from "@/constants/theme";
import { seenBetweenBars } from "@/domain/canvas/camera";
import { within } from "@/domain/canvas/nearby";
import { useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { Button } from "../../ui/Button";
import type { Pilot } from "../camera/useCamera";
import { TOP_CLEARANCE } from "./Bar";

/** Appears when the view has come to rest with no note in it. */
export function BackToNotes({ pilot, boardId }: { pilot: Pilot; boardId: string }): ReactElement | null {
  const faces = useAppSelector((state) => state.openBoard.faces);
  const resting = useAppSelector((state) => state.device.viewports[boardId]);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isLost = useMemo(
    () => resting && faces.length > 0 && within(faces, seenBetweenBars(resting, pilot.view)).length === 0,
    [resting, faces, pilot.view]
  );
  if (!isLost) return null;
  const look = { top: insets.top + TOP_CLEARANCE, backgroundColor: palette.surface, boxShadow: palette.shadow };
  return (
    <Button
      kind="quiet"
      icon={ViewfinderCircleIcon}
      label={t("canvas.backToNotes")}
      onPress={pilot.backToNotes}
      style={[styles.button, look]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", alignSelf: "center", minHeight: SIZE.target },
});
