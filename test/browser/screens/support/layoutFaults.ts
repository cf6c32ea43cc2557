/**
 * Describes each text of the top layer that is clipped or leaves its control, and each element that overflows the
 * viewport horizontally. A text that holds one of `userTexts` may be truncated. Cards are skipped, as the canvas pans.
 */
export const findLayoutFaults = (page, userTexts) =>
  page.evaluate((userTexts) => {
    const TOLERANCE_PX = 1.5;
    const root = [...document.querySelectorAll("body, [aria-modal]")].at(-1);

    const getAncestors = (element) => (element === root ? [] : [element, ...getAncestors(element.parentElement)]);
    const exceedsWidth = (inner, outer) => inner.left < outer.left - TOLERANCE_PX || inner.right > outer.right + TOLERANCE_PX;
    const exceedsHeight = (inner, outer) => inner.top < outer.top - TOLERANCE_PX || inner.bottom > outer.bottom + TOLERANCE_PX;
    const scrollsHorizontally = (element) => getComputedStyle(element).overflowX === "auto";

    function getTextBox(element) {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { top, bottom } = range.getBoundingClientRect();
      // A range includes the space that hangs past a wrapped line, and scrollWidth does not.
      const { left, width } = element.getBoundingClientRect();
      return { top, bottom, left, right: left + Math.max(width, element.scrollWidth) };
    }

    function isClipped(element) {
      const textBox = getTextBox(element);
      for (const ancestor of getAncestors(element)) {
        if (scrollsHorizontally(ancestor)) return false;
        const box = ancestor.getBoundingClientRect();
        const { overflowY } = getComputedStyle(ancestor);
        if (overflowY === "auto") return exceedsWidth(textBox, box);
        const isBoundary = overflowY !== "visible" || ancestor.matches("button, [tabindex='0']");
        if (isBoundary && (exceedsWidth(textBox, box) || exceedsHeight(textBox, box))) return true;
      }
      return false;
    }

    const overflowsViewport = (element) =>
      exceedsWidth(element.getBoundingClientRect(), { left: 0, right: innerWidth }) &&
      !getAncestors(element).some(scrollsHorizontally);
    const hasOwnText = (element) => [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    const holdsUserText = (element) => userTexts.some((text) => element.textContent.includes(text));

    const elements = [...root.querySelectorAll("div, span, h1, h2, a, button, input")].filter(
      (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest("[inert]")
    );
    const canvas = document.querySelector("[id^=on-board-]")?.closest("[role=group]");
    return elements.flatMap((element) => {
      if (canvas?.contains(element)) return [];
      const isContent = hasOwnText(element) || element.matches("button, input, [tabindex='0']");
      if (isContent && overflowsViewport(element)) return `overflows the viewport: ${element.ariaLabel ?? element.textContent}`;
      if (hasOwnText(element) && !holdsUserText(element) && isClipped(element)) return `clipped: ${element.textContent}`;
      return [];
    });
  }, userTexts);
