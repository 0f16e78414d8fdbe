import AxeBuilder from '@axe-core/playwright';

const MIN_TARGET_SIZE_PT = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** A phone scrolls any region by touch or screen reader; only a browser needs it to take focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const TARGET_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'slider'];
const TARGET_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...TARGET_ROLES.map((role) => `[role=${role}]`),
].join();

export async function findAxeViolations(page, ruleIds) {
  const builder = new AxeBuilder({ page }).setLegacyMode().exclude('#preview-note');
  if (ruleIds) {
    builder.withRules(ruleIds);
  } else {
    builder.withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES);
  }
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}\n${node.failureSummary}`,
    ),
  );
}

/** Describes each visible control whose layout box is smaller than 44 points. */
export function findSmallTargets(page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          (element) =>
            element.checkVisibility() &&
            !element.closest('[aria-hidden=true], [inert], #preview-note'),
        )
        // WCAG exempts a link inside a sentence.
        .filter((element) => getComputedStyle(element).display !== 'inline')
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map(
          (element) =>
            `target "${element.ariaLabel ?? element.innerText}" is ${element.offsetWidth}×${element.offsetHeight}`,
        ),
    MIN_TARGET_SIZE_PT,
  );
}
