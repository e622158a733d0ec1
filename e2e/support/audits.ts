/** Checks of the visible screen or sheet. Each returns a description of every defect. */
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** A sheet comes after the screen that it covers. */
function getTopView(page: Page) {
	return page.locator('main:visible, [role="dialog"]').last();
}

export async function listAxeViolations(page: Page) {
	const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`)
	);
}

export function listSmallTargets(page: Page) {
	return getTopView(page)
		.locator('button, input, [role="radio"], [role="switch"], [role="checkbox"], [role="tab"]')
		.filter({ visible: true })
		.evaluateAll(
			(controls: HTMLElement[], minSize) =>
				controls
					.filter(
						(control) =>
							!control.closest('[inert]') &&
							Math.min(control.offsetWidth, control.offsetHeight) < minSize
					)
					.map((control) => control.ariaLabel ?? control.textContent),
			MIN_TARGET_SIZE
		);
}

/** Text that is cut off or leaves the screen, unless it is in a row that scrolls sideways. */
export function listClippedTexts(page: Page) {
	return getTopView(page)
		.locator('[dir="auto"]:not(input)')
		.filter({ visible: true })
		.evaluateAll((texts) =>
			texts
				.filter((text) => {
					for (let parent = text.parentElement; parent; parent = parent.parentElement) {
						if (getComputedStyle(parent).overflowX === 'auto') return false;
					}
					const { left, right } = text.getBoundingClientRect();
					return (
						left < -1 ||
						right > innerWidth + 1 ||
						text.scrollWidth > text.clientWidth + 1
					);
				})
				.map((text) => text.textContent)
		);
}
