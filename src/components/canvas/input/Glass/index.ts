export { Glass } from "./Glass";
