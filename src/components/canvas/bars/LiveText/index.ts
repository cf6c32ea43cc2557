export { LiveText } from "./LiveText";
