import { xor } from "es-toolkit/array";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

import { isVoice } from "@/domain/attachments/kinds";
import { LIMITS } from "@/domain/limits";
import { formatLength, totalSeconds } from "@/domain/voice/clips";
import { useAppDispatch } from "@/hooks/store";
import { useNoteParts } from "@/hooks/useNoteParts";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { formatPercent } from "@/libs/locale";
import { mergeClips } from "@/store/voice/merge";

import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ClipChoice } from "./ClipChoice";
import { useClipJoiner } from "./useClipJoiner";

const { min } = LIMITS.mergedClips;

/** Joins some of a note's clips into a new one. Closing the sheet cancels a merge that is under way. */
export function MergeClipsSheet({ noteId, onClose }: { noteId: string; onClose: () => void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const clips = useNoteParts("attachments", noteId)?.filter(isVoice);
  const { join, host } = useClipJoiner();
  const [order, setOrder] = useState<string[]>([]);
  const [percent, setPercent] = useState(0);
  const merging = useRef<AbortController>(undefined);
  const chosen = order.flatMap((id) => clips?.find((clip) => clip.id === id) ?? []);
  const seconds = totalSeconds(chosen);

  const { submit, busy, error, clearError } = useSubmit(async () => {
    const { signal } = (merging.current = new AbortController());
    const onProgress = (done: number): void => setPercent(Math.min(99, Math.floor((100 * done) / (seconds || 1))));
    onProgress(0);
    await dispatch(mergeClips(noteId, chosen, join, { signal, onProgress }));
    if (!signal.aborted) onClose();
  });

  useEffect(() => () => merging.current?.abort(), []);

  function toggle(id: string): void {
    clearError();
    setOrder(xor(order, [id]));
  }

  if (!clips) return null;
  const label =
    chosen.length < min
      ? t("media.merge.submit")
      : t("media.merge.submitChosen", { count: chosen.length, length: formatLength(seconds) });
  return (
    <Sheet title={t("media.merge.title")} onClose={onClose}>
      <Text tone="muted">{clips.length < min ? t("media.merge.tooFew", { min }) : t("media.merge.hint")}</Text>
      {clips.length >= min && (
        <>
          <View>
            {clips.map((clip) => (
              <ClipChoice
                key={clip.id}
                clip={clip}
                place={chosen.indexOf(clip) + 1}
                disabled={busy}
                onPress={() => toggle(clip.id)}
              />
            ))}
            {host}
          </View>
          <ErrorText message={error} />
          <Button
            label={busy ? t("media.merge.progress", { percent: formatPercent(percent / 100) }) : label}
            busy={busy}
            onPress={submit}
          />
          {busy && <Button kind="quiet" label={t("common.cancel")} onPress={() => merging.current?.abort()} />}
        </>
      )}
    </Sheet>
  );
}
