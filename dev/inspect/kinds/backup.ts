import { noop } from "es-toolkit/function";
import { pick } from "es-toolkit/object";

import { readBackup } from "@/libs/backup/read";

import { nodeFile } from "../../nodeFiles";

/** What a backup holds, after the checks that Restore makes. */
export async function inspect(file: string): Promise<object> {
  const { holdings } = await readBackup(await nodeFile(file), noop);
  return pick(holdings, ["boards", "notes", "media"]);
}
