const MAX_TAB_PRESSES = 120;

/** Runs in the page. Tracks which controls of the top layer take the focus, and whether each then looks different. */
function createFocusTracker() {
  const CONTROLS = "button, a, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=link], [role=slider]";
  const root = [...document.querySelectorAll("body, [aria-modal]")].at(-1);
  const controls = [...root.querySelectorAll(CONTROLS)].filter(
    (control) => control.checkVisibility() && !control.closest("[inert], [aria-hidden=true], [aria-disabled=true]")
  );
  const getName = (element) => element.ariaLabel ?? element.textContent;
  const visited = new Set();
  const faults = new Set();

  function hasOutline(element) {
    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    return outlineStyle !== "none" && parseFloat(outlineWidth) > 0;
  }

  return {
    /** Records the focused element, and returns whether all controls have been visited. */
    recordFocus() {
      const element = document.activeElement;
      visited.add(element);
      const hasCaret = element.matches("input, textarea, iframe");
      if (controls.includes(element) && !hasCaret && !hasOutline(element)) faults.add(`no focus ring: ${getName(element)}`);
      if (element.closest("[aria-hidden=true]")) faults.add(`focusable while hidden: ${getName(element)}`);
      if (element.matches(CONTROLS) && !root.contains(element)) faults.add(`focusable under a layer: ${getName(element)}`);
      return controls.every((control) => visited.has(control) || !control.isConnected);
    },
    getFaults() {
      const unvisited = controls.filter((control) => control.isConnected && !visited.has(control));
      return [...faults, ...unvisited.map((control) => `not reached by Tab: ${getName(control)}`)];
    },
  };
}

/** Presses Tab until every control has had the focus, and describes each that is unreachable or shows no focus. */
export async function findFocusFaults(page) {
  const tracker = await page.evaluateHandle(createFocusTracker);
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await page.keyboard.press("Tab");
    if (await tracker.evaluate(({ recordFocus }) => recordFocus())) break;
  }
  return tracker.evaluate(({ getFaults }) => getFaults());
}
