import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';

import { usePalette } from '@/theme/use-palette';

import { Row, type RowProps } from '../ui/row';
import type { FieldProps } from './field';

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
	const indicator = (
		<View
			aria-hidden
			style={{ pointerEvents: 'none', opacity: rowProps.disabled ? 0.4 : 1 }}
			{...Platform.select({ web: { inert: true } })}
		>
			<Switch
				value={value}
				trackColor={{ true: palette.accent, false: palette.muted }}
				thumbColor={Platform.select({ ios: undefined, default: palette.chip })}
				{...Platform.select({ web: { activeThumbColor: palette.chip } })}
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
