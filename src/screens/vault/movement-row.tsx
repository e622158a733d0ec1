import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { Head } from '@/core/records/head';
import type { VaultMovement } from '@/core/records/holdings';
import { getSignedVaultAmount } from '@/core/vault/movements';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

const ICONS = { opening: PiggyBank, deposit: ArrowDownToLine, withdraw: ArrowUpFromLine };

function getTypeLabel(
	{ type, closedPeriodId }: VaultMovement,
	{ t, formatMonth }: Localizer
): string {
	if (!closedPeriodId) return t(`vault.types.${type}`);
	const month = formatMonth(closedPeriodId, 'name');
	return t(type === 'deposit' ? 'vault.leftoverOf' : 'vault.deficitOf', { month });
}

type VaultMovementRowProps = { head: Head; movement: VaultMovement; onPress?: () => void };

export function VaultMovementRow({ head, movement, onPress }: VaultMovementRowProps): ReactElement {
	const localizer = useI18n();
	const { formatMoney, formatNearbyDay } = localizer;
	const { currency } = head.vault;
	const { mainCurrency } = head.settings;
	const typeLabel = getTypeLabel(movement, localizer);
	const date = formatNearbyDay(movement.day, head.currentDay);
	return (
		<Row
			variant="amount"
			testID="vault-movement"
			leading={<IconDisc icon={ICONS[movement.type]} />}
			title={movement.note || typeLabel}
			subtitle={movement.note ? `${typeLabel} · ${date}` : date}
			value={formatMoney(getSignedVaultAmount(movement), currency, { signed: true })}
			valueDetail={
				currency === mainCurrency
					? undefined
					: formatMoney(movement.amountMain, mainCurrency)
			}
			onPress={onPress}
		/>
	);
}
