import "expo-router/entry";

import { prepareForOffline } from "@/libs/offline";
import { defineBackgroundTasks } from "@/store/backgroundTasks";
import { runningApp } from "@/store/runningApp";

defineBackgroundTasks(runningApp);
prepareForOffline();
