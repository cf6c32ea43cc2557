// npm run -s inspect -- <kind> <file>. Each module in kinds/ hands the file to the app's own code.
import { readdirSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { explain } from "@/libs/i18n";

import { InputError } from "./inputError";

const KINDS = readdirSync(path.join(__dirname, "kinds")).map((file) => path.parse(file).name);

function refuse(message: string): void {
  console.log(message);
  process.exitCode = 1;
}

async function main([kind = "", name]: string[]): Promise<void> {
  if (!KINDS.includes(kind) || !name) return refuse(`Usage: npm run -s inspect -- <${KINDS.join("|")}> <file>`);
  const file = path.resolve(process.env.INIT_CWD ?? ".", name);
  if (statSync(file, { throwIfNoEntry: false })?.isDirectory() ?? true) return refuse(`There is no file at ${file}`);

  const { inspect } = createRequire(__filename)(`./kinds/${kind}`) as { inspect(file: string): Promise<unknown> };
  console.log(JSON.stringify(await inspect(file), null, 2));
}

main(process.argv.slice(2)).catch((error: unknown) => refuse(error instanceof InputError ? error.message : explain(error)));
