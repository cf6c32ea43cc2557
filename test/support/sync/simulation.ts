// Three devices use the real engine and History at random, over a network that delays, reorders and loses messages.
import { Faker, base } from "@faker-js/faker";
import { isEqual, mapValues, xorWith } from "es-toolkit";

import { needsOf } from "@/domain/records/revert";
import { openLibrary } from "@/libs/database";
import { recordHistory } from "@/libs/history/recorder";
import { startSync } from "@/libs/sync/engine";
import { giveLibrary } from "@/libs/sync/ownership";

import { memoryMedia } from "../../fakes/memoryMedia";
import { aBoard, aNote, anAlarm, openSql } from "../library";
import { overNetwork } from "./network";

const STEPS = 40;
const YEARS = [2001, 2027, 2027, 2050];
const ACTIONS = {
  create: 3,
  type: 12,
  leave: 3,
  move: 3,
  alarm: 1,
  trash: 1,
  erase: 2,
  eraseBoard: 0.5,
  network: 4,
  crash: 1.5,
  clock: 1,
};

const everyRow = ({ sql }) => sql.select("SELECT type, id, stamps, data FROM records ORDER BY type, id");
const parsed = ({ type, id, stamps, data }) => ({ type, id, stamps: JSON.parse(stamps), value: JSON.parse(data) });

/**
 * Runs one seed. `connect` gives a device its `Remote`. `pass(ms)` lets that much time go by, and says whether it really did.
 * A text may be gone only if it was typed over within two seconds, or if its note was deleted forever on a device that
 * had written it or had pulled the revision that carried it.
 */
