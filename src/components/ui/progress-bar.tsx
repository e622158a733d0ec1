import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

type ProgressBarProps = { label: string; ratio: number; tone?: ColorName };

export function ProgressBar({ label, ratio, tone = 'accent' }: ProgressBarProps): ReactElement {
	const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="h-1.5 self-stretch overflow-hidden rounded-full bg-chip"
		>
			<View
				className="h-full rounded-full"
				style={{ width: `${percent}%`, backgroundColor: usePalette()[tone] }}
			/>
		</View>
	);
}
