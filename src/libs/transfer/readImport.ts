import { chunk } from "es-toolkit/array";
import { delay } from "es-toolkit/promise";

import { LIMITS } from "@/domain/limits";
import type * as Markup from "@/domain/markup";
import { Refusal } from "@/domain/refusal";
import type { ImportedBoard } from "@/domain/transfer/imported";
import { kindOf, nameOf, type Source } from "@/domain/transfer/sources";

import { begin, type Report } from "../async/progress";
import type { LocalFile } from "../files/file";
import { t } from "../i18n";
import { Gathering, whySkipped } from "./Gathering";
import { refuseIfTooMany, listSources, withoutTakeoutExtras } from "./sources";

const READ_TOGETHER = 100;
const NAMED = 5;

export interface Found {
  boards: ImportedBoard[];
  /** What was left out, and why, in words. */
  skipped: string[];
}

/** Finds the notes in some files. Pictures and recordings are only located, and nothing is stored. */
export async function readImport(files: readonly LocalFile[], markup: typeof Markup, report: Report): Promise<Found> {
  report({ step: "preparing" });
  const unopened: string[] = [];
  const opened: Source[][] = [];
  for (const file of files) {
    try {
      opened.push(await listSources(file));
    } catch (error) {
      if (files.length === 1) throw error;
      unopened.push(whySkipped(file.name, error));
    }
  }
  const sources = withoutTakeoutExtras(opened.flat());
  const texts = sources.filter(({ path }) => (kindOf(path) ?? "zip") !== "zip");
  refuseIfTooMany(texts);

  const gathering = new Gathering(sources, markup);
  const advance = begin(report, "notes", texts.length);
  for (const batch of chunk(texts, READ_TOGETHER)) {
    // A phone reads files without ever waiting, so Cancel needs this pause to be heard.
    await delay(0);
    const reads = new Map(batch.map((source) => [source, source.bytes(LIMITS.zipRecordsEntryBytes)]));
    await Promise.allSettled(reads.values());
    for (const [source, read] of reads) {
      await read.then((bytes) => gathering.add(source, bytes)).catch((error: unknown) => gathering.fail(source, error));
    }
    advance(batch.length);
  }

  const boards = gathering.boards();
  const unused = [...gathering.unused].map(({ path }) => nameOf(path));
  if (unused.length === sources.length && unopened.length === 0) {
    throw new Refusal(
      files.some(({ name }) => /\.(tgz|tar|tar\.gz|7z|rar)$/i.test(name)) ? "transfer.notZip" : "transfer.unknownKind"
    );
  }
  if (boards.flatMap(({ notes }) => notes).length > LIMITS.importedNotes)
    throw new Refusal("transfer.tooMany", { max: LIMITS.importedNotes });
  const names = [...unused.slice(0, NAMED), ...(unused.length > NAMED ? ["…"] : [])].join(", ");
  const others = unused.length > 0 ? [t("transfer.skipped.others", { count: unused.length, names })] : [];
  return { boards, skipped: [...new Set([...unopened, ...gathering.skipped, ...others])] };
}
