// A PDF here is "%PDF " followed by the page that it was made from.
import { phoneFile } from "./expo-file-system";

export const printToFileAsync = async ({ html }) => ({ uri: phoneFile("printed.pdf", `%PDF ${html}`), numberOfPages: 1 });
