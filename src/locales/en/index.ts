import account from "./account.json";
import alarms from "./alarms.json";
import backup from "./backup.json";
import billing from "./billing.json";
import boards from "./boards.json";
import canvas from "./canvas.json";
import common from "./common.json";
import drawing from "./drawing.json";
import editor from "./editor.json";
import history from "./history.json";
import links from "./links.json";
import lock from "./lock.json";
import media from "./media.json";
import places from "./places.json";
import search from "./search.json";
import settings from "./settings.json";
import share from "./share.json";
import storage from "./storage.json";
import sync from "./sync.json";
import tags from "./tags.json";
import transfer from "./transfer.json";
import trash from "./trash.json";

export const en = {
  account,
  alarms,
  backup,
  billing,
  boards,
  canvas,
  common,
  drawing,
  editor,
  history,
  links,
  lock,
  media,
  places,
  search,
  settings,
  share,
  storage,
  sync,
  tags,
  transfer,
  trash,
};
