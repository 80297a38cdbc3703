import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
/** Eight lane buttons share one row on a narrow phone, and seven days one row of the calendar. */
const MIN_ROW_TARGET_WIDTH = 40;
const ROW_TARGET_SELECTOR = '[data-testid^="lane-button-"], [data-testid^="calendar-day"]';
const CONTROL_SELECTOR =
  'button, input, textarea, [role="button"], [role="radio"], [role="slider"], [role="switch"], [tabindex="0"]';

/** Lists the visible controls that lack a role or a label, or are smaller than a touch target. */
export function findAccessibilityProblems(page: Page): Promise<string[]> {
  return page.evaluate(
    (rules) => {
      const problems: string[] = [];
      for (const control of document.querySelectorAll<HTMLElement>(rules.controlSelector)) {
        const { offsetWidth: width, offsetHeight: height } = control;
        if (!control.checkVisibility() || control.closest('[aria-hidden="true"]') || width * height === 0)
          continue;

        const label = control.ariaLabel ?? control.textContent;
        const name = `"${control.dataset.testid ?? label}"`;
        const minWidth = control.matches(rules.rowTargetSelector) ? rules.minRowWidth : rules.minSize;
        if (!label) problems.push(`${name} has no label`);
        if (!control.role && !control.matches('button, input, textarea'))
          problems.push(`${name} has no role`);
        if (width < minWidth || height < rules.minSize) problems.push(`${name} is only ${width}×${height}`);
      }
      return problems;
    },
    {
      controlSelector: CONTROL_SELECTOR,
      rowTargetSelector: ROW_TARGET_SELECTOR,
      minSize: MIN_TARGET_SIZE,
      minRowWidth: MIN_ROW_TARGET_WIDTH,
    },
  );
}

/**
 * Approximates a phone's text size setting, which a browser lacks. It scales every text present, including
 * those that a phone limits through `maxFontSizeMultiplier`.
 */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-scaled])')];
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.dataset.scaled = 'true';
      text.style.fontSize = `calc(${fontSize} * ${scale})`;
      text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
