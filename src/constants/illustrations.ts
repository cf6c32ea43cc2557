// Scenes for the foot of a note, 390 wide and 260 high. Every colour is pale, as text runs over all of them.

export interface Illustration {
  sky: string;
  /** Fills with their paths, from the back to the front. */
  layers: [fill: string, path: string][];
}

export const SCENE = { width: 390, height: 260 };

type Spot = [x: number, y: number, size: number];

const at = (draw: (...spot: Spot) => string, ...spots: Spot[]): string => spots.map((spot) => draw(...spot)).join("");
const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;
const ground = (skyline: string): string => `${skyline}V262H0z`;

/** A figure drawn with relative commands and no arcs, moved to a spot and scaled by its size. */
const figure =
  (path: string) =>
  (x: number, y: number, size: number): string =>
    `M${x} ${y}${path.replace(/[\d.]+/g, (length) => (Number(length) * size).toFixed(1))}`;

const pine = figure("m0 -60l11 19h-5l11 17h-6l12 18h-20v8h-6v-8h-20l12 -18h-6l11 -17h-5z");
const cloud = figure("m-30 0c-14 0 -14 -18 0 -18c0 -20 28 -24 34 -8c10 -6 22 0 22 10c14 -2 14 16 2 16z");
const spark = figure("m0 -8q1 7 8 8q-7 1 -8 8q-1 -7 -8 -8q7 -1 8 -8z");
const bird = figure("q-5 -7 -12 -5q7 -5 12 2q5 -7 12 -2q-7 -2 -12 5z");
const ripple = figure("h30q3 1.5 0 3h-30q-3 -1.5 0 -3z");
const cactus = figure(
  "m-6 0v-24h-6q-10 0 -10 -10v-14q4 -8 8 0v12q0 4 8 4v-32q6 -11 12 0v22q8 0 8 -4v-10q4 -8 8 0v12q0 10 -10 10h-6v34z"
);
const house = figure("m-22 0v-46l22 -22l10 10v-10h6v16l6 6v46z");
const panes = figure("m-13 -40h9v11h-9zm17 0h9v11h-9zm-17 18h9v11h-9z");
const stem = figure("m-1.5 0h3v44q4 -18 20 -20q-2 18 -20 26v60h-3v-42q-18 -6 -22 -24q18 2 22 18z");
const petals = (x: number, y: number, r: number): string =>
  [0, 1, 2, 3, 4].map((turn) => disc(x + 1.3 * r * Math.sin(turn * 1.257), y - 1.3 * r * Math.cos(turn * 1.257), r)).join("");

