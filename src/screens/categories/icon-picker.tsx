import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Field, type FieldProps } from '@/components/forms/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { CATEGORY_ICONS, type CategoryIconName } from '@/constants/category-icons';
import { useI18n } from '@/i18n/use-i18n';

const ICON_NAMES = Object.keys(CATEGORY_ICONS) as CategoryIconName[];

export function IconPicker({ value, onChange }: FieldProps<string>): ReactElement {
	const { t } = useI18n();

	function selectIcon(name: CategoryIconName): void {
		Keyboard.dismiss();
		onChange(name);
	}

	return (
		<Field label={t('categories.icon')}>
			<View
				role="radiogroup"
				aria-label={t('categories.icon')}
				className="-mx-1.5 flex-row flex-wrap"
			>
				{ICON_NAMES.map((name) => (
					<Pressable
						key={name}
						role="radio"
						aria-label={t(`categories.icons.${name}`)}
						aria-checked={name === value}
						onPress={() => selectIcon(name)}
						className="w-[16.66%] items-center py-1.5 active:opacity-60"
					>
						<View
							className={`h-11 w-11 items-center justify-center rounded-full ${name === value ? 'bg-accent' : 'bg-band'}`}
						>
							<Icon
								icon={CATEGORY_ICONS[name]}
								tone={name === value ? 'onAccent' : 'ink'}
							/>
						</View>
					</Pressable>
				))}
			</View>
		</Field>
	);
}
