import { router } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { MagnifyingGlassIcon, XMarkIcon } from "react-native-heroicons/outline";

import { RADIUS, SIZE, SPACE, TYPE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTypedText } from "@/hooks/useTypedText";
import { t } from "@/libs/i18n";

import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface Props extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing"> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, onFocus, ...props }: Props): ReactElement {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function clear(): void {
    props.onChangeText("");
    input.current?.focus();
  }

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: palette.surface },
        focused && { boxShadow: `0 0 0 1.5px ${palette.accent}` },
        style,
      ]}
    >
      <Icon glyph={MagnifyingGlassIcon} size={ICON} color={focused || props.value ? palette.text : palette.muted} />
      <TextInput
        {...props}
        {...useTypedText(props)}
        ref={input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: palette.text }]}
      />
      {props.value !== "" && (
        <Touchable aria-label={t("search.clearField")} onPress={clear} style={styles.clear}>
          <Icon glyph={XMarkIcon} size={ICON} />
        </Touchable>
      )}
    </View>
  );
}

/** Looks like the field, under a rail screen's title, and opens Search. */
export function SearchLink(): ReactElement {
  const palette = usePalette();
  return (
    <Touchable onPress={() => router.push("/search")} style={[styles.box, styles.link, { backgroundColor: palette.surface }]}>
      <Icon glyph={MagnifyingGlassIcon} size={ICON} color={palette.muted} />
      <Text tone="muted" numberOfLines={1}>
        {t("search.field")}
      </Text>
    </Touchable>
  );
}

const ICON = 20;
const BEFORE_TEXT = SPACE.md + ICON + SPACE.sm;

const styles = StyleSheet.create({
  box: { minHeight: SIZE.target, paddingLeft: SPACE.md, borderRadius: RADIUS.card, flexDirection: "row", alignItems: "center" },
  link: { marginHorizontal: SPACE.lg, marginBottom: SPACE.xs, gap: SPACE.sm },
  // The input reaches back under its icon, so that the whole box takes the tap.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    marginLeft: SPACE.sm - BEFORE_TEXT,
    paddingLeft: BEFORE_TEXT,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  clear: { width: SIZE.target, height: SIZE.target, alignItems: "center", justifyContent: "center" },
});
