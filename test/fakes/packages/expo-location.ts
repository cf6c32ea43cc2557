// Behaves as the sources of expo-location 57 do: each registration and each launch reports every region, and
// Android says that registering succeeded even where it did not. `Platform.OS` picks the system.
import { registeredTasks, runTask } from "./expo-task-manager";
import { Platform } from "./react-native";

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const GeofencingEventType = { Enter: 1, Exit: 2 };
export const GeofencingRegionState = { Unknown: 0, Inside: 1, Outside: 2 };
export const PermissionStatus = { GRANTED: "granted", UNDETERMINED: "undetermined", DENIED: "denied" };

const REGION_LIMIT = { ios: 20, android: 100 };
const METRES_PER_DEGREE = 111_195;

const freshPhone = () => ({
  now: Date.now,
  foreground: "undetermined",
  background: "undetermined",
  /** What the user will answer. */
  answers: { foreground: "granted", background: "granted" },
  precise: true,
  switchedOn: true,
  /** Android's `addGeofences` fails. */
  dropsRegions: false,
  location: null,
  /** The questions asked and the changes made, by name. */
  calls: [],
  mostRegions: 0,
  /** Each with the side that was last reported. */
  monitored: [],
  regionsTask: null,
  updates: null,
  events: [],
});

/** Flat, which is exact enough within a city, and owes nothing to the app's own geometry. */
function metresBetween(a, b) {
  const east = (((a.longitude - b.longitude + 540) % 360) - 180) * Math.cos((a.latitude * Math.PI) / 180);
  return Math.hypot(a.latitude - b.latitude, east) * METRES_PER_DEGREE;
}

function sense() {
  const { location, updates, events } = phone;
  if (!location || !phone.switchedOn || phone.background !== "granted") return;
  for (const watch of phone.monitored) {
    const state = metresBetween(location.coords, watch.region) <= watch.region.radius ? 1 : 2;
    if (state !== watch.state)
      events.push([phone.regionsTask, { data: { eventType: state, region: { ...watch.region, state } } }]);
    watch.state = state;
  }
  if (updates && (!updates.last || metresBetween(location.coords, updates.last) >= updates.distanceInterval)) {
    updates.last = location.coords;
    events.push([updates.task, { data: { locations: [location] } }]);
  }
}

function monitor() {
  const regions = registeredTasks.get(phone.regionsTask)?.regions ?? [];
  const lost = Platform.OS === "android" && (!phone.switchedOn || phone.dropsRegions);
  phone.monitored = lost ? [] : regions.slice(0, REGION_LIMIT[Platform.OS]).map((region) => ({ region }));
  sense();
}

export const phone = {
  ...freshPhone(),

  reset(fields) {
    registeredTasks.delete(phone.regionsTask);
    Object.assign(phone, freshPhone(), fields);
  },

  moveTo({ lat, lng }, accuracy = 20) {
    phone.location = { coords: { latitude: lat, longitude: lng, accuracy }, timestamp: phone.now() };
    sense();
  },

  switchLocation(on) {
    phone.switchedOn = on;
    if (on || Platform.OS !== "android") return sense();
    phone.monitored = [];
    phone.events.push([phone.regionsTask, { error: { code: 0, message: "Geofencing not available." } }]);
  },

  /** The task manager registers its tasks again whenever the app's process starts. */
  relaunch: monitor,

  /** Hands the app the waiting events all at once, and then those that follow from them. */
  async deliver() {
    while (phone.events.length > 0) await Promise.all(phone.events.splice(0).map((event) => runTask(...event)));
  },
};

function ensure(level) {
  if (phone[level] !== "granted") throw new Error(`Not authorized to use ${level} location services`);
}

function permission(level) {
  const status = phone[level];
  const accuracy = { ios: ["reduced", "full"], android: ["coarse", "fine"] }[Platform.OS]?.[Number(phone.precise)];
  return { status, granted: status === "granted", canAskAgain: status !== "denied", [Platform.OS]: { accuracy } };
}

function ask(level) {
  phone.calls.push(`ask ${level}`);
  if (phone[level] === "undetermined") phone[level] = phone.answers[level];
  return permission(level);
}

export const getForegroundPermissionsAsync = async () => permission("foreground");
export const getBackgroundPermissionsAsync = async () => permission("background");
export const requestForegroundPermissionsAsync = async () => ask("foreground");
export const requestBackgroundPermissionsAsync = async () => ask("background");
export const hasServicesEnabledAsync = async () => phone.switchedOn;

export async function getLastKnownPositionAsync() {
  ensure("foreground");
  return phone.location;
}

/** Has no time limit of its own. */
export async function getCurrentPositionAsync() {
  ensure("foreground");
  return phone.location ? { ...phone.location, timestamp: phone.now() } : new Promise(() => {});
}

export async function startGeofencingAsync(task, regions) {
  if (regions.length === 0) throw new Error("Regions array cannot be empty.");
  ensure("background");
  phone.calls.push("start regions");
  phone.mostRegions = Math.max(phone.mostRegions, regions.length);
  phone.regionsTask = task;
  registeredTasks.set(task, { regions });
  monitor();
}

export async function stopGeofencingAsync(task) {
  if (Platform.OS === "android") ensure("background");
  if (!registeredTasks.delete(task)) throw new Error(`Task '${task}' not found`);
  phone.calls.push("stop regions");
  monitor();
}

export const hasStartedLocationUpdatesAsync = async (task) => phone.updates?.task === task;

export async function startLocationUpdatesAsync(task, { distanceInterval }) {
  if (Platform.OS === "ios" && !phone.switchedOn) throw new Error("Location services are disabled");
  ensure(Platform.OS === "ios" ? "foreground" : "background");
  phone.calls.push("start updates");
  phone.updates = { task, distanceInterval };
  sense();
}

export async function stopLocationUpdatesAsync(task) {
  if (phone.updates?.task !== task) throw new Error(`Task '${task}' not found`);
  phone.calls.push("stop updates");
  phone.updates = null;
}
