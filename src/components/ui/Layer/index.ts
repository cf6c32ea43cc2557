export { Layer } from "./Layer";
