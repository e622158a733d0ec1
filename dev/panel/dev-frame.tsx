import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { DevTools } from '../dev-tools';
import { DevPanel } from './dev-panel';

const MIN_DESKTOP_WIDTH = 820;
const PHONE_CLASSES = 'h-full max-h-[860px] w-[406px] rounded-[36px] border-8 border-[#2D2920]';

/** On a desktop: a phone-sized frame beside the panel. At phone width F2 shows the panel. */
export function DevFrame({
	tools,
	children,
}: {
	tools: DevTools;
	children: ReactNode;
}): ReactElement {
	const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
	const [isPanelOpen, setIsPanelOpen] = useState(false);

	useEffect(() => {
		function togglePanel(event: KeyboardEvent): void {
			if (event.key === 'F2') setIsPanelOpen((isOpen) => !isOpen);
		}
		document.addEventListener('keydown', togglePanel, { capture: true });
		return () => document.removeEventListener('keydown', togglePanel, { capture: true });
	}, []);

	return (
		<View
			className={`flex-1 flex-row justify-center bg-chip ${isDesktop ? 'items-center gap-8 p-4' : ''}`}
		>
			<View className={`overflow-hidden bg-ground ${isDesktop ? PHONE_CLASSES : 'flex-1'}`}>
				{children}
			</View>
			{(isDesktop || isPanelOpen) && (
				<View
					role="complementary"
					aria-label="Dev panel"
					className={`overflow-hidden bg-ground ${isDesktop ? 'h-full max-h-[860px] w-[350px] rounded-sheet' : 'absolute inset-0'}`}
				>
					<DevPanel tools={tools} />
				</View>
			)}
		</View>
	);
}
