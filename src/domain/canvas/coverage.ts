"worklet";

import { panned, seenBy, type Camera } from "./camera";
import { boundsOf, clamp, encloses, grown, type Box, type Size } from "./geometry";

/** The part of the board that is drawn, and the zoom that it is drawn for. */
export interface Coverage {
  region: Box;
  zoom: number;
}

/** In screen points. */
const MARGIN = { drawn: 120, needed: 24 };
const LONGEST_LEAD = 600;
/** In frames. Drawing starts early enough to be done before its edge comes into view. */
const AHEAD = { drawn: 36, needed: 5 };

/** Where the camera will be after `frames` more like the last. */
function foreseen(camera: Camera, before: Camera, frames: number): Camera {
  const share = frames / AHEAD.drawn;
  const longest = LONGEST_LEAD * Math.sqrt(share);
  const lead = (step: number): number => clamp(step * camera.zoom * frames, -longest, longest);
  const zoom = camera.zoom * clamp((camera.zoom / before.zoom) ** frames, 0.6 ** share, 1);
  return { ...panned(camera, { x: lead(camera.x - before.x), y: lead(camera.y - before.y) }), zoom };
}

/** The view with a margin, and with more on the side that it is heading for. */
export function coverageFor(camera: Camera, before: Camera, view: Size): Coverage {
  const coming = foreseen(camera, before, AHEAD.drawn);
  const seen = seenBy(camera, view);
  return { region: grown(boundsOf([seen, seenBy(coming, view)]) ?? seen, MARGIN.drawn / camera.zoom), zoom: coming.zoom };
}

export function stillCovers({ region, zoom }: Coverage, camera: Camera, before: Camera, view: Size): boolean {
  return (
    camera.zoom < 2 * zoom &&
    encloses(region, grown(seenBy(camera, view), MARGIN.needed / camera.zoom)) &&
    encloses(region, seenBy(foreseen(camera, before, AHEAD.needed), view))
  );
}
