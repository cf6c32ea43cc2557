// Runs in the service worker, which hears of a share before any page of the app is open.
import { LIMITS } from "@/domain/limits";

/** The `action` of the manifest's share target. */
export const SHARE_PATH = "/share-target";
export const SHARE_CACHE = "corkbell-shares";

/** React Native's types put their own, smaller FormData in the place of the browser's. */
export const formOf = (message: Request | Response): Promise<FormData> => message.formData() as Promise<never>;

/** Keeps a posted share for the app to take, and opens the app. Of a file that is too large it keeps only the name. */
export async function keepShare({ request }: { request: Request }): Promise<Response> {
  const kept = new FormData();
  for (const [field, value] of await formOf(request)) {
    if (typeof value !== "string" && value.size > LIMITS.attachmentBytes) kept.append("tooLarge", value.name);
    else kept.append(field, value);
  }
  await (await caches.open(SHARE_CACHE)).put(`${SHARE_PATH}/${crypto.randomUUID()}`, new Response(kept));
  return Response.redirect("/", 303);
}
