import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useRef, type ContextType, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { XMarkIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { FieldGround } from "./Field";
import { IconButton } from "./IconButton";
import { Layer } from "./Layer";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

// The sheet's own input throws on blur in a browser, where there is no keyboard to follow anyway.
const Input = Platform.OS === "web" ? TextInput : BottomSheetTextInput;
const IN_SHEET = { onSurface: true, Input } as ContextType<typeof FieldGround>;
// A browser scrolls even a hidden overflow to show what has the focus, which would leave the sheet too high.
const UNSCROLLABLE = Platform.select({ web: { overflowX: "clip", overflowY: "clip" } });
const MOTION = { duration: 220 };

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: usePalette().surface }]} />;
}

function Handle(): ReactElement {
  return (
    <View style={styles.grip}>
      <View style={[styles.handle, { backgroundColor: usePalette().muted }]} />
    </View>
  );
}

interface Props {
  title: string;
  /** A detail beside the title, like "3 of 5". */
  aside?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls if it has to. It is open for as long as it is mounted. */
export function Sheet({ title, aside, onClose, children }: Props): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - SIZE.sheet) / 2);

  return (
    <Layer label={title} onDismiss={onClose}>
      <Scrim onPress={() => sheet.current?.close()} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={MOTION}
        backgroundComponent={Background}
        handleComponent={Handle}
        containerStyle={{ marginHorizontal, ...UNSCROLLABLE }}
        enablePanDownToClose
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACE.xl}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {aside !== undefined && (
                <Text variant="detail" tone="muted">
                  {aside}
                </Text>
              )}
              <IconButton icon={XMarkIcon} label={t("common.close")} color={palette.muted} onPress={onClose} />
            </View>
            <FieldGround value={IN_SHEET}>{children}</FieldGround>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Layer>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  grip: { height: SPACE.xl, paddingTop: 10, alignItems: "center" },
  handle: { width: 40, height: 4, borderRadius: 2 },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
  header: { flexDirection: "row", alignItems: "center", marginRight: -10, marginBottom: -SPACE.xs },
  title: { flex: 1 },
});
