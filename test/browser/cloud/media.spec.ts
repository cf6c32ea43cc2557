import { aBoard, aNote } from "../../support/library";
import { expect, newAddress, signIn, test } from "../support/account";
import { button } from "../support/app";
import { openCard } from "../support/editor";
import { attach, downloadBy, expectToPlay, photoOf, startMemo } from "../support/media";

test("a photo and a voice memo added on one device open on a second", async ({ page, secondDevice, launch }) => {
  test.slow();
  const address = newAddress();
  await launch({ boards: [aBoard()], notes: [aNote({ title: "Lake" })] });
  await signIn(page, address);
  await openCard(page, "Lake");
  const photo = await photoOf(page, [], { longestSide: 800 });
  await attach(page, "Photo", photo);
  await startMemo(page);
  await button(page, "Stop and save").click();
  await button(page, "Play Voice memo 1").waitFor();

  await launch({ boards: [aBoard()] }, { page: secondDevice });
  await signIn(secondDevice, address);
  await openCard(secondDevice, "Lake");
  await button(secondDevice, `View photo ${photo.name}`).click();
  expect((await downloadBy(secondDevice, button(secondDevice, "Download"))).bytes.equals(photo.buffer)).toBe(true);
  await button(secondDevice, "Close").click();
  await button(secondDevice, "Play Voice memo 1").waitFor();
  await expect(secondDevice.getByText("On its way")).toBeHidden();
  await expectToPlay(secondDevice, "Voice memo 1");
});
