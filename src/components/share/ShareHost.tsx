import { lazy, Suspense, type ReactElement } from "react";

import { useAppSelector } from "@/hooks/store";
import { selectInbox } from "@/store/share/inbox";

import { DropZone } from "./DropZone";

const ShareSheet = lazy(() => import("./ShareSheet"));

/** Takes drops and pastes, and shows the Share Sheet for each item that waits. */
export function ShareHost(): ReactElement {
  const [item, ...others] = useAppSelector(selectInbox);
  return (
    <>
      <DropZone />
      <Suspense>{item && <ShareSheet key={item.id} item={item} waiting={others.length} />}</Suspense>
    </>
  );
}
