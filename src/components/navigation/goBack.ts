import { router } from "expo-router";

/** Back to the screen before, or to the canvas when this one was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export const goToCanvas = (): void => router.dismissTo("/");
