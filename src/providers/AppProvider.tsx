import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Provider } from "react-redux";

import { OtherTabScreen, RecoveryScreen } from "@/components/feedback/Interruption";
import { useAppDispatch, useAppSelector } from "@/hooks/store";
import { selectTheme } from "@/store/settings/settings";
import { watchEverything } from "@/store/watchers";

import { ThemeProvider } from "./ThemeProvider";
import { useAppFonts } from "./useAppFonts";
import { useLaunch } from "./useLaunch";

void SplashScreen.preventAutoHideAsync();

function Running({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const fault = useAppSelector((state) => state.feedback.fault);

  useEffect(() => (fault ? undefined : dispatch(watchEverything)), [dispatch, fault]);

  return (
    <ThemeProvider choice={useAppSelector(selectTheme)}>{fault ? <RecoveryScreen fault={fault} /> : children}</ThemeProvider>
  );
}

/** Opens the library, and hands the store and the theme to the tree. Until it can, it shows why not. */
export function AppProvider({ children }: { children: ReactNode }): ReactElement | null {
  const launch = useLaunch();
  const ready = useAppFonts() && launch.stage !== "opening";

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (launch.stage === "running") {
    return (
      <Provider store={launch.app.store}>
        <Running>{children}</Running>
      </Provider>
    );
  }
  return (
    <ThemeProvider choice="system">
      {launch.stage === "failed" ? <RecoveryScreen fault={launch.fault} /> : <OtherTabScreen />}
    </ThemeProvider>
  );
}
