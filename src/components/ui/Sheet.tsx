import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { createContext, use, useRef, useState, type ContextType, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { XMarkIcon } from "react-native-heroicons/outline";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Divider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { inBrowser } from "../canvas/inBrowser";
import { LayerNotice } from "../feedback/NoticeBar";
import { BUTTON_HEIGHT } from "./Button";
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
const HANDLE_HEIGHT = 20;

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

/** BottomSheet remounts a `footerComponent` whose identity changes, so its content arrives through a context. */
const FooterContent = createContext<ReactNode>(null);

function PinnedFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(FooterContent)}</BottomSheetFooter>;
}

interface Props {
  title: string;
  /** A detail beside the title, like "3 of 5". */
  aside?: string;
  /** The main action and its error, which stay in view while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls if it has to. It is open for as long as it is mounted. */
export function Sheet({ title, aside, footer, onClose, children }: Props): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const topInset = insets.top + SPACE.xl;
  const marginHorizontal = Math.max(0, (width - SIZE.sheet) / 2);
  const [overflows, setOverflows] = useState(false);
  const [footerHeight, setFooterHeight] = useState(SPACE.md + BUTTON_HEIGHT);
  // The keyboard leaves too little height for a pinned footer, which then scrolls with the content.
  const isFooterPinned = !useKeyboardState(({ isVisible }) => isVisible);
  const paddingBottom = insets.bottom + SPACE.lg;

  const footerView = footer ? (
    <View style={{ paddingBottom, backgroundColor: palette.surface }}>
      {overflows && <Divider bold style={styles.divider} />}
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)} style={styles.footer}>
        {footer}
      </View>
    </View>
  ) : null;
  const spacerHeight = paddingBottom + (footerView ? footerHeight : 0);

  return (
    <Layer label={title} onDismiss={onClose}>
      <Scrim onPress={() => sheet.current?.close()} />
      <FooterContent value={isFooterPinned ? footerView : null}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={MOTION}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={footerView ? PinnedFooter : undefined}
          containerStyle={{ marginHorizontal, ...UNSCROLLABLE }}
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={topInset}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_width: number, contentHeight: number) =>
              setOverflows(HANDLE_HEIGHT + contentHeight > height - topInset)
            }
            style={inBrowser({ scrollPaddingBottom: spacerHeight })}
          >
            <View style={styles.content}>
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
            {footerView && !isFooterPinned ? footerView : <View style={{ height: spacerHeight }} />}
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContent>
      <LayerNotice />
    </Layer>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  grip: { height: HANDLE_HEIGHT, paddingTop: 10, alignItems: "center" },
  handle: { width: 40, height: 4, borderRadius: 2 },
  content: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.lg, gap: SPACE.md },
  footer: { paddingTop: SPACE.md, paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  divider: { position: "absolute", width: "100%" },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, marginRight: -10, marginBottom: -SPACE.xs },
  title: { flex: 1 },
});
