export { defineBackgroundTasks } from "./tasks";
