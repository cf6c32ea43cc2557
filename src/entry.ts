import "expo-router/entry";

import { prepareForOffline } from "@/libs/offline";

prepareForOffline();
