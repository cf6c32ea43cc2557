import { createWorker, OEM, PSM, type Page, type Worker } from "tesseract.js";

import { blobOf } from "../files/blobFile";
import type { TextReader } from "./types";

/** scripts/generate/textRecognition.mjs puts the engine and its model here, so that nothing comes from another site. */
const FOLDER = "/generated/ocr";
/** Foliage and brickwork read as scraps of words, each with a low confidence. */
const LEAST_CONFIDENCE = 40;

const confidentText = ({ blocks }: Page): string =>
  (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(({ words }) => words.some(({ text, confidence }) => confidence >= LEAST_CONFIDENCE && /[\p{L}\d]{2}/u.test(text)))
    .map(({ text }) => text.trim())
    .join("\n");

export async function openTextReader(): Promise<TextReader> {
  // A model that fails to load is told only to the error handler.
  const worker = await new Promise<Worker>((resolve, errorHandler) => {
    const paths = { workerPath: `${FOLDER}/worker.min.js`, corePath: FOLDER, langPath: FOLDER };
    createWorker("eng", OEM.LSTM_ONLY, { ...paths, workerBlobURL: false, cacheMethod: "none", errorHandler }).then(
      resolve,
      errorHandler
    );
  });
  // Sauvola's threshold copes with the uneven light of a photo.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, thresholding_method: "2" });
  return {
    read: async (photo) =>
      confidentText((await worker.recognize(await blobOf(photo), { rotateAuto: true }, { blocks: true })).data),
    close: () => worker.terminate(),
  };
}
