import { useState, type ReactElement } from "react";
import { PencilIcon, TrashIcon } from "react-native-heroicons/outline";
import { View } from "react-native";

import type { Attachment } from "@/domain/records";
import { useAction, useAppDispatch } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { removeAttachment, renameAttachment, shareAttachment } from "@/store/attachments/actions";
import type { AppThunk } from "@/store/root";

import { NameDialog } from "../ui/NameDialog";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { describeFile } from "./describeFile";
import { HAND_OVER } from "./handOver";

interface Props {
  attachment: Attachment;
  editable: boolean;
  onClose: () => void;
}

export function AttachmentMenu({ attachment, editable, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();
  const [renaming, setRenaming] = useState(false);

  function choose(action: AppThunk): void {
    onClose();
    void act(action);
  }

  if (renaming) {
    return (
      <NameDialog
        title={t("common.rename")}
        label={t("media.name")}
        initial={attachment.name}
        submitLabel={t("common.save")}
        onSubmit={(typed) => dispatch(renameAttachment(attachment.id, typed))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={attachment.name} onClose={onClose}>
      <View>
        <Row {...HAND_OVER} value={describeFile(attachment)} onPress={() => choose(shareAttachment(attachment))} />
        {editable && <Row icon={PencilIcon} label={t("common.rename")} onPress={() => setRenaming(true)} />}
        {editable && (
          <Row danger icon={TrashIcon} label={t("common.remove")} onPress={() => choose(removeAttachment(attachment))} />
        )}
      </View>
    </Sheet>
  );
}
