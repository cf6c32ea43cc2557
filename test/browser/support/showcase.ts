// A library as somebody might keep it, with one of everything. The tour of the screens and the README's picture show it.
import { NOTE_COLOR_NAMES } from "@/constants/noteColors";
import { bodyFromText } from "@/domain/body/document";
import { archiveOf } from "@/domain/history/snapshot";

import { aConnector, aFrame, checklist } from "../../support/canvas";
import { aDrawing, aShape } from "../../support/drawings";
import { aBoard, anAlarm, anAttachment, aNote, databaseBytes } from "../../support/library";
import { PDF, tone } from "../../support/mediaFiles";
import { aPlace, MARKET, northOfMarket } from "../../support/places";
import { tagRecords } from "../../support/tags";
import { passcodeSettings } from "./lock";
import { leaveApp, writeStorage } from "./storage";

/** A Wednesday morning in Berlin, where the page's clock is put. */
export const SHOWCASE_TIME = Date.parse("2027-02-10T08:20+01:00");

const daysAgo = (days) => SHOWCASE_TIME - days * 86_400_000;

const OTHER_BOARDS = {
  work: ["Send the March invoice", "Team meeting", "Quarterly goals", "Conference talk", "Expenses", "Reading list", "Hiring"],
  garden: ["Sow tomatoes", "Compost", "Bulbs to order", "Fence paint"],
  trip: ["Hotel", "Tram 28", "Where to eat", "Day at the coast", "Packing"],
};

const LAKE_BODY = {
  type: "doc",
  content: [
    {
      type: "paragraph",
      content: [
        { type: "text", text: "Book the cabin " },
        { type: "text", text: "before Friday", marks: [{ type: "bold" }] },
        { type: "text", text: "." },
      ],
    },
    ...JSON.parse(checklist("x Train tickets", "Sleeping bags", "Coffee and the small stove")).content,
  ],
};

function notesOf() {
  const card = (id, title, bgValue, x, y, fields) => aNote({ id, title, bgValue, x, y, width: 170, ...fields });
  return [
    card("market", "Saturday market", "butter", 16, 84, {
      pinned: true,
      body: checklist("x Sourdough", "Tomatoes", "Basil", "Flowers"),
    }),
    card("lake", "Lake weekend", "sky", 204, 100, {
      body: JSON.stringify(LAKE_BODY),
      autoHeight: false,
      height: 262,
      updatedAt: daysAgo(0.01),
    }),
    card("plants", "Water the plants", "mint", 22, 300, { text: "The fern needs more than you think." }),
    card("song", "Song idea", "rose", 206, 382),
    card("read", "Read later", "apricot", 14, 452),
    card("gifts", "Gift list", "lilac", 200, 496, { locked: true, text: "A kite" }),
    card("boiler", "Boiler service", "aqua", 110, 640, { text: "Ask about the valve" }),
    card("shelf", "Shelf for the hall", "sand", 450, 150),
    card("wood", "Buy the wood", "lime", 730, 190, { text: "Oak, two boards", conflictVersionId: "wood.unsynced" }),
    card("summer", "Summer", "sea", 470, 480, { bgType: "illustration", text: "Learn to sail\nSwim every day" }),
    card("old", "Old shopping list", "coral", 0, 0, { deletedAt: daysAgo(2) }),
    card("boxes", "Boxes", "iris", 0, 0, { boardId: "move", deletedAt: daysAgo(9) }),
    card("van", "Hire a van", "lime", 200, 0, { boardId: "move" }),
    ...Object.entries(OTHER_BOARDS).flatMap(([boardId, titles]) =>
      titles.map((title, index) => {
        const color = NOTE_COLOR_NAMES[(index * 5 + titles.length + 5) % NOTE_COLOR_NAMES.length];
        const [x, y] = [(index % 3) * 210, Math.floor(index / 3) * 200 + (index % 2) * 40];
        return card(boardId + index, title, color, x, y, { boardId, pinned: index === 0, text: "Keep the invoice." });
      })
    ),
  ];
}

