import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  ArrowsPointingOutIcon,
  ArrowUturnLeftIcon,
  ArrowUturnRightIcon,
  EllipsisHorizontalIcon,
  ListBulletIcon,
  RectangleGroupIcon,
} from "react-native-heroicons/outline";
import { useDerivedValue } from "react-native-reanimated";

import { FONT, SIZE } from "@/constants/theme";
import { formatZoom } from "@/domain/canvas/zoomLabel";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";
import { getPercentFormat } from "@/libs/locale";
import { menuSet } from "@/store/canvas/slice";
import { listViewSet } from "@/store/device/slice";
import { selectNextStep, type Direction } from "@/store/undo/slice";
import { travel } from "@/store/undo/travel";

import { IconButton } from "../../ui/IconButton";
import { Touchable } from "../../ui/Touchable";
import type { Pilot } from "../camera/useCamera";
import { inBrowser } from "../inBrowser";
import { Bar } from "./Bar";
import { LiveText } from "./LiveText";

/** On a narrower screen the list is reached from the menu, so that the bar clears "+". */
const ROOM_FOR_LIST_BUTTON = 372;

function StepButton({ direction }: { direction: Direction }): ReactElement {
  const possible = useAppSelector((state) => selectNextStep(state, "library", direction) !== undefined);
  const act = useAction();
  const icon = direction === "undo" ? ArrowUturnLeftIcon : ArrowUturnRightIcon;
  return (
    <IconButton
      icon={icon}
      label={t(`common.${direction}`)}
      disabled={!possible}
      onPress={() => act(travel("library", direction))}
    />
  );
}

function ZoomReadout({ pilot }: { pilot: Pilot }): ReactElement {
  const { zoom } = pilot.rig;
  const format = getPercentFormat();
  const savedZoom = useAppSelector(({ device, openBoard }) => device.viewports[openBoard.boardId ?? ""]?.zoom ?? 1);
  const text = useDerivedValue(() => formatZoom(zoom.get(), format));
  return (
    <Touchable
      aria-label={t("canvas.zoom", { percent: formatZoom(savedZoom, format) })}
      onPress={() => pilot.zoomTo(1)}
      style={styles.readout}
    >
      <LiveText text={text} style={[styles.percent, { color: usePalette().text }]} />
    </Touchable>
  );
}

export function ViewBar({ pilot, listed }: { pilot: Pilot; listed: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Bar edge="bottom" span="start">
      <StepButton direction="undo" />
      <StepButton direction="redo" />
      {!listed && <ZoomReadout pilot={pilot} />}
      {!listed && <IconButton icon={ArrowsPointingOutIcon} label={t("canvas.fitAll")} onPress={pilot.fitAll} />}
      {(listed || pilot.view.width >= ROOM_FOR_LIST_BUTTON) && (
        <IconButton
          icon={listed ? RectangleGroupIcon : ListBulletIcon}
          label={t(listed ? "canvas.canvasView" : "canvas.listView")}
          onPress={() => dispatch(listViewSet(!listed))}
        />
      )}
      {!listed && (
        <IconButton
          icon={EllipsisHorizontalIcon}
          label={t("canvas.tools")}
          onPress={() => dispatch(menuSet({ kind: "board" }))}
        />
      )}
    </Bar>
  );
}

const styles = StyleSheet.create({
  readout: { width: SIZE.target, height: SIZE.target, justifyContent: "center" },
  percent: {
    width: SIZE.target,
    height: 20,
    lineHeight: 20,
    fontFamily: FONT.semibold,
    fontSize: 13.5,
    textAlign: "center",
    ...inBrowser({ contain: "layout size", whiteSpace: "nowrap" }),
  },
});
