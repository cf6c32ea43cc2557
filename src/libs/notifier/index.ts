export { deviceNotifier } from "./notifier";
export type { Answer, Message, Notifier, NotifierPermission, Ring, ScheduledMessage } from "./types";
