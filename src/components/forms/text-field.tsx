import type { ReactElement } from 'react';

import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

type TextFieldProps = FieldProps<string> &
	Omit<InputProps, 'aria-label' | 'value' | 'onChange'> & { label: string; hint?: string };

export function TextField({
	label,
	hint,
	error,
	onChange,
	...props
}: TextFieldProps): ReactElement {
	return (
		<Field label={label} hint={hint} error={error}>
			<Input
				returnKeyType="done"
				{...props}
				aria-label={label}
				hasError={Boolean(error)}
				onChangeText={onChange}
			/>
		</Field>
	);
}
