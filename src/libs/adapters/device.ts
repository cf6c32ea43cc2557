import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";
import { customRandom } from "nanoid";

import { connect } from "../database";
import { getHardwareId } from "../device";
import { releaseCloud } from "../firebase/settings";
import { deviceMedia } from "../media/deviceMedia";
import { deviceNotifier } from "../notifier";
import type { Adapters } from "./types";

const ID_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";

export function deviceAdapters(): Adapters {
  return {
    now: () => Date.now(),
    newId: customRandom(ID_ALPHABET, 16, (size) => getRandomValues(new Uint8Array(size))),
    getHardwareId,
    openDatabase: () => connect(openDatabaseAsync("corkbell.db")),
    keyValues: AsyncStorage,
    media: deviceMedia(),
    notifier: deviceNotifier(),
    cloud: releaseCloud(),
    billing: null,
  };
}
