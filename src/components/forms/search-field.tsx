import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';

import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Field, type FieldProps } from './field';
import { Input } from './input';

const MAX_QUERY_LENGTH = 100;

export function SearchField({
	label,
	value,
	onChange,
}: FieldProps<string> & { label: string }): ReactElement {
	const { t } = useI18n();
	const clearButton = (
		<View className="-mr-3">
			<IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
		</View>
	);
	return (
		<Field>
			<Input
				role="searchbox"
				aria-label={label}
				placeholder={label}
				value={value}
				onChangeText={onChange}
				maxLength={MAX_QUERY_LENGTH}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				leading={<Icon icon={Search} size={18} />}
				trailing={value !== '' && clearButton}
			/>
		</Field>
	);
}
