export { createMediaStore, type MediaStore } from "./mediaStore";
