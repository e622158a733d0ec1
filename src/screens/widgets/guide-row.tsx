import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';
import type { AddableSurface } from '@/services/surfaces/surface-service';

import type { Guide } from './guides';

const STEP_NUMBERS = [1, 2] as const;

function AddButton({ surface }: { surface: AddableSurface }): ReactElement {
	const { t } = useI18n();
	const { services, toasts } = useApp();

	async function requestAdd(): Promise<void> {
		const wasPromptShown = await services.surfaces.requestAdd?.(surface).catch(() => false);
		if (!wasPromptShown) toasts.showToast({ message: t('surfaces.add.noPrompt') });
	}

	return (
		<Button
			icon={Plus}
			label={t(`surfaces.add.${surface}`)}
			onPress={() => void requestAdd()}
		/>
	);
}

/** A surface that expands to the steps for adding it. */
export function GuideRow({ name, icon, addableSurface }: Guide): ReactElement {
	const { t } = useI18n();
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<>
			<Row
				title={t(`surfaces.guides.${name}.title`)}
				subtitle={t(`surfaces.guides.${name}.summary`)}
				leading={<IconDisc icon={icon} />}
				trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
			{isExpanded && (
				<View className="gap-3 border-b border-rule px-5 py-4">
					{STEP_NUMBERS.map((stepNumber) => (
						<View key={stepNumber} accessible className="flex-row gap-3">
							<Text variant="strong" tone="accent" className="w-10 text-center">
								{stepNumber}
							</Text>
							<Text className="flex-1">
								{t(`surfaces.guides.${name}.step${stepNumber}`)}
							</Text>
						</View>
					))}
					{addableSurface && <AddButton surface={addableSurface} />}
				</View>
			)}
		</>
	);
}
