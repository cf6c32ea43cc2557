export { TouchSurface } from "./TouchSurface";
