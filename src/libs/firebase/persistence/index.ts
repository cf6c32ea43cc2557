export { authPersistence } from "./persistence";
