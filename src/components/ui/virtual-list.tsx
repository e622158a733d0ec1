import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** How far beyond the screen rows are rendered, in points. */
const DRAW_DISTANCE = 250;
/** By default FlashList scrolls to follow its first row, which moves the header out of view. */
const SCROLL_ANCHORING = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
	return (
		<FlashList
			drawDistance={DRAW_DISTANCE}
			maintainVisibleContentPosition={SCROLL_ANCHORING}
			{...props}
		/>
	);
}
