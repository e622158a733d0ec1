import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { getCategoryIcon } from '@/constants/category-icons';
import type { Currency } from '@/core/money';
import type { Head } from '@/core/records/head';
import { getWalletChange, isWalletMovement, type WalletRecord } from '@/core/wallets/records';
import { getCategoryName } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

const MOVEMENT_ICONS = { transferIn: ArrowDownToLine, extra: Gift, transferOut: ArrowUpFromLine };

function describeRecord(
	head: Head,
	record: WalletRecord,
	t: TFunction
): { icon: LucideIcon; label: string; detail: string | undefined } {
	if (isWalletMovement(record)) {
		return {
			icon: MOVEMENT_ICONS[record.type],
			label: t(`wallets.types.${record.type}`),
			detail: record.affectsBudget ? t('log.mainBudget') : undefined,
		};
	}
	const category = head.categories.find(({ id }) => id === record.categoryId);
	const kindLabel = t(`common.kinds.${record.kind}`);
	return {
		icon: getCategoryIcon(category?.icon),
		label: category ? getCategoryName(category, t) : kindLabel,
		detail: category && record.kind === 'refund' ? kindLabel : undefined,
	};
}

type WalletRecordRowProps = {
	head: Head;
	record: WalletRecord;
	currency: Currency;
	onPress?: () => void;
};

/** Shows the amount in the wallet's `currency`, above its cost in the main currency. */
export function WalletRecordRow({
	head,
	record,
	currency,
	onPress,
}: WalletRecordRowProps): ReactElement {
	const { t, formatMoney, formatNearbyDay } = useI18n();
	const { mainCurrency } = head.settings;
	const { icon, label, detail } = describeRecord(head, record, t);
	const change = getWalletChange(record);
	const details = [record.note && label, detail, formatNearbyDay(record.day, head.currentDay)];
	return (
		<Row
			variant="amount"
			testID="wallet-record"
			leading={<IconDisc icon={icon} />}
			title={record.note || label}
			subtitle={details.filter(Boolean).join(' · ')}
			value={formatMoney(change.balance, currency, { signed: true })}
			valueDetail={
				currency === mainCurrency
					? undefined
					: formatMoney(Math.abs(change.costBasisMain), mainCurrency)
			}
			onPress={onPress}
		/>
	);
}
