#!/usr/bin/env node
import path from "node:path";

import { serve } from "./serve.cjs";

// A browser keeps the notes under the address, port included, so the port never moves by itself.
const port = Number(process.env.PORT ?? 8081);

try {
  const { url } = await serve(path.join(import.meta.dirname, "../dist"), { port, host: process.env.CORKBELL_HOST });
  console.log(`Corkbell is running at ${url}`);
} catch (error) {
  console.error(error.code === "EADDRINUSE" ? `Port ${port} is in use. Free it, or set PORT to another.` : error.message);
  process.exitCode = 1;
}
