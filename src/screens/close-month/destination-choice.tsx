import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Vault from 'lucide-react-native/icons/vault';
import { useCallback, type ReactElement } from 'react';

import { ChoiceList } from '@/components/forms/choice-list';
import { Band } from '@/components/ui/band';
import { closePeriod, type CloseInput } from '@/core/budget/close';
import type { LedgerChange } from '@/core/ledger/ledger';
import type { Head } from '@/core/records/head';
import { getVaultBalance } from '@/core/vault/movements';
import { useChangePreview, type ChangePreview } from '@/hooks/use-change-preview';
import { useFundEffectText } from '@/hooks/use-fund-effect-text';
import { useI18n } from '@/i18n/use-i18n';

import type { CloseDraft } from './use-close-form';

type Destination = CloseInput['destination'];

function useClosePreview(
	{ periodId, actualLeftover, vaultRate }: CloseDraft,
	destination: Destination
): ChangePreview | undefined {
	return useChangePreview(
		useCallback<LedgerChange>(
			(ledger, context) =>
				closePeriod(ledger, { periodId, destination, actualLeftover, vaultRate }, context),
			[periodId, destination, actualLeftover, vaultRate]
		)
	);
}

type DestinationChoiceProps = {
	head: Head;
	draft: CloseDraft;
	kind: 'surplus' | 'deficit';
	onChange: (destination: Destination) => void;
};

/** The destinations of a leftover, each with the figure that it would lead to. */
export function DestinationChoice({
	head,
	draft,
	kind,
	onChange,
}: DestinationChoiceProps): ReactElement {
	const localizer = useI18n();
	const { t, formatMoney } = localizer;
	const vaultAfter = useClosePreview(draft, 'vault')?.ledger.head.vault;
	const carryPreview = useClosePreview(draft, 'carry');
	const effectText = useFundEffectText(carryPreview);
	const formatBalance = (vault: Head['vault']): string =>
		formatMoney(getVaultBalance(vault), vault.currency);
	const label = t(`history.close.${kind}.question`);
	return (
		<>
			<Band label={label} />
			<ChoiceList<Destination>
				label={label}
				value={draft.destination}
				onChange={onChange}
				options={[
					{
						value: 'vault',
						icon: Vault,
						label: t(`history.close.${kind}.vault`),
						description: vaultAfter
							? t('history.close.vaultEffect', {
									before: formatBalance(head.vault),
									after: formatBalance(vaultAfter),
								})
							: t('history.close.vaultBalance', {
									amount: formatBalance(head.vault),
								}),
					},
					{
						value: 'carry',
						icon: CalendarArrowUp,
						label: t(`history.close.${kind}.carry`),
						description: effectText,
					},
					{
						value: 'none',
						icon: CircleSlash,
						label: t('history.close.none'),
						description: t('history.close.noneEffect'),
					},
				]}
			/>
		</>
	);
}
