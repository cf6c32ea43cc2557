import { useState, type ReactElement } from "react";
import { Linking } from "react-native";
import { MicrophoneIcon, PauseIcon, StopIcon, TrashIcon } from "react-native-heroicons/outline";

import { formatLength } from "@/domain/voice/clips";
import { t } from "@/libs/i18n";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { Sheet } from "../ui/Sheet";
import { RecordingMeter } from "./RecordingMeter";
import { useVoiceMemo } from "./useVoiceMemo";

/** Records a voice memo into a note. However the sheet goes away, what was recorded is saved. */
export function VoiceRecorder({ noteId, onClose }: { noteId: string; onClose: () => void }): ReactElement {
  const { memo, state, start, starting, error } = useVoiceMemo(noteId, onClose);
  const [discarding, setDiscarding] = useState(false);
  const stage = state?.stage;
  const paused = stage === "paused";
  const settings = { label: t("common.openSystemSettings"), onPress: () => Linking.openSettings() };

  const footer = memo ? (
    <Button
      icon={stage === "unsaved" ? undefined : StopIcon}
      label={t(stage === "unsaved" ? "common.tryAgain" : "media.voice.stop")}
      busy={stage === "saving"}
      onPress={memo.save}
    />
  ) : (
    <Button icon={MicrophoneIcon} label={t("media.voice.record")} busy={starting} onPress={start} />
  );

  return (
    <Sheet title={t("media.voice.title")} footer={footer} onClose={onClose}>
      <RecordingMeter state={state} />
      {error && <Banner warning message={error} action={error === t("media.voice.denied") ? settings : undefined} />}
      <ButtonRow>
        <Button
          kind="quiet"
          icon={TrashIcon}
          label={t("media.voice.discard")}
          disabled={!memo || stage === "saving"}
          onPress={() => {
            memo?.setPaused(true);
            setDiscarding(true);
          }}
        />
        <Button
          kind="quiet"
          icon={paused ? MicrophoneIcon : PauseIcon}
          label={t(paused ? "media.voice.resume" : "media.voice.pause")}
          disabled={!paused && stage !== "recording"}
          onPress={() => memo?.setPaused(!paused)}
        />
      </ButtonRow>

      {discarding && memo && (
        <ConfirmDialog
          title={t("media.voice.discardTitle")}
          message={t("media.voice.discardMessage", { length: formatLength(state?.seconds || 1) })}
          confirmLabel={t("media.voice.discard")}
          onConfirm={memo.discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Sheet>
  );
}
