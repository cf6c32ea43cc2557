import type { ReactElement } from "react";

import { type BoardPoint } from "@/domain/canvas/geometry";
import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { createFrame, renameFrame } from "@/store/canvas/frames";

import { NameDialog } from "../../ui/NameDialog";
import type { Pilot } from "../camera/useCamera";

interface Props {
  pilot: Pilot;
  /** The frame to rename. Without one, a new frame is named. */
  id?: string;
  at?: BoardPoint;
  onClose: () => void;
}

export function FrameDialog({ pilot, id, at, onClose }: Props): ReactElement {
  const name = useAppSelector((state) => state.openBoard.frames.find((frame) => frame.id === id)?.name);
  const dispatch = useAppDispatch();

  async function submit(typed: string): Promise<void> {
    if (id) await dispatch(renameFrame(id, typed));
    else pilot.reveal(await dispatch(createFrame(typed, at ?? pilot.aimed())));
  }

  return (
    <NameDialog
      title={t(id ? "canvas.frame.rename" : "canvas.frame.new")}
      label={t("canvas.frame.name")}
      initial={name}
      submitLabel={t(id ? "common.rename" : "canvas.frame.create")}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}