function recordsOf(photo) {
  const notes = notesOf();
  const levels = Array.from({ length: 48 }, (_, index) => 0.25 + 0.7 * Math.abs(Math.sin(index * 1.7)));
  const clip = { kind: "voice", fileKey: "clip", mime: "audio/wav", bytes: 680_000, durationSec: 42, levels };
  const picture = { kind: "photo", fileKey: "photo", mime: "image/png", bytes: 2_400_000, thumbnail: photo };
  return {
    boards: [
      ...Object.entries({ home: "Home", work: "Work", garden: "Garden", trip: "Trip to Lisbon" }).map(([id, name], order) =>
        aBoard({ id, name, order })
      ),
      aBoard({ id: "move", name: "Moving house", order: 9, deletedAt: daysAgo(5) }),
    ],
    notes,
    frames: [aFrame({ id: "project", name: "Weekend project", color: "apricot", x: 420, y: 90, width: 510, height: 300 })],
    connectors: [aConnector("shelf", "wood", { label: "first" })],
    alarms: [
      anAlarm("lake", { start: "2027-02-10T18:00" }),
      anAlarm("plants", { start: "2027-02-01T09:00", repeat: "weekly", weekdays: [1, 3, 5] }),
      anAlarm("work0", { start: "2027-02-10T14:30" }),
      anAlarm("garden0", { start: "2027-02-27T10:00", repeat: "yearly" }),
    ],
    locationReminders: [aPlace("market"), aPlace("wood", { name: "Timber yard", ...northOfMarket(2400) })],
    savedPlaces: [
      { id: "market", name: "Market", radiusM: 200, ...MARKET },
      { id: "office", name: "Office", radiusM: 300, ...northOfMarket(5000) },
    ],
    ...tagRecords({ food: ["market", "trip2"], travel: ["lake", "trip0", "trip1"], money: ["work0", "work4"] }),
    attachments: [
      anAttachment("lake", { ...picture, name: "North shore.png", ocrText: "Cabins to let" }),
      anAttachment("song", { ...clip, name: "Chorus" }),
      anAttachment("song", { ...clip, name: "Second verse", createdAt: daysAgo(1) }),
      anAttachment("boiler", { name: "invoice.pdf", fileKey: "document", bytes: 120_000 }),
    ],
    linkCards: [
      {
        id: "pruning",
        noteId: "read",
        url: "https://garden.example/pruning",
        title: "How to prune an apple tree",
        siteName: "garden.example",
        imageKey: null,
        createdAt: daysAgo(3),
      },
    ],
    drawings: [
      aDrawing("shelf", [
        aShape([20, 20, 260, 160], { type: "rect" }),
        aShape([20, 90, 260, 90], { type: "line" }),
        aShape([20, 190, 260, 190], { type: "arrow" }),
      ]),
    ],
    versions: ["Find a cabin", "Book the cabin", "Book the cabin before Friday."].flatMap((text, index) =>
      archiveOf(
        { note: { ...notes[1], body: JSON.stringify(bodyFromText(text)) }, parts: [] },
        { id: `lake.${String(index).padStart(10, "0")}`, createdAt: daysAgo(2.3 - index), deviceId: "tablet" }
      )
    ),
  };
}

/** The same records with `reword` applied to all that their owner wrote, inside bodies and versions too. */
const reworded = (json, reword) =>
  JSON.parse(json, (key, value) => {
    if (typeof value !== "string" || value === "") return value;
    if (key === "body" || key === "snapshot") return JSON.stringify(reworded(value, reword));
    return ["name", "title", "text", "excerpt", "label", "siteName", "ocrText"].includes(key) ? reword(value) : value;
  });

/** Every text in the library that its owner wrote. */
export function listShowcaseTexts() {
  const texts = [];
  reworded(JSON.stringify(recordsOf(null)), (text) => texts.push(text));
  return texts.filter((text) => /\w/.test(text));
}

const drawLake = (page) =>
  page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 800, height: 440 });
    const layers = {
      "#FAD9B0": "M0 0h800v440H0z",
      "#F58F6B": "M570 130a46 46 0 1 0 0-.1z",
      "#8A97CF": "M0 220l90-70l190 130l240-140l280 170v130H0z",
      "#5B6DAE": "M0 300l200-200l160 170l100-70l200 150l140-50v140H0z",
      "#30488F": "M0 350h800v90H0z",
    };
    for (const [fillStyle, path] of Object.entries(layers))
      Object.assign(canvas.getContext("2d"), { fillStyle }).fill(new Path2D(path));
    return canvas.toDataURL();
  });

const writeMedia = (page, files) =>
  page.evaluate(async (files) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("document-media", { create: true });
    for (const [key, base64] of Object.entries(files)) {
      const writer = await (await folder.getFileHandle(key, { create: true })).createWritable();
      await writer.write(Uint8Array.fromBase64(base64));
      await writer.close();
    }
  }, files);

/** Puts the library in place for the page's next visit to `origin`, on a device that allows reminders. Its passcode is 4821. */
export async function installShowcase(page, origin, reword = (text) => text) {
  await page.clock.install({ time: SHOWCASE_TIME });
  // Headless Chromium denies notifications whatever it was granted.
  await page.addInitScript(() => Object.defineProperty(Notification, "permission", { value: "granted", configurable: true }));
  const { lat, lng } = northOfMarket(440);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await page.context().grantPermissions(["geolocation", "microphone"]);

  await leaveApp(page, origin);
  const photo = await drawLake(page);
  const records = { ...reworded(JSON.stringify(recordsOf(photo)), reword), settings: await passcodeSettings() };
  const { width, height } = page.viewportSize();
  const device = {
    boardHistory: ["home"],
    viewports: { home: { x: width > 1200 ? 480 : 195, y: Math.min(422, height / 2), zoom: 1 } },
    recentSearches: ["cabin", "tomatoes"].map(reword),
  };
  await writeStorage(page, { database: await databaseBytes(records), device });
  await writeMedia(page, {
    photo: photo.split(",")[1],
    document: PDF.toString("base64"),
    clip: tone({ hertz: 440, seconds: 1, sampleRate: 8000 }).toString("base64"),
  });
}
