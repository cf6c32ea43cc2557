import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MagnifyingGlassMinusIcon, MagnifyingGlassPlusIcon } from "react-native-heroicons/outline";

import { TEXT_ZOOM_STEPS } from "@/constants/textStyles";
import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { formatPercent } from "@/libs/locale";
import { changeTextZoom } from "@/store/editor/actions";
import type { OpenNote } from "@/store/editor/EditorSession";

import { Text } from "../../ui/Text";
import { BAR, Tool } from "./Tool";

const smaller = (zoom: number): number => TEXT_ZOOM_STEPS.findLast((step) => step < zoom) ?? zoom;
const larger = (zoom: number): number => TEXT_ZOOM_STEPS.find((step) => step > zoom) ?? zoom;

export function ZoomTools({ note: { id, textZoom } }: { note: OpenNote }): ReactElement {
  const act = useAction();
  const percent = formatPercent(textZoom / 100);
  const step = (next: (zoom: number) => number): object => ({
    disabled: next(textZoom) === textZoom,
    onPress: () => act(changeTextZoom(id, next)),
  });

  return (
    <>
      <Text variant="label" style={styles.name}>
        {t("editor.zoom")}
      </Text>
      <Tool icon={MagnifyingGlassMinusIcon} label={t("editor.zoomOut")} {...step(smaller)} />
      <Tool
        label={t("editor.zoomReset", { percent })}
        onPress={() => act(changeTextZoom(id, () => 100))}
        style={styles.readout}
      >
        <Text variant="label" style={styles.percent}>
          {percent}
        </Text>
      </Tool>
      <Tool icon={MagnifyingGlassPlusIcon} label={t("editor.zoomIn")} {...step(larger)} />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, color: BAR.muted, textAlign: "right", marginRight: SPACE.sm },
  readout: { minWidth: 56 },
  percent: { color: BAR.text },
});
