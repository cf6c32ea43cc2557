import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";

import { SPACE } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/store";
import { usePalette } from "@/hooks/usePalette";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { createBoard } from "@/store/boards/actions";

import { Ground } from "../navigation/Ground";
import { FirstSyncBanner } from "../sync/FirstSyncBanner";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { Text } from "../ui/Text";
import { FirstRunLinks } from "./FirstRunLinks";
import { WelcomeNotes } from "./WelcomeNotes";

/** Keeps the button under the field clear of the keyboard too. */
const ROOM_FOR_BUTTON = 100;
const MIN_WIDTH_FOR_TWO_COLUMNS = 640;

export function FirstRun(): ReactElement {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width > height && width >= MIN_WIDTH_FOR_TWO_COLUMNS;
  const dispatch = useAppDispatch();
  const [name, setName] = useState("");
  const { submit, busy, error, clearError } = useSubmit(() => dispatch(createBoard(name)));

  return (
    <Ground>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="welcomeDots" width={24} height={24} patternUnits="userSpaceOnUse">
            <Circle cx={12} cy={12} r={1} fill={palette.line} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#welcomeDots)" />
      </Svg>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_FOR_BUTTON}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <SafeAreaView style={[styles.content, hasTwoColumns ? styles.twoColumns : styles.oneColumn]}>
          <View style={styles.picture}>
            <WelcomeNotes />
          </View>
          <View style={[styles.form, hasTwoColumns && styles.formColumn]}>
            <FirstSyncBanner />
            <Text role="heading" variant="title">
              {t("boards.firstRun.title")}
            </Text>
            <Text tone="muted">{t("boards.firstRun.message")}</Text>
            <Field
              label={t("boards.name")}
              placeholder={t("boards.firstRun.example")}
              value={name}
              error={error}
              onChange={clearError}
              onChangeText={setName}
              onSubmitEditing={() => void submit()}
              submitBehavior="submit"
            />
            <Button label={t("boards.create")} busy={busy} onPress={submit} />
            <FirstRunLinks />
          </View>
        </SafeAreaView>
      </KeyboardAwareScrollView>
    </Ground>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  content: { flexGrow: 1, width: "100%", padding: SPACE.xl, justifyContent: "center" },
  oneColumn: { maxWidth: 440, gap: SPACE.md },
  twoColumns: { maxWidth: 880, flexDirection: "row", alignItems: "center", gap: SPACE.xl },
  form: { gap: SPACE.md },
  formColumn: { flexBasis: 392, flexShrink: 1 },
  picture: { flexGrow: 1, maxHeight: 520, alignItems: "center", justifyContent: "center" },
});
