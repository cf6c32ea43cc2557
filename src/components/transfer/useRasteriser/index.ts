export { useRasteriser } from "./useRasteriser";
