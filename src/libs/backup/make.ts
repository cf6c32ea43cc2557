import { lightFormat } from "date-fns/lightFormat";

import { NotABackup } from "@/domain/backup/faults";
import { Refusal } from "@/domain/refusal";

import type { Holdings } from "../database/holdings";
import type { LocalFile } from "../files/file";
import { removeTemporaryFile, writeTemporaryFile } from "../files/temporary";
import { t } from "../i18n";
import { zipOf } from "../zip";
import type { Report } from "../async/progress";
import { readBackup } from "./read";
import { newSalt, sealOf } from "./seal";
import { writeBackup, type Gaps, type Source } from "./write";

export interface MadeBackup {
  file: LocalFile;
  holdings: Holdings;
  gaps: Gaps;
}

/** Writes a backup to a temporary file, and reads all of it back as a restore would. */
export async function makeBackup(source: Source, passphrase: string | null, report: Report): Promise<MadeBackup> {
  const seal = passphrase === null ? undefined : await sealOf(passphrase, newSalt());
  report({ step: "preparing" });
  const gaps: Gaps = { missing: [], tooLarge: [] };
  const file = await writeTemporaryFile(
    `${t("backup.fileName", { date: lightFormat(source.now(), "yyyy-MM-dd") })}.zip`,
    "application/zip",
    zipOf(async (add) => Object.assign(gaps, await writeBackup(add, source, report, seal)))
  );
  try {
    const { holdings, locked } = await readBackup(file, report);
    if (seal) await locked?.unlock(seal, report);
    report({ step: "finishing" });
    return { file, holdings, gaps };
  } catch (error) {
    await removeTemporaryFile(file);
    throw error instanceof NotABackup ? new Refusal("backup.readBackFailed", {}, { cause: error }) : error;
  }
}
