/** Touch input through the DevTools protocol, because Playwright's touchscreen can only tap. */
import type { Locator } from '@playwright/test';

const STEP_DISTANCE = 6;

export type Touch = {
	moveBy(deltaX: number, deltaY: number): Promise<void>;
	release(): Promise<void>;
};

/** Starts a touch at the center of `target`. */
export async function startTouch(target: Locator): Promise<Touch> {
	const page = target.page();
	const box = await target.boundingBox();
	if (!box) throw new Error('Cannot touch target: it has no bounding box');
	const session = await page.context().newCDPSession(page);
	const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
	await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

	return {
		async moveBy(deltaX, deltaY) {
			const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / STEP_DISTANCE);
			for (let step = 0; step < stepCount; step++) {
				point.x += deltaX / stepCount;
				point.y += deltaY / stepCount;
				await session.send('Input.dispatchTouchEvent', {
					type: 'touchMove',
					touchPoints: [point],
				});
			}
		},
		async release() {
			await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
			await session.detach();
		},
	};
}
