import { useEffect, useState } from "react";

import { useAppDispatch } from "@/hooks/store";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useSubmit } from "@/hooks/useSubmit";
import type { AppThunk } from "@/store/root";

interface Loaded<Value> {
  value: Value | undefined;
  error: string | undefined;
  replace(value: Value): void;
  retry(): Promise<void>;
}

/** Asks for something once, when the component appears. */
export function useLoaded<Value>(load: AppThunk<Promise<Value>>): Loaded<Value> {
  const dispatch = useAppDispatch();
  const [value, replace] = useState<Value>();
  const { submit, error } = useSubmit(() => dispatch(load).then(replace));
  const retry = useStableCallback(submit);

  useEffect(() => void retry(), [retry]);

  return { value, error, replace, retry };
}
