import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PaperClipIcon } from "react-native-heroicons/outline";

import { SPACE } from "@/constants/theme";
import { isPicture, isVoice } from "@/domain/attachments/kinds";
import type { Attachment } from "@/domain/records";
import { useAction } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { openAttachment } from "@/store/attachments/actions";

import { Touchable } from "../ui/Touchable";
import { VoicePlayer } from "../voice/VoicePlayer";
import { AttachmentMenu } from "./AttachmentMenu";
import { AttachmentPanel, panelStyles } from "./AttachmentPanel";
import { describeFile } from "./describeFile";
import { FileLabel } from "./FileLabel";
import { PhotoGrid } from "./PhotoGrid";

function DocumentButton({ attachment }: { attachment: Attachment }): ReactElement {
  const act = useAction();
  const { name } = attachment;
  return (
    <Touchable
      aria-label={t("media.openNamed", { name })}
      onPress={() => act(openAttachment(attachment))}
      style={panelStyles.main}
    >
      <FileLabel icon={PaperClipIcon} name={name} detail={describeFile(attachment)} />
    </Touchable>
  );
}

interface Props {
  attachments: readonly Attachment[];
  /** Without it they can be seen, played and opened, but not renamed or removed. */
  editable?: boolean;
  children?: ReactNode;
}

/** Attachments as they lie on a note. */
export function AttachmentList({ attachments, editable = false, children }: Props): ReactElement {
  const [menuFor, setMenuFor] = useState<Attachment>();
  const photos = attachments.filter(isPicture);
  const clips = attachments.filter(isVoice);
  // A single clip with the default name needs no caption.
  const captioned = clips.some(({ name }) => name !== t("media.voice.name", { number: 1 })) ? clips : [];

  return (
    <View style={styles.list}>
      {photos.length > 0 && <PhotoGrid photos={photos} editable={editable} onOptions={setMenuFor} />}
      {attachments
        .filter((attachment) => !isPicture(attachment))
        .map((attachment) => (
          <AttachmentPanel
            key={attachment.id}
            attachment={attachment}
            caption={captioned.includes(attachment) ? attachment.name : undefined}
            onOptions={() => setMenuFor(attachment)}
          >
            {isVoice(attachment) ? <VoicePlayer clip={attachment} /> : <DocumentButton attachment={attachment} />}
          </AttachmentPanel>
        ))}
      {children}
      {menuFor && <AttachmentMenu attachment={menuFor} editable={editable} onClose={() => setMenuFor(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
});
