export { RadiusSlider } from "./RadiusSlider";
