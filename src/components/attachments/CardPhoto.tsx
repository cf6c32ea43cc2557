import type { ReactElement } from "react";

import { isPicture } from "@/domain/attachments/kinds";
import type { NoteFace } from "@/domain/notes/face";

import { Thumbnail } from "./Thumbnail";
import { useCardAttachment } from "./useCardAttachment";

/** A card's first picture. It fills its parent. */
export function CardPhoto({ face }: { face: NoteFace }): ReactElement {
  return <Thumbnail photo={useCardAttachment(face.attachments.find(isPicture)?.id)} />;
}
