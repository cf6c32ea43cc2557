export { PlaceMap } from "./PlaceMap";
