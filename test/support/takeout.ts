import { escape } from "es-toolkit";

const SPAN = "font-size:7.2pt;font-family:'Google Sans';color:#000000;background-color:transparent;white-space:pre-wrap;";

/** A line as Keep writes it in `textContentHtml`. */
export const keepLine = (text, css = "font-weight:400;font-style:normal;text-decoration:none") =>
  `<p dir="ltr" style="line-height:1.38;margin-top:0.0pt;margin-bottom:0.0pt;"><span style="${SPAN}${css};">${escape(text)}</span></p>`;

export const keepJson = (fields) =>
  JSON.stringify({
    color: "DEFAULT",
    isTrashed: false,
    isPinned: false,
    isArchived: false,
    title: "",
    userEditedTimestampUsec: 1_700_000_000_000_000,
    createdTimestampUsec: 1_690_000_000_000_000,
    ...fields,
  });

/** The files of a Takeout with these notes, and with `beside` in Keep's folder. */
export const takeoutFiles = (notes, beside = {}, folder = "Keep") =>
  Object.fromEntries([
    ["Takeout/archive_browser.html", "<html>Your archive</html>"],
    ...notes.flatMap((note, index) => [
      [`Takeout/${folder}/Note ${index + 1}.json`, keepJson(note)],
      [`Takeout/${folder}/Note ${index + 1}.html`, `<html><div class="note">${escape(note.textContent ?? "")}</div></html>`],
    ]),
    ...Object.entries(beside).map(([name, content]) => [`Takeout/${folder}/${name}`, content]),
  ]);
