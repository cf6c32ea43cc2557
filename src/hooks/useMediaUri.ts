import { useEffect, useState } from "react";

import { addressOf } from "@/libs/files/platform";
import type { FileAddress } from "@/libs/files/types";

import { useServices } from "./store";

/** Where an image loads a stored file from: undefined while it is looked up, and null until the file is on this device. */
export function useMediaUri(key: string | null | undefined): string | null | undefined {
  const { media } = useServices();
  const [found, setFound] = useState<{ key: string; uri: string | null }>();

  useEffect(() => {
    if (!key) return;
    let address: Promise<FileAddress | null> = Promise.resolve(null);
    let wanted = true;
    const look = (): void => {
      address = address.then((held) => held ?? media.get(key).then((file) => file && addressOf(file))).catch(() => null);
      void address.then((held) => wanted && setFound({ key, uri: held?.uri ?? null }));
    };
    look();
    const stop = media.subscribe((arrived) => arrived === key && look());
    return () => {
      wanted = false;
      stop();
      setFound(undefined);
      void address.then((held) => held?.release());
    };
  }, [media, key]);

  if (!key) return null;
  return found?.key === key ? found.uri : undefined;
}
