import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { handOverFile } from "../files";
import { fileFromUri } from "../files/phoneFile";

/** iOS takes a page's margins from here, in points, and Android from its style sheet. */
const MARGINS = { top: 56, right: 56, bottom: 56, left: 56 };

export async function handOverPdf(html: string, stem: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  await handOverFile(fileFromUri(uri, { name: `${stem}.pdf`, mime: "application/pdf" })).finally(() => new File(uri).delete());
}
