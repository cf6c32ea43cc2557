import { memo, type ReactElement } from "react";
import Svg from "react-native-svg";

import { viewBoxOf } from "@/domain/drawing/picture";
import { useLibraryQuery } from "@/hooks/useLibraryQuery";
import { readThumbnail } from "@/libs/database/drawings";

import { Runs } from "./Runs";

interface Props {
  drawingId: string;
  height: number;
}

export const CardDrawing = memo(function CardDrawing({ drawingId, height }: Props): ReactElement | null {
  const picture = useLibraryQuery(
    `thumbnail/${drawingId}`,
    (reader) => readThumbnail(reader, drawingId),
    ({ changes }) => changes.some(({ id }) => id === drawingId)
  );
  if (!picture) return null;
  return (
    <Svg aria-hidden width="100%" height={height} viewBox={viewBoxOf(picture.box)}>
      <Runs runs={picture.runs} />
    </Svg>
  );
});
