import * as v from "valibot";

import { declareRecord, id, instant, type Declared } from "../declare";

export const linkCards = declareRecord(
  {
    content: { noteId: id, url: v.pipe(v.string(), v.regex(/^https?:\/\//i)), createdAt: instant },
    preview: { title: v.nullable(v.string()), imageKey: v.nullable(id), siteName: v.nullable(v.string()) },
  },
  { parent: "noteId", derived: ["preview"], media: (card) => [card.imageKey] }
);

export type LinkCard = Declared<typeof linkCards>;
