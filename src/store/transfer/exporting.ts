import { arrowsOf } from "@/domain/canvas/content";
import type { NoteFace } from "@/domain/notes/face";
import type { Board } from "@/domain/records";
import { Refusal } from "@/domain/refusal";
import { textOf } from "@/domain/transfer/exported";
import { markupOf, type SvgElement } from "@/domain/transfer/picture/svg";
import { canvasOf } from "@/domain/transfer/writeCanvas";
import type { Report } from "@/libs/async/progress";
import { handOverFile, type LocalFile } from "@/libs/files";
import { t } from "@/libs/i18n";
import { handOverPdf } from "@/libs/print/pdf";
import { readExport, textFile, type Export } from "@/libs/transfer/readExport";
import { markdownFileOf, markdownFolder, printedPage, stemFor, withItsFiles } from "@/libs/transfer/writeExport";

import { getDrafts } from "../editor/drafts";
import { noticeShown } from "../feedback/slice";
import { passLockGateFor } from "../lock/gate";
import type { AppThunk } from "../root";
import { selectTagsById } from "../tags/selectors";
import { drawBoard } from "./picture";

export type BoardFormat = "canvas" | "folder" | "picture";
export type NoteFormat = "text" | "markdown" | "pdf";

interface BoardOptions {
  format: BoardFormat;
  withLocked: boolean;
  pngOf(svg: SvgElement): Promise<LocalFile>;
  report: Report;
}

/** Gives nothing if the locked notes are wanted and the user turns back at the Lock Gate. */
const gather =
  (faces: readonly NoteFace[], withLocked: boolean, report: Report): AppThunk<Promise<Export | undefined>> =>
  async (dispatch, getState, { library, media }) => {
    const opened = withLocked ? faces.filter(({ locked }) => locked).map(({ id }) => id) : [];
    if (!(await dispatch(passLockGateFor(opened)))) return undefined;
    return readExport(faces, { library, media, tags: selectTagsById(getState()), opened: new Set(opened) }, report);
  };

const finish =
  (handOver: () => Promise<void>, report: Report, absent = 0): AppThunk<Promise<true>> =>
  async (dispatch) => {
    report({ step: "finishing" });
    await handOver();
    if (absent > 0) dispatch(noticeShown({ text: t("transfer.export.absent", { count: absent }) }));
    return true;
  };

/** Says whether a file was handed over. */
export const exportBoard =
  (
    { id, name: stem }: Pick<Board, "id" | "name">,
    { format, withLocked, pngOf, report }: BoardOptions
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { library }) => {
    const { faces, frames, connectors } = await library.read(async (reader) => ({
      faces: await reader.boardFaces(id),
      frames: await reader.children("frames", [id]),
      connectors: await reader.children("connectors", [id]),
    }));
    if (faces.length + frames.length === 0) throw new Refusal("transfer.export.empty");

    if (format === "picture") {
      report({ step: "preparing" });
      const { svg, pixels } = await dispatch(drawBoard({ faces, frames, arrows: arrowsOf(connectors, faces, frames) }));
      const picture = pixels
        ? { ...(await pngOf(svg)), name: `${stem}.png` }
        : textFile(markupOf(svg), `${stem}.svg`, "image/svg+xml");
      return dispatch(finish(() => handOverFile(picture), report));
    }

    const made = await dispatch(gather(faces, withLocked, report));
    if (!made) return false;
    const file = await (format === "folder"
      ? markdownFolder(stem, made, report)
      : withItsFiles(
          { stem, ending: "canvas", mime: "application/octet-stream", text: canvasOf(made.notes, frames, connectors) },
          made,
          report
        ));
    return dispatch(finish(() => handOverFile(file), report, made.absent));
  };

export const exportNote =
  (id: string, format: NoteFormat, report: Report): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, services) => {
    const made = await dispatch(gather(await services.library.read((reader) => reader.faces([id])), true, report));
    if (!made) return false;
    const [stored] = made.notes;
    if (!stored) throw new Refusal("common.noteGone");
    const note = { ...stored, note: { ...stored.note, ...getDrafts(services).getUnsavedText(id) } };
    const stem = stemFor(note);

    if (format === "text")
      return dispatch(finish(() => handOverFile(textFile(textOf(note), `${stem}.txt`, "text/plain")), report));
    if (format === "pdf") {
      const page = await printedPage(note, made);
      return dispatch(finish(() => handOverPdf(page, stem), report, made.absent));
    }
    const file = await withItsFiles({ stem, ending: "md", mime: "text/markdown", text: markdownFileOf(note) }, made, report);
    return dispatch(finish(() => handOverFile(file), report, made.absent));
  };
