import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ChevronLeftIcon } from "react-native-heroicons/outline";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { SIZE, SPACE } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { t } from "@/libs/i18n";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { goBack } from "./goBack";
import { Ground } from "./Ground";
import type { Section } from "./Rail";
import { RailScreen } from "./RailScreen";

interface Props {
  /** Words, or something that takes their place, like a search field. */
  title: string | ReactElement;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** Off for a screen that brings its own list. */
  scroll?: boolean;
  /** In a wide window, the screen keeps the rail beside it, with this section marked. */
  section?: Section;
  maxWidth?: number;
  children: ReactNode;
}

/** A screen with Back and a title, as one column that stays clear of the system's bars and the keyboard. */
export function Screen({ title, action, scroll = true, section, maxWidth = SIZE.column, children }: Props): ReactElement {
  const isWide = useIsWide();
  const body = (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );

  if (isWide && section) {
    return (
      <RailScreen section={section} action={action}>
        {body}
      </RailScreen>
    );
  }

  const sideStyle = [styles.side, { flexBasis: action ? 72 : SIZE.target }];
  const back = <IconButton icon={ChevronLeftIcon} label={t("common.back")} onPress={goBack} />;
  return (
    <Ground>
      <SafeAreaView style={[styles.column, { maxWidth }]}>
        {typeof title === "string" ? (
          <View style={styles.header}>
            <View style={sideStyle}>{back}</View>
            <Text role="heading" variant="strong" style={styles.title}>
              {title}
            </Text>
            <View style={[sideStyle, styles.end]}>{action}</View>
          </View>
        ) : (
          <View style={styles.header}>
            {back}
            {title}
          </View>
        )}
        {body}
      </SafeAreaView>
    </Ground>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", alignSelf: "center" },
  header: { minHeight: 60, padding: SPACE.sm, flexDirection: "row", alignItems: "center" },
  side: { flexGrow: 1, alignItems: "flex-start" },
  end: { alignItems: "flex-end" },
  title: { flexShrink: 1, textAlign: "center" },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.lg },
});
