import {
	addMonths,
	getMonthOfDay,
	getMonthRange,
	intersectRanges,
	listDays,
	listMonths,
	type Day,
} from '@/core/calendar';
import { updateHead, updateMonth, type ChangeContext, type Ledger } from '@/core/ledger/ledger';
import { sumAmounts, type Minor } from '@/core/money';
import type { Asset } from '@/core/records/holdings';
import { saveTransaction } from '@/core/transactions/save';
import { getSignedVaultAmount, getVaultBalance } from '@/core/vault/movements';

import type { Random } from './random';

type AssetTemplate = Pick<Asset, 'type' | 'name' | 'symbol' | 'quantity'> & { manualValue: Minor };

const ASSET_TEMPLATES: AssetTemplate[] = [
	{
		type: 'stock',
		name: 'World ETF',
		symbol: 'VWCE:XETR',
		quantity: '112',
		manualValue: 1_456_000,
	},
	{ type: 'crypto', name: 'Bitcoin', symbol: 'BTC', quantity: '0.08', manualValue: 476_000 },
	{ type: 'cash', name: 'Savings account', manualValue: 660_000 },
];

const GOAL_STEP = 200_000;

export function addSampleGoal(ledger: Ledger): Ledger {
	const { vault, settings, currentDay } = ledger.head;
	const goal = {
		amount: (Math.ceil(getVaultBalance(vault) / GOAL_STEP) + 1) * GOAL_STEP,
		targetDate: getMonthRange(addMonths(getMonthOfDay(currentDay), 14)).lastDay,
		setOnDay: settings.installDate,
		setAt: `${settings.installDate}T00:00:00.000Z`,
	};
	return updateHead(ledger, { vault: { ...vault, goal } });
}

/** Adds a pound wallet with one top-up and one expense on `day`. */
export function addSampleWallet(ledger: Ledger, day: Day, context: ChangeContext): Ledger {
	const wallet = {
		id: context.createId(),
		name: 'London trip',
		currency: 'GBP',
		archived: false,
	};
	const topUp = {
		id: context.createId(),
		day,
		createdAt: context.timestamp,
		walletId: wallet.id,
		note: '',
	};
	const funded = updateMonth(
		updateHead(ledger, { wallets: [wallet] }),
		getMonthOfDay(day),
		() => ({
			walletMovements: [
				{
					...topUp,
					type: 'transferIn',
					amount: 25_000,
					costMain: 30_000,
					affectsBudget: false,
				},
			],
		})
	);
	const categoryId = ledger.head.categories.find(({ preset }) => preset === 'leisure')?.id;
	return saveTransaction(
		funded,
		{
			id: context.createId(),
			kind: 'expense',
			amount: 4500,
			currency: wallet.currency,
			day,
			note: 'Theatre tickets',
			walletId: wallet.id,
			categoryId,
		},
		context
	);
}

/** Adds assets with a snapshot for every day, walking backward from today's values. */
export function addSamplePortfolio(ledger: Ledger, assetCount: number, random: Random): Ledger {
	const { settings, currentDay, portfolio, vault } = ledger.head;
	const assets = Array.from({ length: assetCount }, (_, index) => ({
		...(ASSET_TEMPLATES[index] ?? {
			type: 'cash' as const,
			name: `Account ${index + 1}`,
			manualValue: random.nextInteger(50_000, 900_000),
		}),
		id: random.createId(),
		currency: settings.mainCurrency,
		includeInRunway: true,
	}));
	const walks = assets.map(({ id, type, manualValue }) => ({
		id,
		value: manualValue,
		volatility: type === 'cash' ? 0.002 : 0.02,
	}));
	const range = { firstDay: settings.installDate, lastDay: currentDay };
	const getVaultValue = (day: Day): Minor =>
		sumAmounts(
			vault.movements.filter((movement) => movement.day <= day),
			getSignedVaultAmount
		);

	let next = updateHead(ledger, { portfolio: { ...portfolio, assets } });
	for (const month of listMonths(range).reverse()) {
		const days = listDays(intersectRanges(range, getMonthRange(month)));
		const snapshots: Record<string, Record<Day, Minor>> = {
			vault: Object.fromEntries(days.map((day) => [day, getVaultValue(day)])),
		};
		for (const walk of walks) {
			const entries = [...days].reverse().map((day): [Day, Minor] => {
				const value = Math.round(walk.value);
				walk.value *= 0.9996 + (random.nextFraction() - 0.5) * walk.volatility;
				return [day, value];
			});
			snapshots[walk.id] = Object.fromEntries(entries.reverse());
		}
		next = updateMonth(next, month, () => ({ snapshots }));
	}
	return next;
}
