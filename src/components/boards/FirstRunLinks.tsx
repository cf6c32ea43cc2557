import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE, SPACE } from "@/constants/theme";
import { useAction, useAppSelector, useServices } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";
import { chooseImport } from "@/store/transfer/actions";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** The ways in for someone who has notes already. */
export function FirstRunLinks(): ReactElement {
  const { cloud } = useServices();
  const act = useAction();
  const account = useAppSelector(selectAccount);
  const link = (label: string, onPress: () => unknown): ReactElement => (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.links}>
      {account && link(t("common.sections.settings"), () => router.push("/settings"))}
      {cloud && !account && link(t("account.signIn"), () => router.push("/sign-in"))}
      {link(t("backup.restore.link"), () => router.push("/settings/restore"))}
      {link(t("transfer.import.title"), () => act(chooseImport()))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: SIZE.target, paddingHorizontal: SPACE.md, justifyContent: "center" },
});
