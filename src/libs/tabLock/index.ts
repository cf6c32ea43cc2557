export { askOtherTabToLeave, holdLibrary } from "./tabLock";
