import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useMemo, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import { sortByDayDescending } from '@/core/ledger/record-order';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { VaultMovementRow } from './movement-row';
import { VaultSummary } from './vault-summary';

/** Clears the add button, which rises above the tab bar. */
const LIST_CONTENT_STYLE = { paddingBottom: 32 };

/** The summary fills most of the first screen, so rows rendered ahead would only delay it. */
const DRAW_DISTANCE = 60;

export function VaultScreen(): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	const { vault } = head;
	const movements = useMemo(() => sortByDayDescending(vault.movements), [vault.movements]);

	const goalButton = (
		<IconButton
			icon={Pencil}
			testID="vault-edit"
			label={t(vault.goal ? 'vault.goal.edit' : 'vault.goal.set')}
			onPress={() => router.navigate('/vault-goal')}
		/>
	);
	const emptyState = (
		<EmptyState
			icon={PiggyBank}
			message={t('vault.empty')}
			action={{
				label: t('vault.addExisting'),
				onPress: () => router.navigate('/vault-movement?type=opening'),
			}}
		/>
	);

	return (
		<Screen
			variant="tab"
			title={t('common.tabs.vault')}
			actions={goalButton}
			scrollable={false}
		>
			<VirtualList
				data={movements}
				drawDistance={DRAW_DISTANCE}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => (
					<VaultMovementRow
						head={head}
						movement={item}
						onPress={() =>
							router.navigate({
								pathname: '/vault-movement',
								params: { id: item.id },
							})
						}
					/>
				)}
				ListHeaderComponent={<VaultSummary head={head} />}
				ListEmptyComponent={emptyState}
				contentContainerStyle={LIST_CONTENT_STYLE}
			/>
		</Screen>
	);
}
