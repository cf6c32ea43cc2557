/** Deep enough to show on every note colour. Shapes store the value. */
export const INKS = [
  { name: "ink", color: "#0B1437" },
  { name: "red", color: "#C22F42" },
  { name: "orange", color: "#CF5F0A" },
  { name: "green", color: "#1A7A4C" },
  { name: "blue", color: "#1F58D0" },
  { name: "violet", color: "#7A3DC4" },
  { name: "white", color: "#FFFFFF" },
] as const;

export const PEN_WIDTHS = [
  { name: "fine", width: 2 },
  { name: "medium", width: 4 },
  { name: "thick", width: 8 },
  { name: "broad", width: 16 },
] as const;
