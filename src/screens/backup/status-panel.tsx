import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';

type StatusPanelProps = {
	icon: LucideIcon;
	title: string;
	detail: string;
	isHealthy?: boolean;
	headingLevel?: 1 | 2;
	/** The buttons. */
	children?: ReactNode;
};

/** States the condition of the user's data, with what to do about it. */
export function StatusPanel({
	icon,
	title,
	detail,
	isHealthy = false,
	headingLevel = 2,
	children,
}: StatusPanelProps): ReactElement {
	useAnnouncement(title);
	return (
		<View className="gap-3 px-5 pb-7 pt-5">
			<View
				className={`h-14 w-14 items-center justify-center self-center rounded-full ${isHealthy ? 'bg-tint' : 'bg-chip'}`}
			>
				<Icon icon={icon} tone={isHealthy ? 'accent' : 'ink'} size={26} />
			</View>
			<View testID="backup-status" className="gap-1 pb-1">
				<Text
					variant="title"
					role="heading"
					aria-level={headingLevel}
					className="text-center"
				>
					{title}
				</Text>
				<Text tone="muted" className="text-center">
					{detail}
				</Text>
			</View>
			{children}
		</View>
	);
}
