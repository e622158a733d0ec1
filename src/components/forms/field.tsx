import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '../ui/error-text';
import { Text } from '../ui/text';

/** What `form.getFieldProps` returns and every field takes. */
export type FieldProps<Value> = { value: Value; onChange: (value: Value) => void; error?: string };

type FieldLayoutProps = { label?: string; hint?: string; error?: string; children: ReactNode };

/** A control with its label above and its error, or else its hint, below. */
export function Field({ label, hint, error, children }: FieldLayoutProps): ReactElement {
	return (
		<View className="gap-1.5 px-5 py-2">
			{label ? (
				<Text variant="label" tone="muted" aria-hidden className="pt-1">
					{label}
				</Text>
			) : null}
			{children}
			<ErrorText message={error} />
			{hint && !error ? (
				<Text variant="note" tone="muted">
					{hint}
				</Text>
			) : null}
		</View>
	);
}
