import { expect, test } from "vitest";

import { visitNote } from "@/store/editor/visit";
import { selectInbox } from "@/store/share/inbox";
import { saveShare } from "@/store/share/save";
import { takeWaitingShares } from "@/store/share/watch";

import { fakeEditorPage } from "../../fakes/editorPage";
import { incoming } from "../../fakes/packages/expo-sharing";
import { aBoard, aNote } from "../../support/library";
import { allOn, syncAll, textOn, textsInHistory, twoDevices, write } from "../../support/sync/devices";

test("text shared in and typed on during a pull ends in one new note, and in none that was pulled", async () => {
  const ids = ["n1", "n2", "n3", "n4", "n5"];
  const { a, b } = await twoDevices({ notes: ids.map((id) => aNote({ id, text: "old" })) });
  b.network.setOnline(false);
  for (const id of ids) await write(a, `changed ${id}`, id);
  await syncAll(a);

  async function shareAndType() {
    incoming.payloads = [{ shareType: "text", value: "parcel 4711" }];
    await b.dispatch(takeWaitingShares());
    const pulling = syncAll(b);
    await b.dispatch(saveShare(selectInbox(b.state())[0].id, aBoard()));
    const { id } = (await allOn(b, "notes")).find((note) => !ids.includes(note.id));
    const page = fakeEditorPage();
    const visit = b.dispatch(visitNote(page.link, id, false, () => {}));
    await visit.opened;
    page.type(" at the");
    await pulling;
    page.type(" door");
    await visit.leave();
    return id;
  }
  const shared = await shareAndType();
  await syncAll(b, a);

  for (const device of [a, b]) {
    expect(await allOn(device, "notes")).toHaveLength(6);
    expect(await textOn(device, shared)).toBe("parcel 4711 at the door");
    for (const id of ids) {
      expect(await textOn(device, id)).toBe(`changed ${id}`);
      expect((await textsInHistory(device, id)).join()).not.toMatch(/parcel|door/);
    }
  }
});
