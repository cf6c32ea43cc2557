import type { Draft } from "./entry";
import { declarationOf, type Fields } from "./registry";

/** Independent copies of records, in the same order. References among them lead to the copies; others stay. */
export function copyRecords(originals: readonly Draft[], newId: () => string): Draft[] {
  const ids = new Map<unknown, string>(originals.map(({ id }) => [id, newId()]));

  return originals.map(({ type, value }) => {
    const { parent, refs = [], copied } = declarationOf(type);
    const copy = { ...value } as Fields;
    for (const field of ["id", ...(parent ? [parent] : []), ...refs]) copy[field] = ids.get(copy[field]) ?? copy[field];
    Object.assign(copy, copied?.(copy));
    return { type, id: copy.id, value: copy } as Draft;
  });
}
