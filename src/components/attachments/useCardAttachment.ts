import { useEffect, useState } from "react";

import type { Attachment } from "@/domain/records";
import { useServices } from "@/hooks/store";
import type { Library } from "@/libs/database";

const REMEMBERED = 400;

/** An attachment's picture and waveform never change, so a card that comes back into view needs no new read. */
const known = new Map<string, Attachment>();
let batch: { ids: string[]; read: Promise<Attachment[]> } | undefined;

/** All the cards that mount in one frame share one read. */
async function load(library: Library, id: string): Promise<Attachment | undefined> {
  if (!batch) {
    const ids: string[] = [];
    const read = library.read((reader) => {
      batch = undefined;
      return reader.getMany("attachments", ids);
    });
    batch = { ids, read };
  }
  batch.ids.push(id);
  const attachment = (await batch.read).find((found) => found.id === id);
  if (attachment) known.set(id, attachment);
  const [oldest] = known.keys();
  if (oldest && known.size > REMEMBERED) known.delete(oldest);
  return attachment;
}

export function useCardAttachment(id: string | undefined): Attachment | undefined {
  const { library } = useServices();
  const [loaded, setLoaded] = useState(() => known.get(id ?? ""));
  const current = loaded?.id === id ? loaded : undefined;

  useEffect(() => {
    if (id && !current) load(library, id).then(setLoaded, console.warn);
  }, [library, id, current]);

  return current;
}
