import AxeBuilder from "@axe-core/playwright";

/** Returns the serious and critical axe violations of `page`, excluding the editor's iframe. */
export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).exclude("iframe").analyze();
  return violations.filter(({ impact }) => impact === "serious" || impact === "critical");
}
