import library from "./library";
import search from "./search";
import sync from "./sync";
import unreadPhotos from "./unreadPhotos";

export default [library, search, sync, unreadPhotos].join("");
