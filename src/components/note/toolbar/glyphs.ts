import { outlineGlyph } from "../../ui/icons";

export const BoldIcon = outlineGlyph("M7 4.5h5.75a3.5 3.5 0 0 1 0 7H7h6.75a4 4 0 0 1 0 8H7zM7.8 5v14");
export const ItalicIcon = outlineGlyph("M10.5 4.5h8M5.5 19.5h8M14.5 4.5l-5 15");
export const UnderlineIcon = outlineGlyph("M7 4v7a5 5 0 0 0 10 0V4M5.5 20h13");
export const StrikeIcon = outlineGlyph(
  "M4 12h16M16.5 7c-.7-1.6-2.4-2.5-4.5-2.5-2.7 0-4.6 1.5-4.4 4.3M7.2 16.5c.6 1.9 2.5 3 4.9 3 3 0 5-1.6 4.7-4.3"
);
export const ClearIcon = outlineGlyph("M5 7V4.5h13V7M11.5 4.5L9 19.5M6.5 19.5h5M15.5 14.5l5 5M20.5 14.5l-5 5");
export const NumberedIcon = outlineGlyph(
  "M11 7.25h9.5M11 16.75h9.5M4 5.5l1.75-1.25V10M3.75 15.25c.4-1.9 3.6-1.6 3.2.5-.2 1.2-3.2 2.4-3.2 3.9h3.5"
);
export const ChecklistIcon = outlineGlyph("M3.5 7l2 2L9 5M3.5 16.5l2 2 3.5-4M12.5 7.25h8M12.5 16.75h8");
export const IndentIcon = outlineGlyph("M3.75 5h16.5M11.5 9.7h8.75M11.5 14.3h8.75M3.75 19h16.5M4.25 9l3 3-3 3");
export const OutdentIcon = outlineGlyph("M3.75 5h16.5M11.5 9.7h8.75M11.5 14.3h8.75M3.75 19h16.5M7.25 9l-3 3 3 3");
export const UnlinkIcon = outlineGlyph(
  "M12.5 6.5l1.7-1.7a3.6 3.6 0 0 1 5 5l-1.7 1.7M11.5 17.5l-1.7 1.7a3.6 3.6 0 0 1-5-5l1.7-1.7M8.5 3.5V6M3.5 8.5H6M15.5 20.5V18M20.5 15.5H18"
);
