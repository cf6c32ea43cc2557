import { useEffect, useState, type ReactElement } from "react";

import { useAction, useAppDispatch } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { discardShare } from "@/store/share/actions";
import { chooseImport } from "@/store/transfer/actions";
import { previewImport, runImport, undoImport, type Outcome, type Preview, type Tally } from "@/store/transfer/importing";
import { importClosed, type ImportRequest } from "@/store/transfer/slice";

import { goToCanvas } from "../navigation/goBack";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/Sheet";
import { useProgress } from "../feedback/useProgress";
import { ImportSamples } from "./ImportSamples";
import { ImportTally } from "./ImportTally";
import { SkippedList } from "./SkippedList";

const countOf = ({ plan }: Tally): number => plan.boards.flatMap(({ notes }) => notes).length;

function Summary({ outcome, onClose }: { outcome: Outcome; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const undo = useSubmit(() => dispatch(undoImport(outcome)).then(onClose));

  function showBoard(): void {
    onClose();
    goToCanvas();
  }

  return (
    <Sheet title={t("transfer.import.done", { count: countOf(outcome) })} onClose={onClose}>
      <ImportTally tally={outcome} />
      <SkippedList messages={outcome.skipped} />
      <ErrorText message={undo.error} />
      <Button label={t("common.done")} disabled={undo.busy} onPress={showBoard} />
      {outcome.undoStepId !== undefined && (
        <Button kind="quiet" label={t("transfer.import.undo")} busy={undo.busy} onPress={() => undo.submit()} />
      )}
    </Sheet>
  );
}

/** Reads the files, shows what they hold, imports that once the user agrees, and says what came of it. */
export function ImportFlow({ request }: { request: ImportRequest }): ReactElement | null {
  const dispatch = useAppDispatch();
  const act = useAction();
  const [preview, setPreview] = useState<Preview>();
  const [outcome, setOutcome] = useState<Outcome>();
  const { run, dialog } = useProgress(t(preview ? "transfer.import.importing" : "transfer.import.reading"));
  const close = (): void => void dispatch(importClosed());

  const reading = useSubmit(async () => {
    const found = await run((report) => dispatch(previewImport(request.files, report)));
    if (found) setPreview(found);
    else close();
  });
  const importing = useSubmit(async (agreed: Preview) => {
    const done = await run((report) => dispatch(runImport(agreed, report)));
    setOutcome(done);
    if (done && request.shareId) await act(discardShare(request.shareId));
  });
  const read = useStableCallback(reading.submit);
  useEffect(() => void read(), [read]);

  const chooseAgain = { label: t("transfer.import.chooseAgain"), onPress: () => act(chooseImport()) };
  if (reading.error) {
    const actions = [{ label: t("common.close"), kind: "quiet", onPress: close } as const, chooseAgain];
    return <Dialog title={t("transfer.import.failed")} message={reading.error} actions={actions} onDismiss={close} />;
  }
  if (outcome) return <Summary outcome={outcome} onClose={close} />;
  if (!preview || importing.busy) return dialog;

  const addsAnything = preview.plan.boards.length + preview.files > 0;

  const footer = (
    <>
      <ErrorText message={importing.error} />
      {addsAnything ? (
        <Button label={t("transfer.import.confirm", { count: countOf(preview) })} onPress={() => importing.submit(preview)} />
      ) : (
        <Button {...chooseAgain} />
      )}
    </>
  );

  return (
    <Sheet title={t(addsAnything ? "transfer.import.title" : "transfer.import.nothing")} footer={footer} onClose={close}>
      <ImportSamples plan={preview.plan} />
      <ImportTally tally={preview} />
      <SkippedList messages={preview.skipped} />
    </Sheet>
  );
}
