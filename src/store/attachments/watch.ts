import { debounce } from "es-toolkit/function";

import { changesOf } from "@/domain/records";
import { coalesce } from "@/libs/async/coalesce";
import { removeOldTemporaryFiles } from "@/libs/files/temporary";
import { onEnterFront } from "@/libs/foreground";

import { reportFailure } from "../feedback/report";
import type { Watcher } from "../root";
import { recoverRecordings } from "../voice/keep";
import { recoverCameraPhoto } from "./camera";
import { recognisePhotos, type Setbacks } from "./recognise";
import { sweepMedia } from "./sweep";

/** Both wait, so that neither slows a launch or the change that called for them. */
const RECOGNISE_AFTER_MS = 500;
const SWEEP_AFTER_MS = 5000;

/** Reads new photos and removes unused files. What fails is tried again at the next occasion. */
export const watchAttachments: Watcher = (dispatch, _getState, { library, media }) => {
  const setbacks: Setbacks = new Map();
  const recogniseInTurn = coalesce(() => dispatch(recognisePhotos(setbacks)).catch(console.warn));
  const recognise = debounce(recogniseInTurn, RECOGNISE_AFTER_MS);
  const sweep = debounce(() => dispatch(sweepMedia()).then(removeOldTemporaryFiles).catch(console.warn), SWEEP_AFTER_MS);

  dispatch(recoverRecordings()).catch((error: unknown) => dispatch(reportFailure(error)));
  dispatch(recoverCameraPhoto()).catch((error: unknown) => dispatch(reportFailure(error)));
  recognise();
  sweep();
  const stops = [
    recognise.cancel,
    sweep.cancel,
    onEnterFront(recognise),
    media.subscribe(() => recognise()),
    library.subscribe(({ changes }) => {
      if (changesOf("attachments", changes).some(({ after }) => after?.kind === "photo" && after.ocrText === null)) recognise();
      if (changes.some(({ after }) => !after)) sweep();
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
