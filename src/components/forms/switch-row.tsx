import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';

import { usePalette } from '@/theme/use-palette';

import { Row, type RowProps } from '../ui/row';
import type { FieldProps } from './field';

/** iOS colors the track; the other platforms color the thumb, over a translucent track. */
const IS_IOS = Platform.OS === 'ios';

type SwitchRowProps = FieldProps<boolean> &
	Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'disabled' | 'testID'>;

/** The whole row is the control. The platform's switch inside it only shows the state. */
export function SwitchRow({
	value,
	onChange,
	error: _error,
	...rowProps
}: SwitchRowProps): ReactElement {
	const palette = usePalette();
	const thumbColor = value ? palette.accent : palette.muted;
	const indicator = (
		<View
			aria-hidden
			style={{ pointerEvents: 'none', opacity: rowProps.disabled ? 0.4 : 1 }}
			{...Platform.select({ web: { inert: true } })}
		>
			<Switch
				value={value}
				trackColor={{
					true: IS_IOS ? palette.accent : `${palette.accent}66`,
					false: palette.rule,
				}}
				thumbColor={IS_IOS ? undefined : thumbColor}
				{...Platform.select({ web: { activeThumbColor: thumbColor } })}
			/>
		</View>
	);
	return (
		<Row
			{...rowProps}
			role="switch"
			aria-checked={value}
			trailing={indicator}
			onPress={() => onChange(!value)}
		/>
	);
}
