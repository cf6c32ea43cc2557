import { lazy, Suspense, type ReactElement } from "react";

import { useAppSelector } from "@/hooks/store";
import { selectInbox } from "@/store/share/inbox";
import { selectImportRequest } from "@/store/transfer/slice";

import { ImportFlow } from "../transfer";
import { DropZone } from "./DropZone";

const ShareSheet = lazy(() => import("./ShareSheet"));

/** Takes drops and pastes, and shows the Share Sheet for each item that waits, or the import that is under way. */
export function ShareHost(): ReactElement {
  const [item, ...others] = useAppSelector(selectInbox);
  const request = useAppSelector(selectImportRequest);
  return (
    <>
      <DropZone />
      <Suspense>
        {request ? (
          <ImportFlow key={request.id} request={request} />
        ) : (
          item && <ShareSheet key={item.id} item={item} waiting={others.length} />
        )}
      </Suspense>
    </>
  );
}
