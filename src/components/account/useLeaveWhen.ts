import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { goBack } from "../navigation/goBack";

/** Goes back once a screen has nothing left to offer, and only while that screen is the one in front. */
export function useLeaveWhen(finished: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (finished) goBack();
    }, [finished])
  );
}
