import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { isPicture, isVoice } from "@/domain/attachments/kinds";
import type { Attachment } from "@/domain/records";

import { VoicePlayer } from "../voice/VoicePlayer";
import { AttachmentMenu } from "./AttachmentMenu";
import { AttachmentPanel } from "./AttachmentPanel";
import { DocumentButton } from "./DocumentButton";
import { PhotoGrid } from "./PhotoGrid";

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

  return (
    <View style={styles.list}>
      {photos.length > 0 && <PhotoGrid photos={photos} editable={editable} onOptions={setMenuFor} />}
      {attachments
        .filter((attachment) => !isPicture(attachment))
        .map((attachment) => (
          <AttachmentPanel key={attachment.id} attachment={attachment} onOptions={() => setMenuFor(attachment)}>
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
