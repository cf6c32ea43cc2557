// npm runs this when it packs the project or installs it from git, and the package then needs its web build.
// It also runs after a plain install in a checkout, which does not.
import path from "node:path";

import { ROOT, run } from "./lib/shell.mjs";

const inCheckout = path.relative(ROOT, process.env.INIT_CWD ?? ROOT) === "";
if (!inCheckout || process.env.npm_command === "pack") await run("npm", ["run", "-s", "build:web"]);
