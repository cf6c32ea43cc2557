export { TopLayer } from "./TopLayer";
