import { useLayoutEffect } from "react";

import type { PageMessage } from "@/editor/messages";
import type { PageLink } from "@/editor/PageLink";
import { useStableCallback } from "@/hooks/useStableCallback";

export function usePageMessages(page: PageLink, listener: (message: PageMessage) => unknown): void {
  const hear = useStableCallback(listener);
  useLayoutEffect(() => page.listen(hear), [page, hear]);
}
