/** File systems take 255 bytes, and a character takes up to four. */
const LONGEST_STEM = 55;

export const extensionOf = (name: string): string => /\.([a-z\d]{1,10})$/i.exec(name)?.[1]?.toLowerCase() ?? "";

/** A name that every file system takes, that names no path and that cannot disguise its ending. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]/gu, "_").trim();
  const extension = extensionOf(plain);
  const ending = extension && plain.slice(-extension.length - 1);
  const stem = [...plain.slice(0, plain.length - ending.length).replace(/^\.+/, "")].slice(0, LONGEST_STEM).join("");
  return (stem || "file") + ending;
}
