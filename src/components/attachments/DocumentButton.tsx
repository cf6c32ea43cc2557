import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PaperClipIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { FONT, SPACE } from "@/constants/theme";
import type { Attachment } from "@/domain/records";
import { useAction } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { openAttachment } from "@/store/attachments/actions";

import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { panelStyles } from "./AttachmentPanel";
import { describeFile } from "./describeFile";

export function DocumentButton({ attachment }: { attachment: Attachment }): ReactElement {
  const act = useAction();
  const { name } = attachment;
  return (
    <Touchable
      aria-label={t("media.openNamed", { name })}
      onPress={() => act(openAttachment(attachment))}
      style={[panelStyles.line, panelStyles.main]}
    >
      <View style={panelStyles.lead}>
        <Icon glyph={PaperClipIcon} color={ON_NOTE.ink} />
      </View>
      <View style={styles.words}>
        <Text tone="ink" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {name}
        </Text>
        <Text variant="detail" tone="mutedInk">
          {describeFile(attachment)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: SPACE.md },
  name: { fontFamily: FONT.semibold },
});
