export { Sketch as PlaceMap } from "./Sketch";
