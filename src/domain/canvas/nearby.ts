import { encloses, grown, overlaps, type Box } from "./geometry";

const neighbourhoods = new WeakMap<readonly Box[], { area: Box; boxes: readonly Box[] }>();

/**
 * Those of `all` that reach into `region`. Questions come from around the view, so the boxes near the last one are
 * remembered, and the whole list is gone through only when it has changed or the view has left them.
 */
export function within<Shape extends Box>(all: readonly Shape[], region: Box): Shape[] {
  let near = neighbourhoods.get(all);
  if (!near || !encloses(near.area, region)) {
    const area = grown(region, 2 * Math.max(region.width, region.height));
    near = { area, boxes: all.filter((box) => overlaps(box, area)) };
    neighbourhoods.set(all, near);
  }
  return near.boxes.filter((box): box is Shape => overlaps(box, region));
}
