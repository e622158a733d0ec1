import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SelectRow } from '@/components/forms/select-row';
import type { RowProps } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useI18n } from '@/i18n/use-i18n';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow({ variant }: Pick<RowProps, 'variant'>): ReactElement {
	const { t } = useI18n();
	const { preferences } = useApp();
	const value = useStore(preferences, (state) => state.language);
	return (
		<SelectRow
			icon={Languages}
			variant={variant}
			label={t('common.language')}
			options={OPTIONS}
			value={value}
			onChange={(language) => preferences.setState({ language })}
		/>
	);
}
