import type { Board } from "@/domain/records";

import type { Transaction } from "./transaction";

/** Adds a board at the end of the list. */
export async function addBoard(tx: Transaction, name: string, id = tx.newId()): Promise<Board> {
  const order = Math.max(0, ...(await tx.all("boards")).map((board) => board.order)) + 1;
  const board = { id, name, order, createdAt: tx.now, updatedAt: tx.now, deletedAt: null };
  await tx.save("boards", [board]);
  return board;
}
