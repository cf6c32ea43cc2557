import AxeBuilder from "@axe-core/playwright";

/** AxeBuilder injects axe-core again for every analysis, which takes longer than the analysis. Here it does so once a document. */
async function injectAxe(page) {
  if (await page.evaluate(() => "axe" in window)) return;
  await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).withRules("html-has-lang").analyze();
}

/**
 * Describes each serious or critical violation in the top layer. `ruleIds` limits the rules that run.
 * The editor's sandboxed frame is left to editor.spec.ts.
 */
export async function findAxeViolations(page, ruleIds) {
  await injectAxe(page);
  const violations = await page.evaluate(async (runOnly) => {
    const root = [...document.querySelectorAll("html, [aria-modal]")].at(-1);
    return (await window.axe.run(root, { runOnly, iframes: false, resultTypes: ["violations"] })).violations;
  }, ruleIds);
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}
