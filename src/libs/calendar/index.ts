export { externalCalendar } from "./calendar";
