import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { ChevronLeftIcon, LockClosedIcon } from "react-native-heroicons/outline";
import { SafeAreaView } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";
import { useIsShortLandscape } from "@/hooks/useIsShortLandscape";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { Layer } from "../ui/Layer";
import { Text } from "../ui/Text";
import { Keypad, type KeypadProps } from "./Keypad";

function DigitDots({ digitCount, typedCount }: { digitCount: number; typedCount: number }): ReactElement {
  const { accent } = usePalette();
  return (
    <View accessible role="img" aria-label={t("lock.typed", { count: typedCount })} style={styles.dots}>
      {Array.from({ length: digitCount }, (_, index) => (
        <View key={index} style={[styles.dot, { borderColor: accent }, index < typedCount && { backgroundColor: accent }]} />
      ))}
    </View>
  );
}

interface Props {
  title: string;
  message: string;
  /** Takes the message's place. */
  problem?: string;
  color?: string;
  keypad?: KeypadProps & { digits: number };
  onBack: () => void;
  children?: ReactNode;
}

/** The page that the gate and the passcode's set-up share. It covers everything else. */
export function PasscodePage({ title, message, problem, color = "lilac", keypad, onBack, children }: Props): ReactElement {
  const palette = usePalette();
  const isShortLandscape = useIsShortLandscape();

  useEffect(() => Keyboard.dismiss(), []);

  const heading = (
    <View tabIndex={-1} style={styles.head}>
      {!isShortLandscape && <IconTile icon={LockClosedIcon} color={color} size={64} />}
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.words}>
        {title}
      </Text>
      <Text role={problem ? "alert" : undefined} tone={problem ? "danger" : "muted"} style={styles.words}>
        {problem ?? message}
      </Text>
    </View>
  );
  const dots = keypad && <DigitDots digitCount={keypad.digits} typedCount={keypad.typed.length} />;
  const keys = keypad && <Keypad {...keypad} />;
  const actions = <View style={styles.foot}>{children}</View>;

  return (
    <Layer label={title} onDismiss={onBack}>
      <SafeAreaView style={[styles.page, { backgroundColor: palette.ground }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.columns}>
            <View style={styles.mainColumn}>
              {heading}
              {dots}
              {!isShortLandscape && keys}
              {actions}
            </View>
            {isShortLandscape && keys && <View style={styles.keypadColumn}>{keys}</View>}
          </View>
          <IconButton icon={ChevronLeftIcon} label={t("common.back")} onPress={onBack} style={styles.back} />
        </ScrollView>
      </SafeAreaView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.lg },
  columns: { flexGrow: 1, flexDirection: "row", justifyContent: "center", gap: SPACE.xl },
  mainColumn: { flex: 1, maxWidth: 340, alignItems: "center", justifyContent: "center", gap: SPACE.md },
  keypadColumn: { justifyContent: "center" },
  back: { position: "absolute", top: SPACE.sm, left: SPACE.sm },
  head: { width: "100%", alignItems: "center", gap: SPACE.md, outlineWidth: 0, outlineStyle: "solid" },
  words: { textAlign: "center", maxWidth: "100%" },
  dots: { flexGrow: 1, minHeight: SPACE.xl, maxHeight: 72, flexDirection: "row", alignItems: "center", gap: SPACE.lg },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
  foot: { width: "100%", maxWidth: 276, gap: SPACE.sm },
});
