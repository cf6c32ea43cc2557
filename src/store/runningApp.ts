import { once } from "es-toolkit/function";

import { pickAdapters } from "@/libs/adapters/picked";

import { startApp, type App } from "./startApp";

/** The one app of this process, shared by the screens and the background tasks. */
export const runningApp = once((): Promise<App> => startApp(pickAdapters()));