export async function simulate(seed, connect, pass) {
  const { number, helpers, datatype } = new Faker({ locale: base, seed });
  const [texts, deletions, inTransit, errors] = [[], [], [], []];
  let calm = false;
  let ids = 0;

  async function travel() {
    if (calm) return;
    const lost = datatype.boolean(0.015);
    if (datatype.boolean(0.2)) await new Promise((arrive) => inTransit.push(arrive));
    return lost ? "lost" : undefined;
  }

  async function boot(device) {
    async function write(documents) {
      const unsent = texts.filter((text) => text.device === device && text.rev === Infinity);
      await device.server.write(documents);
      for (const text of unsent) text.rev = Math.min(text.rev, documents.find(({ id }) => id === text.noteId)?.rev ?? Infinity);
    }
    // A crash stops the process at some statement, which may be in the middle of a transaction.
    const life = { statements: Infinity };
    const sql = mapValues(
      device.sql,
      (call) =>
        (...args) =>
          life.statements-- > 0 ? call(...args) : new Promise(() => {})
    );
    const library = await openLibrary(sql, { now: () => device.now, newId: () => `id${ids++}` });
    if (!device.library) await library.write("sync", (tx) => giveLibrary(tx, "user"));
    const loseReplies = (leg, method) =>
      !calm && leg === "reply" && method === "write" && datatype.boolean(0.15) ? "lost" : travel();
    const network = overNetwork({ ...device.server, write }, loseReplies);
    network.setOnline(device.network?.online ?? true);
    const ends = { uid: "user", library, media: memoryMedia(), remote: network.remote };
    const onStatus = ({ problem }) => problem && problem !== "unreachable" && errors.push(problem);
    return Object.assign(device, {
      life,
      library,
      network,
      typing: new Map(),
      history: recordHistory(library, (error) => errors.push(error)),
      engine: startSync(ends, { onStatus, onCaughtUp: async () => {} }),
    });
  }

  function shutDown({ engine, history }) {
    engine.stop();
    history.stop();
  }

  async function type(tx, device, note) {
    const text = { body: `text ${texts.length}.`, noteId: note.id, device, rev: Infinity };
    const typedOver = device.typing.get(note.id);
    if (typedOver?.body === note.body) typedOver.mayGo = true;
    device.typing.set(note.id, text);
    texts.push(text);
    await tx.save("notes", [{ ...note, body: text.body, updatedAt: tx.now }]);
  }

  async function erase(tx, device, kind, id) {
    for (const noteId of kind === "notes" ? [id] : (await tx.children("notes", [id])).map((note) => note.id)) {
      const [seen] = await tx.select("SELECT rev FROM sync_bases WHERE type = 'notes' AND id = ?", noteId);
      deletions.push({ noteId, rev: seen?.rev ?? 0 });
      for (const text of texts) text.mayGo ||= text.noteId === noteId && text.device === device;
    }
    await tx.erase(kind, [id]);
  }

  async function edit(tx, device, action) {
    const any = (list) => (list.length > 0 ? helpers.arrayElement(list) : undefined);
    const [board, note] = [any(await tx.all("boards")), any(await tx.all("notes"))];
    if (!board) return tx.save("boards", [aBoard({ id: tx.newId() })]);
    if (!note || action === "create") return type(tx, device, aNote({ id: tx.newId(), boardId: board.id }));
    if (action === "type") return type(tx, device, note);
    if (action === "move") return tx.update("notes", [note.id], { x: number.int(999), boardId: board.id });
    if (action === "alarm") return tx.save("alarms", [anAlarm(note.id, { id: tx.newId() })]);
    if (action === "trash") return tx.update("notes", [note.id], { deletedAt: note.deletedAt ? null : tx.now });
    return action === "erase" ? erase(tx, device, "notes", note.id) : erase(tx, device, "boards", board.id);
  }

  async function act(device, action) {
    if (action === "network") return device.network.setOnline(!device.network.online || datatype.boolean(0.4));
    if (action === "clock") return (device.now = Date.UTC(helpers.arrayElement(YEARS), 0));
    if (action === "leave") return device.history.flush().then(() => device.typing.clear());
    if (action !== "crash") return device.library.write("user", (tx) => edit(tx, device, action));
    await pass(0);
    device.life.statements = number.int(30);
    inTransit.splice(0).forEach((arrive) => arrive());
    await pass(0);
    device.life.statements = 0;
    shutDown(device);
    await device.sql.run("ROLLBACK").catch(() => {});
    return boot(device);
  }

  const devices = [];
  while (devices.length < 3)
    devices.push(await boot({ server: connect(), sql: await openSql(), now: Date.UTC(helpers.arrayElement(YEARS), 0) }));

  for (let step = 0; step < STEPS; step++) {
    const device = helpers.arrayElement(devices);
    await act(device, helpers.weightedArrayElement(Object.entries(ACTIONS).map(([value, weight]) => ({ value, weight }))));
    if (datatype.boolean(0.05)) void device.engine.syncNow();
    for (let wave = number.int(4); wave > 0; wave--) {
      helpers
        .shuffle(inTransit, { inplace: true })
        .splice(inTransit.length / 4)
        .forEach((arrive) => arrive());
      await pass(0);
    }
    const ms = helpers.arrayElement([0, 0, 300, 2000]);
    for (const each of devices) each.now += ms;
    if ((await pass(ms)) && ms === 2000) devices.forEach(({ typing }) => typing.clear());
  }

  calm = true;
  inTransit.forEach((arrive) => arrive());
  for (const { network } of devices) network.setOnline(true);
  for (const { history } of devices) await history.flush();
  let libraries;
  for (let round = 0, before; round < 10 && (!libraries || !isEqual(libraries, before)); round++) {
    before = libraries;
    for (const { engine } of devices) if (!(await engine.syncNow())) before = undefined;
    libraries = await Promise.all(devices.map((device) => device.library.read(() => everyRow(device))));
  }
  devices.forEach(shutDown);
  await Promise.all(devices.map(({ library }) => library.close()));

  const [first, ...others] = libraries.map((rows) => rows.map(parsed));
  const live = new Map(first.filter(({ value }) => value).map((entry) => [entry.id, entry]));
  const isKept = ({ body, noteId }) =>
    [...live.values()].some(({ id, value }) =>
      id === noteId ? value.body === body : value.noteId === noteId && value.snapshot?.includes(body)
    );
  const wasDeleted = ({ noteId, rev }) => deletions.some((deletion) => deletion.noteId === noteId && deletion.rev >= rev);
  const owed = texts.filter((text) => !text.mayGo && !wasDeleted(text));
  return {
    owed: owed.length,
    conflicts: [...live.values()].filter(({ value }) => value.conflictVersionId).length,
    faults: {
      lost: owed.filter((text) => !isKept(text)).map(({ body, noteId }) => `${body} ${noteId}`),
      different: others.flatMap((other) => (isEqual(other, first) ? [] : xorWith(other, first, isEqual))),
      orphans: [...live.values()]
        .filter(({ type, value }) => needsOf(type, value).some((id) => !live.has(id)))
        .map(({ id }) => id),
      errors,
    },
  };
}

export const NO_FAULTS = { lost: [], different: [], orphans: [], errors: [] };
