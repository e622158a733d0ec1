/** Closing locks a period and moves its leftover: April's 300.00 to the vault charges no pool. */
import { getById } from '../ledger/collections';
import type { ChangeContext, Ledger } from '../ledger/ledger';
import { checkMinor, type DecimalString, type Minor } from '../money';
import type { Period } from '../records/budget';
import type { Head } from '../records/head';
import { RuleError } from '../rule-error';
import { moveLeftoverToVault } from '../vault/movements';
import { listPeriodsToClose, savePeriod } from './periods';
import { saveAdjustment } from './stated-balance';
import { computePeriodTotals } from './totals';

export type CloseInput = {
	periodId: string;
	/** `vault` saves a surplus or covers a deficit; `carry` moves either to the running period. */
	destination: NonNullable<Period['leftoverDestination']>;
	/** What was really left, for a period with days that were not logged. */
	actualLeftover?: Minor;
	/** Vault currency per unit of main currency, when they differ. */
	vaultRate?: DecimalString;
};

export function assertPeriodClosable(head: Head, period: Period): void {
	if (period.state === 'closed') throw new RuleError('periodAlreadyClosed');
	if (period.lastDay >= head.currentDay) throw new RuleError('periodNotEnded');
	if (listPeriodsToClose(head)[0]?.id !== period.id) throw new RuleError('earlierPeriodOpen');
}

export function closePeriod(ledger: Ledger, input: CloseInput, context: ChangeContext): Ledger {
	const { periodId, destination, actualLeftover, vaultRate } = input;
	const period = getById(ledger.head.periods, periodId);
	assertPeriodClosable(ledger.head, period);

	let next = ledger;
	if (actualLeftover !== undefined) {
		next = saveAdjustment(next, {
			id: context.createId(),
			day: period.lastDay,
			createdAt: context.timestamp,
			reason: 'correction',
			amountMain: checkMinor(actualLeftover - computePeriodTotals(next, period).leftover),
		});
	}
	const totals = computePeriodTotals(next, period);
	next = savePeriod(next, {
		...period,
		state: 'closed',
		totals,
		leftoverDestination: destination,
	});

	const { leftover } = totals;
	if (leftover === 0 || destination === 'none') return next;
	if (destination === 'vault')
		return moveLeftoverToVault(next, { periodId, leftover, rate: vaultRate }, context);
	return saveAdjustment(next, {
		id: context.createId(),
		day: next.head.currentDay,
		createdAt: context.timestamp,
		reason: 'carriedLeftover',
		amountMain: leftover,
	});
}
