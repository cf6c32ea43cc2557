import { router } from "expo-router";

/** Opens History on the copy that lost a note's conflict. */
export function openConflict({ id, conflictVersionId }: { id: string; conflictVersionId: string | null }): void {
  router.push({ pathname: "/history/[id]", params: { id, conflict: conflictVersionId } });
}
