export { PageFrame } from "./PageFrame";
