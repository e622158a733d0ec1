/**
 * Onboarding's combined bill stands for several bank rows: rent of 700.00 and internet of 45.00
 * are both part of "Bills" of 900.00, although neither matches it.
 */
import { getPeriodOfDay } from '../budget/periods';
import { listDays, type Day } from '../calendar';
import type { ProgressReporter } from '../csv/progress';
import type { StatementEntry } from '../csv/statement';
import { appendToGroup } from '../groups';
import { sumAmounts, type Minor } from '../money';
import type { Head } from '../records/head';
import { normalizeText } from '../text';
import type { MatchCandidate } from './match-candidates';

export type CombinedBill = Omit<MatchCandidate, 'type'> & { type: 'billPart' };

/** A probable part starts unselected. Any other stays selected, with a warning. */
type BillPart = { bill: CombinedBill; isProbable: boolean };

type UnmatchedRecords = {
	entries: readonly StatementEntry[];
	candidates: readonly MatchCandidate[];
};

/** Housing, utilities, telecoms, insurance and subscriptions, normalised, in the six languages. */
const BILL_WORD_PATTERNS = [
	/\b(rent|landlord|mortgage|utilities|electric(ity)?|energy|internet|broadband|insurance|council tax|subscriptions?|standing order|bills)\b/,
	/\b(aluguel|condominio|energia|conta de (luz|agua)|iptu|seguros?|assinatura|mensalidade)\b/,
	/miete\b|versicherung|\b(vermieter|nebenkosten|strom|stadtwerke|rundfunk|dauerauftrag)/,
	/\b(loyer|electricite|assurances?|mutuelle|abonnement)\b/,
	/\b(affitto|mutuo|bolletta|utenze|assicurazion[ei]|abbonamento)\b/,
	/verzekering|\b(huur|hypotheek|energie)\b/,
];

/** In percent of the combined bill. */
const THRESHOLDS = { minPossiblePart: 3, minProbablePart: 20, maxTotal: 125 };

function hasBillWord({ note, categoryName }: StatementEntry): boolean {
	const text = normalizeText(`${note} ${categoryName}`);
	return BILL_WORD_PATTERNS.some((pattern) => pattern.test(text));
}

function reachesPercent(entry: StatementEntry, billMain: Minor, percent: number): boolean {
	return 100 * entry.amount >= percent * billMain;
}

/** Selects rows with a bill's word, then large rows that still fit, then the exact remainder. */
function selectProbableParts(
	entries: readonly StatementEntry[],
	billMain: Minor
): Set<StatementEntry> {
	const largestFirst = [...entries].sort((left, right) => right.amount - left.amount);
	const rules: ((entry: StatementEntry, newTotal: Minor) => boolean)[] = [
		(entry, newTotal) => 100 * newTotal <= THRESHOLDS.maxTotal * billMain && hasBillWord(entry),
		(entry, newTotal) =>
			newTotal <= billMain && reachesPercent(entry, billMain, THRESHOLDS.minProbablePart),
		(_entry, newTotal) => newTotal === billMain,
	];

	const parts = new Set<StatementEntry>();
	let total = 0;
	for (const isPart of rules) {
		for (const entry of largestFirst) {
			if (parts.has(entry) || !isPart(entry, total + entry.amount)) continue;
			parts.add(entry);
			total += entry.amount;
		}
	}
	return parts;
}

function listBillParts(
	bill: CombinedBill,
	entries: readonly StatementEntry[]
): [StatementEntry, BillPart][] {
	const billMain = bill.amountMain ?? 0;
	const probableParts = selectProbableParts(entries, billMain);
	const uncoveredMain = billMain - sumAmounts([...probableParts], ({ amount }) => amount);
	const isPossiblePart = (entry: StatementEntry): boolean =>
		uncoveredMain > 0 && reachesPercent(entry, billMain, THRESHOLDS.minPossiblePart);
	return entries
		.filter((entry) => probableParts.has(entry) || isPossiblePart(entry))
		.map((entry) => [entry, { bill, isProbable: probableParts.has(entry) }]);
}

/** Finds the rows that the combined bill of their period probably or possibly covers. */
export async function findBillParts(
	head: Head,
	{ entries, candidates }: UnmatchedRecords,
	reportProgress: ProgressReporter
): Promise<Map<StatementEntry, BillPart>> {
	const item = head.recurringItems.find(({ isCombined }) => isCombined);
	if (!item) return new Map();

	const billsByDay = new Map<Day, CombinedBill>();
	for (const candidate of candidates.filter(({ recurringId }) => recurringId === item.id)) {
		const bill: CombinedBill = { ...candidate, type: 'billPart' };
		for (const day of listDays(getPeriodOfDay(head, bill.day))) billsByDay.set(day, bill);
	}

	const entriesByBill = new Map<CombinedBill, StatementEntry[]>();
	for (const entry of entries) {
		const bill = billsByDay.get(entry.day);
		if (bill && entry.kind === 'expense' && entry.currency === head.settings.mainCurrency) {
			appendToGroup(entriesByBill, bill, entry);
		}
	}

	const parts = new Map<StatementEntry, BillPart>();
	for (const [index, [bill, periodEntries]] of [...entriesByBill].entries()) {
		await reportProgress(index / entriesByBill.size);
		for (const [entry, part] of listBillParts(bill, periodEntries)) parts.set(entry, part);
	}
	return parts;
}
