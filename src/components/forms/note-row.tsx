import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/use-palette';

import { ErrorText } from '../ui/error-text';
import { Icon } from '../ui/icon';
import type { FieldProps } from './field';

type NoteRowProps = FieldProps<string> & { placeholder?: string; onSubmitEditing: () => void };

export function NoteRow({
	value,
	onChange,
	error,
	placeholder,
	onSubmitEditing,
}: NoteRowProps): ReactElement {
	const { t } = useI18n();
	const palette = usePalette();
	return (
		<View className="border-y border-rule px-5 web:focus-within:bg-band">
			<View className="flex-row items-center gap-3">
				<Icon icon={Pencil} />
				<TextInput
					aria-label={t('common.note')}
					aria-invalid={Boolean(error)}
					placeholder={placeholder ?? t('common.addNote')}
					placeholderTextColor={palette.muted}
					cursorColor={palette.accent}
					value={value}
					onChangeText={onChange}
					onSubmitEditing={onSubmitEditing}
					returnKeyType="done"
					className="min-h-13 min-w-0 flex-1 px-0 font-regular text-input text-ink web:text-ellipsis web:outline-none"
				/>
			</View>
			<ErrorText message={error} className="pb-2" />
		</View>
	);
}
