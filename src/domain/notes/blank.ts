import { parseBody, plainText } from "../body/document";
import type { Note } from "../records";

export const isBlank = ({ title, body }: Note): boolean => (title + plainText(parseBody(body))).trim() === "";
