export { useMouse } from "./useMouse";
