import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ArrowTopRightOnSquareIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { openLink } from "@/libs/links/openLink";

import { Text } from "../../ui/Text";
import { UnlinkIcon } from "./glyphs";
import type { TrayProps } from "./TextTray";
import { BAR, Tool, ToolRow } from "./Tool";

/** Shown while the caret is in a link, as a tap on the link itself has to place the caret. */
export function LinkTray({ url, format }: { url: string } & Pick<TrayProps, "format">): ReactElement {
  const act = useAction();
  return (
    <ToolRow>
      <Text variant="small" numberOfLines={1} style={styles.address}>
        {url}
      </Text>
      <Tool icon={UnlinkIcon} label={t("links.unlink")} onPress={() => format({ name: "unlink" })} />
      <Tool icon={ArrowTopRightOnSquareIcon} label={t("links.open")} onPress={() => act(() => openLink(url))} />
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1, paddingLeft: SPACE.md, color: BAR.muted },
});
