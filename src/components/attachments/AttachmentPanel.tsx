import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EllipsisVerticalIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import type { Attachment } from "@/domain/records";
import { useFileSync } from "@/hooks/useFileSync";
import { t } from "@/libs/i18n";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

interface Props {
  attachment: Attachment;
  /** Shown above the row. */
  caption?: string;
  onOptions: () => void;
  children: ReactNode;
}

/** The pale strip that a voice memo or a document lies on. */
export function AttachmentPanel({ attachment, caption, onOptions, children }: Props): ReactElement {
  const { name, fileKey, bytes } = attachment;
  const remark = useFileSync(fileKey, bytes);
  return (
    <View style={panelStyles.panel}>
      {caption !== undefined && (
        <Text aria-hidden variant="label" tone="ink" numberOfLines={1} style={panelStyles.caption}>
          {caption}
        </Text>
      )}
      <View style={panelStyles.line}>
        {children}
        <IconButton
          icon={EllipsisVerticalIcon}
          label={t("media.optionsFor", { name })}
          color={ON_NOTE.ink}
          onPress={onOptions}
        />
      </View>
      {remark !== undefined && (
        <Text variant="detail" tone="mutedInk" style={panelStyles.remark}>
          {remark}
        </Text>
      )}
    </View>
  );
}

export const panelStyles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, backgroundColor: ON_NOTE.panel },
  line: { minHeight: 48, flexDirection: "row", alignItems: "center" },
  lead: { width: SIZE.target, alignItems: "center" },
  main: { flex: 1 },
  caption: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm, marginBottom: -SPACE.sm },
  remark: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
