import "expo-router/entry";

import { prepareForOffline } from "@/libs/offline";
import { defineBackgroundTasks } from "@/store/backgroundTasks";
import { listenForPlaces } from "@/store/places/listen";
import { runningApp } from "@/store/runningApp";

defineBackgroundTasks(runningApp);
listenForPlaces(runningApp);
prepareForOffline();
