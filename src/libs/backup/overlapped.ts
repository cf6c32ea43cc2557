import pLimit from "p-limit";

const AT_ONCE = 4;

/** Works on a few files at once, as each spends most of its time waiting. Nothing still runs when a failure is thrown. */
export async function overlapped<Item>(items: readonly Item[], work: (item: Item) => Promise<unknown>): Promise<void> {
  const failures: unknown[] = [];
  await pLimit(AT_ONCE).map(items, async (item) => {
    if (failures.length === 0) await work(item).catch((error: unknown) => failures.push(error));
  });
  if (failures.length > 0) throw failures[0];
}
