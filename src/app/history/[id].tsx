import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { HistoryScreen } from "@/components/history/HistoryScreen";
import { NoteGuard } from "@/components/lock/NoteGuard";

export default function HistoryRoute(): ReactElement {
  const { id, conflict } = useLocalSearchParams<{ id: string; conflict?: string }>();
  return (
    <NoteGuard noteId={id}>
      <HistoryScreen noteId={id} conflictId={conflict} />
    </NoteGuard>
  );
}
