import type { ReactElement } from "react";
import { View } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { useAppSelector } from "@/hooks/store";
import { useNoteParts } from "@/hooks/useNoteParts";
import { t } from "@/libs/i18n";
import { selectAttaching } from "@/store/attachments/slice";

import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { AttachmentList } from "./AttachmentList";
import { panelStyles } from "./AttachmentPanel";

/** The photos, voice memos and documents of the note that is being edited. */
export function NoteAttachments({ noteId }: { noteId: string }): ReactElement | null {
  const attachments = useNoteParts("attachments", noteId) ?? [];
  const name = useAppSelector((state) => selectAttaching(state, noteId));

  if (attachments.length === 0 && name === undefined) return null;
  return (
    <AttachmentList attachments={attachments} editable>
      {name !== undefined && (
        <View aria-live="polite" style={[panelStyles.panel, panelStyles.line]}>
          <Spinner aria-hidden color={ON_NOTE.ink} style={panelStyles.lead} />
          <Text variant="small" tone="ink" numberOfLines={1} style={panelStyles.main}>
            {t("media.adding", { name })}
          </Text>
        </View>
      )}
    </AttachmentList>
  );
}
