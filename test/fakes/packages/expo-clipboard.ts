export const StringFormat = { HTML: "html" };

/** Set `content` to any of `text`, `html` and `image` (a data address). */
export const clipboard = { content: {} };

export const hasImageAsync = async () => Boolean(clipboard.content.image);
export const getImageAsync = async () => ({ data: clipboard.content.image });
export const getStringAsync = async ({ preferredFormat } = {}) =>
  clipboard.content[preferredFormat] ?? clipboard.content.text ?? "";
