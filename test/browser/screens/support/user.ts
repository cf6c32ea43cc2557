import { escapeRegExp } from "es-toolkit/string";

const CONTROL_ROLES = ["button", "radio", "checkbox", "switch", "link"];

/**
 * The actions that a tour is written in. Names are English, and `translate` maps them to the page's language.
 * With `input` "keyboard", controls are activated by key instead of by pointer.
 */
export function createUser(page, { translate = (text) => text, input = "pointer" } = {}) {
  const matchPrefix = (name) => new RegExp(`^${escapeRegExp(translate(name))}($|[ ,])`);
  const layers = page.locator("[aria-modal]");
  const topLayer = page.locator("body, [aria-modal]").last();

  const getControl = (name) =>
    CONTROL_ROLES.map((role) => topLayer.getByRole(role, { name: matchPrefix(name) }))
      .reduce((union, locator) => union.or(locator))
      .first();

  async function pressKey(control, key) {
    const element = await control.elementHandle();
    if ((await layers.count()) === 0) user.opener = element;
    await element.waitForElementState("enabled");
    await control.press(key);
  }

  const user = {
    page,
    layers,
    translate,
    /** The control outside any layer that the keyboard activated last. */
    opener: undefined,

    getDialog: (title) => page.getByRole("dialog", { name: translate(title) }),
    getText: (text) => topLayer.getByText(translate(text)).filter({ visible: true }).first(),
    getControl,

    async press(...names) {
      for (const name of names) await (input === "keyboard" ? pressKey(getControl(name), "Enter") : getControl(name).click());
    },

    async openContextMenu(name) {
      await user.press("Fit all");
      await pressKey(getControl(name), "ContextMenu");
    },

    fill: (label, text) => topLayer.getByRole("textbox", { name: translate(label), exact: true }).fill(text),

    async chooseFile(name, file) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), user.press(name)]);
      await chooser.setFiles(file);
    },
  };
  return user;
}
