import type { ReactElement } from "react";
import { ArrowsRightLeftIcon, PencilIcon, TrashIcon } from "react-native-heroicons/outline";

import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { deleteConnector, labelConnector, reverseConnector } from "@/store/canvas/connectors";
import { selectContent } from "@/store/canvas/content";
import { menuSet } from "@/store/canvas/slice";

import { MenuSheet } from "../../ui/MenuSheet";
import { NameDialog } from "../../ui/NameDialog";
import { nameOf } from "../noteLabel";

export function ConnectorMenu({
  id,
  labelling,
  onClose,
}: {
  id: string;
  labelling: boolean;
  onClose: () => void;
}): ReactElement | null {
  const arrow = useAppSelector(selectContent).arrows.find((candidate) => candidate.id === id);
  const dispatch = useAppDispatch();
  const act = useAction();
  if (!arrow) return null;
  const edit = t(arrow.label ? "canvas.connector.editLabel" : "canvas.connector.addLabel");

  return labelling ? (
    <NameDialog
      title={edit}
      label={t("canvas.connector.label")}
      initial={arrow.label}
      submitLabel={t("common.save")}
      onSubmit={(typed) => dispatch(labelConnector(id, typed))}
      onClose={onClose}
    />
  ) : (
    <MenuSheet
      title={t("canvas.connector.title", { from: nameOf(arrow.from), to: nameOf(arrow.to) })}
      items={[
        { label: edit, icon: PencilIcon, onPress: () => dispatch(menuSet({ kind: "connectorLabel", id })) },
        { label: t("canvas.connector.reverse"), icon: ArrowsRightLeftIcon, onPress: () => act(reverseConnector(id)) },
        { label: t("common.delete"), icon: TrashIcon, danger: true, onPress: () => act(deleteConnector(id)) },
      ]}
      onClose={onClose}
    />
  );
}
