import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

extend([a11y]);

/** A little over the 4.5 that is asked for, as the ratio is worked out from rounded figures. */
const CONTRAST = 4.6;
const STEP = 0.02;

/** `color` if it can be read on `ground`, and otherwise the nearest shade of it that can. */
export function readableColor(color: string, ground: string): string {
  const source = colord(color);
  const direction = colord(ground).contrast("#000") > colord(ground).contrast("#fff") ? -1 : 1;
  let shade = source;
  for (let amount = STEP; shade.contrast(ground) < CONTRAST && amount < 1 + STEP; amount += STEP) {
    shade = colord(source.lighten(direction * amount).toHex());
  }
  return shade.alpha(1).toHex();
}

export const darkestOf = (colors: string[]): string =>
  colors.reduce((darkest, color) => (colord(color).contrast() > colord(darkest).contrast() ? color : darkest));
