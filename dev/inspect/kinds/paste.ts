import { readFile } from "node:fs/promises";

import type { BodyNode } from "@/domain/body/document";
import { bodyFromHtml } from "@/domain/body/fromHtml";
import { decodeHtml } from "@/domain/links/decodeHtml";

export const inspect = async (file: string): Promise<BodyNode> => bodyFromHtml(decodeHtml(await readFile(file)));
