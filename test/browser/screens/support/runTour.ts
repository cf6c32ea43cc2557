import { expect, test } from "@playwright/test";

/** Resolves once the document has not changed for 3 frames. Spinners never stop, so their changes do not count. */
const waitForStableDocument = (page) =>
  page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver((mutations) => {
      if (mutations.some(({ target }) => !target.closest?.("[role=progressbar]"))) stableFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount++ < 3) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });

function getLandmark(user, { dialog, control, text }) {
  if (dialog) return user.getDialog(dialog);
  return control ? user.getControl(control) : user.getText(text);
}

async function closeLayers({ page, layers }) {
  for (let layerCount = await layers.count(); layerCount > 0; layerCount--) {
    await expect(layers.last()).toHaveRole("dialog");
    await page.keyboard.press("Escape");
    await expect(layers, "Escape closes the top layer").toHaveCount(layerCount - 1);
  }
}

/** Visits the screens of `tour` in order. Calls `onOpen` on each, and `onClose` after Escape has closed one that is a `dialog`. */
export async function runTour(tour, user, { origin, onOpen, onClose }) {
  await tour.start(user, origin);
  for (const screen of tour.screens) {
    await test.step(screen.name, async () => {
      user.opener = undefined;
      await screen.prepare?.(user);
      if (screen.contextMenu) await user.openContextMenu(screen.contextMenu);
      await user.press(...(screen.press ?? []));
      await getLandmark(user, screen).waitFor();
      await waitForStableDocument(user.page);
      await onOpen(screen);
      if (!screen.dialog) return;
      await closeLayers(user);
      await onClose?.(screen);
    });
  }
}
