import { isTrashed, declarationOf, parentIdOf, refIdsOf, type Draft, type RecordKey } from "@/domain/records";
import { copyRecords } from "@/domain/records/copy";

import type { Transaction } from "./transaction";

const idsOf = (keys: readonly RecordKey[]): string[] => keys.map(({ id }) => id);

/**
 * Copies of records and of all that they hold, not yet written, with the copies of `roots` first. History and what
 * is in the Trash stay behind, and a connector comes along only where both its ends do.
 */
export async function copiesOf(tx: Transaction, roots: readonly RecordKey[]): Promise<Draft[]> {
  const originals = (await tx.entries(roots)).filter(({ value }) => value);
  const keys = await tx.dependents(idsOf(originals));
  const held = await tx.entries(keys.filter(({ type }) => !declarationOf(type).archive));

  const trashed = idsOf(held.filter(isTrashed));
  const behind = new Set([...trashed, ...idsOf(await tx.dependents(trashed))]);
  const inside = new Set(idsOf([...originals, ...held]));
  const parts = held.filter(
    ({ type, id, value }) =>
      !behind.has(id) && (inside.has(parentIdOf(type, value) ?? "") || refIdsOf(type, value).every((ref) => inside.has(ref)))
  );
  return copyRecords([...originals, ...parts], tx.newId);
}
