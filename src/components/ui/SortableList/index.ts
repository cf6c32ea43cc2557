export { SortableList } from "./SortableList";