export const ILLUSTRATIONS = {
  lake: {
    sky: "#FCEBD3",
    layers: [
      ["#FBDFC0", disc(296, 84, 52)],
      ["#F9C4A4", disc(296, 84, 32)],
      ["#FFF8EC", at(cloud, [72, 62, 1], [352, 118, 0.7])],
      ["#DDD3EE", ground("M0 176L48 128L92 160L214 104L276 166L330 132L390 178")],
      ["#C3C4F0", ground("M0 206L116 84L190 170L232 138L318 214H390")],
      ["#FDFBFF", "M116 84L147 120L130 114L118 128L104 113L83 119z"],
      ["#C6DDF6", ground("M0 208H390")],
      ["#EEF6FE", at(ripple, [276, 220, 1.3], [288, 232, 0.8], [54, 228, 1], [150, 242, 1.1])],
    ],
  },
  sea: {
    sky: "#E4F5F8",
    layers: [
      ["#FBF0B8", disc(76, 92, 30)],
      ["#FFFFFF", at(cloud, [108, 118, 0.9], [330, 58, 0.8])],
      ["#A9CBE6", at(bird, [176, 72, 1], [204, 56, 0.7])],
      ["#C8EAF1", ground("M0 176q32 -16 65 0t65 0t65 0t65 0t65 0t65 0")],
      ["#FFFFFF", "M278 92q-6 44 -44 78h44zM284 108q24 26 30 62h-30z"],
      ["#F8BBB0", "M228 176h94q-8 26 -28 26h-40q-18 0 -26 -26zM279 76l20 7l-20 7z"],
      ["#B2DFEE", ground("M0 200q32 16 65 0t65 0t65 0t65 0t65 -6t65 6")],
      ["#A3CFF0", ground("M0 236q32 -18 65 0t65 0t65 0t65 0t65 0t65 0")],
    ],
  },
  meadow: {
    sky: "#FBF7D9",
    layers: [
      ["#FFFFFF", at(cloud, [290, 78, 1], [104, 104, 0.7])],
      ["#E6F1C2", ground("M0 178Q90 130 200 176T390 160")],
      ["#D3E9AE", ground("M0 206Q110 236 220 204T390 214")],
      ["#AFD8A2", at(stem, [42, 158, 1], [92, 196, 0.7], [292, 190, 0.8], [346, 144, 1.1], [196, 222, 0.5])],
      ["#F7C0D6", at(petals, [42, 158, 10], [292, 190, 8])],
      ["#FFFFFF", at(petals, [92, 196, 7], [196, 222, 5])],
      ["#DCC8F6", petals(346, 144, 11)],
      ["#F8D68A", at(disc, [42, 158, 7], [92, 196, 5], [292, 190, 6], [346, 144, 8], [196, 222, 4])],
    ],
  },
  forest: {
    sky: "#E8F5EC",
    layers: [
      ["#FDFDF0", disc(196, 118, 44)],
      ["#D4ECDF", ground("M0 170Q80 128 190 166T390 150")],
      ["#D4ECDF", at(pine, [108, 152, 0.7], [136, 156, 0.5], [262, 184, 0.8], [296, 184, 1])],
      ["#BCE1D0", ground("M0 208Q120 178 230 208T390 200")],
      ["#BCE1D0", at(pine, [84, 204, 1.3], [160, 200, 0.7], [318, 222, 1.5])],
      ["#A0D3BE", ground("M0 240Q100 224 200 244T390 238")],
      ["#A0D3BE", at(pine, [32, 244, 2.3], [116, 240, 1.1], [366, 248, 2.6], [262, 256, 1.1])],
    ],
  },
  dunes: {
    sky: "#FDEDE4",
    layers: [
      ["#FCE0D2", disc(112, 132, 66)],
      ["#FAC9B8", disc(112, 132, 42)],
      ["#E8BFB4", at(bird, [232, 82, 0.9], [262, 98, 0.6])],
      ["#F9DFBC", ground("M0 178Q70 136 160 166T290 156T390 150")],
      ["#F6D0A2", ground("M0 192Q90 226 200 196T390 204")],
      ["#B4D6B0", at(cactus, [318, 244, 1.6], [58, 236, 0.8])],
      ["#F0C296", ground("M0 236Q80 214 190 238T390 226")],
    ],
  },
  town: {
    sky: "#E6E4FB",
    layers: [
      ["#FFFBDD", "M318 44a32 32 0 1 0 28 46a27 27 0 0 1 -28 -46z"],
      ["#FFFFFF", at(spark, [48, 70, 1], [132, 40, 0.7], [216, 84, 1.1], [366, 128, 0.6], [96, 112, 0.5])],
      ["#D5D3F7", ground("M0 164h34v-26h38v40h30v-24h32v-22l14 -26l14 26v44h42v-34h44v22h30v-18h40v36h34v-22h38")],
      [
        "#BFC1F3",
        at(house, [26, 262, 1.2], [88, 262, 1.5], [148, 262, 1.1], [232, 262, 1.3], [298, 262, 1.6], [364, 262, 1.2]),
      ],
      ["#BFC1F3", pine(188, 262, 0.8)],
      ["#FDF3BE", at(panes, [26, 262, 1.2], [88, 262, 1.5], [232, 262, 1.3], [298, 262, 1.6])],
    ],
  },
  balloon: {
    sky: "#DCEBFC",
    layers: [
      ["#EDF5FE", at(cloud, [70, 112, 1], [346, 176, 1.2], [190, 250, 2.6])],
      ["#F8BDB4", "M276 36c56 0 62 62 12 108h-24c-50 -46 -44 -108 12 -108z"],
      ["#FFF6E4", "M276 36c32 0 34 62 6 108h-12c-28 -46 -26 -108 6 -108z"],
      ["#F8BDB4", "M276 36c11 0 12 62 2 108h-4c-10 -46 -9 -108 2 -108z"],
      ["#E2C49E", "M265 144h2l3 12h12l3 -12h2l-2 24q-9 5 -18 0z"],
      ["#D2C2F4", "M150 116c24 0 26 26 5 46h-10c-21 -20 -19 -46 5 -46zM146 166h8v6h-8z"],
      ["#FFFFFF", at(cloud, [44, 272, 2.4], [190, 286, 2], [340, 276, 2.3])],
    ],
  },
  winter: {
    sky: "#DFE9F3",
    layers: [
      ["#CBDAEC", ground("M0 190L70 120L128 172L196 132L262 186L330 140L390 184")],
      ["#F0F5FB", ground("M0 196Q110 166 220 200T390 188")],
      ["#AFCFD6", at(pine, [48, 226, 1.7], [104, 214, 1], [360, 224, 1.2])],
      ["#FFFFFF", ground("M0 226Q100 208 200 232T390 222")],
      [
        "#FFFFFF",
        at(
          disc,
          [284, 218, 25],
          [284, 182, 17],
          [30, 60, 3],
          [96, 88, 4],
          [160, 44, 3],
          [214, 100, 3],
          [272, 58, 4],
          [344, 92, 3]
        ),
      ],
      ["#F7B9AE", "M268 192q16 7 32 0v7l-6 2l3 16h-8l-2 -15q-10 1 -19 -3zM284 180l-16 4l16 2z"],
      ["#B7C3E4", "M268 170v-4h6v-14h20v14h6v4z"],
    ],
  },
} satisfies Record<string, Illustration>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const ILLUSTRATION_NAMES = Object.keys(ILLUSTRATIONS) as IllustrationName[];
