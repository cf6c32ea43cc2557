import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { XMarkIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectCurrentBoard } from "@/store/boards/selectors";

import { IconButton } from "../ui/IconButton";
import { goToCanvas } from "./goBack";
import { Ground } from "./Ground";
import { Pane } from "./Pane";
import { Rail, type Section } from "./Rail";

/** One of the rail's screens. Its content brings its own list, 16 points in from each side. */
export function RailScreen({
  section,
  action,
  children,
}: {
  section: Section;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const hasCanvas = useAppSelector(selectCurrentBoard) !== undefined;
  const actions = (
    <>
      {action}
      {hasCanvas && <IconButton icon={XMarkIcon} label={t("common.back")} onPress={goToCanvas} />}
    </>
  );
  return (
    <Ground style={[styles.screen, { paddingRight: useSafeAreaInsets().right }]}>
      <Rail current={section} />
      <Pane title={t(`common.sections.${section}`)} actions={actions}>
        {children}
      </Pane>
    </Ground>
  );
}

const styles = StyleSheet.create({
  screen: { flexDirection: "row" },
});
