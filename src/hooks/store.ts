import { useCallback } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";

import { reportFailure } from "@/store/feedback/report";
import type { AppDispatch, AppThunk, RootState } from "@/store/root";
import type { Services } from "@/store/services";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore<RootState>;

export const useServices = (): Services => useAppDispatch()((_dispatch, _getState, services) => services);

/** Runs a user's action. A failure is shown in a notice, and the result is then undefined. */
export function useAction(): <Result>(action: AppThunk<Promise<Result>>) => Promise<Result | undefined> {
  const dispatch = useAppDispatch();
  return useCallback((action) => dispatch(action).catch((error: unknown) => void dispatch(reportFailure(error))), [dispatch]);
}
