import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoteGuard } from "@/components/lock/NoteGuard";
import { NoteStage } from "@/components/note/NoteStage";

export default function NoteRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string; new?: string }>();
  return (
    <NoteGuard noteId={params.id}>
      <NoteStage noteId={params.id} isNew={params.new !== undefined} />
    </NoteGuard>
  );
}
