/**
 * Pairs a file's entries with existing records, strictest rule first. A record matches at most one
 * entry: of two identical rows of 3.20 and one logged coffee, one row is new.
 */
import { addDays, getMonthOfDay } from '../calendar';
import { scaleProgress, visitInChunks, type ProgressReporter } from '../csv/progress';
import type { StatementEntry } from '../csv/statement';
import { appendToGroup } from '../groups';
import type { Currency, Minor } from '../money';
import { normalizeText } from '../text';
import type { MatchCandidate, MatchType } from './match-candidates';

/** An entry and a candidate match if they share a key and `accepts`, where present, agrees. */
type MatchRule = {
	getEntryKey: (entry: StatementEntry) => string | undefined;
	listCandidateKeys: (candidate: MatchCandidate) => string[];
	accepts?: (entry: StatementEntry, candidate: MatchCandidate) => boolean;
};

/** The days from a record to its bank row, nearest first. Banks book card payments late. */
const DAY_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5];
const OFFSET_LIMITS: Record<MatchType, { min: number; max: number }> = {
	imported: { min: 0, max: 0 },
	entry: { min: -1, max: 4 },
	recurring: { min: -5, max: 5 },
	vault: { min: -4, max: 4 },
	wallet: { min: -4, max: 4 },
};

/** How far a row may differ from a record, in percent of the record's main-currency amount. */
const TOLERANCES = { namedRecurringItem: 25, recurringIncome: 10, foreignCurrency: 3 };

function formatKey(
	dayOrMonth: string,
	isOutgoing: boolean,
	amount: Minor | '',
	currency: Currency
): string {
	return `${dayOrMonth} ${isOutgoing ? '-' : '+'}${amount} ${currency}`;
}

/** Stored on the transaction, so that its row is recognised even after the transaction is edited. */
export function getImportKey({ day, kind, amount, currency }: StatementEntry): string {
	return formatKey(day, kind === 'expense', amount, currency);
}

function isOffsetAllowed({ type }: MatchCandidate, dayOffset: number): boolean {
	return dayOffset >= OFFSET_LIMITS[type].min && dayOffset <= OFFSET_LIMITS[type].max;
}

function getCandidateKey(candidate: MatchCandidate, dayOffset: number): string {
	const { day, isOutgoing, amount, currency, importKey } = candidate;
	const rowDay = dayOffset === 0 ? day : addDays(day, dayOffset);
	return importKey ?? formatKey(rowDay, isOutgoing, amount, currency);
}

const SAME_ID_RULE: MatchRule = {
	getEntryKey: (entry) => entry.exportDetails?.id,
	listCandidateKeys: ({ transactionId }) => (transactionId ? [transactionId] : []),
};

const SAME_NOTE_RULE: MatchRule = {
	getEntryKey: (entry) => getImportKey(entry) + entry.note,
	listCandidateKeys: (candidate) => [getCandidateKey(candidate, 0) + candidate.note],
};

function createSameAmountRule(dayOffset: number): MatchRule {
	return {
		getEntryKey: getImportKey,
		listCandidateKeys: (candidate) =>
			isOffsetAllowed(candidate, dayOffset) ? [getCandidateKey(candidate, dayOffset)] : [],
	};
}

function containsItemName(entry: StatementEntry, candidate: MatchCandidate): boolean {
	return normalizeText(entry.note).includes(normalizeText(candidate.note));
}

function getTolerance(entry: StatementEntry, candidate: MatchCandidate): number {
	if (candidate.type === 'recurring') {
		if (containsItemName(entry, candidate)) return TOLERANCES.namedRecurringItem;
		if (!candidate.isOutgoing) return TOLERANCES.recurringIncome;
	}
	return candidate.currency === entry.currency ? 0 : TOLERANCES.foreignCurrency;
}

function isAmountSimilar(entry: StatementEntry, candidate: MatchCandidate): boolean {
	const { amountMain } = candidate;
	if (amountMain === undefined) return false;
	return 100 * Math.abs(entry.amount - amountMain) <= getTolerance(entry, candidate) * amountMain;
}

/** Pay and bills vary from month to month, and a bank converts at its own rate. */
function createSimilarAmountRule(mainCurrency: Currency): MatchRule {
	return {
		getEntryKey: ({ day, kind, currency }) => formatKey(day, kind === 'expense', '', currency),
		listCandidateKeys: (candidate) => {
			const { type, day, isOutgoing, currency } = candidate;
			const mayDiffer =
				type === 'recurring' || (type !== 'imported' && currency !== mainCurrency);
			if (!mayDiffer) return [];
			return DAY_OFFSETS.filter((dayOffset) => isOffsetAllowed(candidate, dayOffset)).map(
				(dayOffset) => formatKey(addDays(day, dayOffset), isOutgoing, '', mainCurrency)
			);
		},
		accepts: isAmountSimilar,
	};
}

/** An item's day is often only a default, so pay and named bills match throughout their month. */
function createSameMonthRule(mainCurrency: Currency): MatchRule {
	return {
		getEntryKey: ({ day, kind, currency }) =>
			formatKey(getMonthOfDay(day), kind === 'expense', '', currency),
		listCandidateKeys: ({ type, day, isOutgoing }) =>
			type === 'recurring'
				? [formatKey(getMonthOfDay(day), isOutgoing, '', mainCurrency)]
				: [],
		accepts: (entry, candidate) =>
			(!candidate.isOutgoing || containsItemName(entry, candidate)) &&
			isAmountSimilar(entry, candidate),
	};
}

/** Removing the result from the end of `bucket` keeps a file of identical rows linear. */
function takeCandidate(
	bucket: MatchCandidate[],
	usedCandidates: ReadonlySet<MatchCandidate>,
	accepts: (candidate: MatchCandidate) => boolean
): MatchCandidate | undefined {
	const index = bucket.findLastIndex((item) => !usedCandidates.has(item) && accepts(item));
	return index === -1 ? undefined : bucket.splice(index, 1)[0];
}

export async function matchEntries(
	entries: readonly StatementEntry[],
	candidates: readonly MatchCandidate[],
	mainCurrency: Currency,
	reportProgress: ProgressReporter
): Promise<Map<StatementEntry, MatchCandidate>> {
	const matches = new Map<StatementEntry, MatchCandidate>();
	const usedCandidates = new Set<MatchCandidate>();

	async function applyRule(rule: MatchRule, reportRuleProgress: ProgressReporter): Promise<void> {
		const buckets = new Map<string | undefined, MatchCandidate[]>();
		await visitInChunks(candidates, scaleProgress(reportRuleProgress, 0, 0.5), (candidate) => {
			if (usedCandidates.has(candidate)) return;
			for (const key of rule.listCandidateKeys(candidate))
				appendToGroup(buckets, key, candidate);
		});
		if (buckets.size === 0) return;
		await visitInChunks(entries, scaleProgress(reportRuleProgress, 0.5, 1), (entry) => {
			const bucket = matches.has(entry) ? undefined : buckets.get(rule.getEntryKey(entry));
			if (!bucket) return;
			const match = takeCandidate(
				bucket,
				usedCandidates,
				(item) => rule.accepts?.(entry, item) ?? true
			);
			if (!match) return;
			matches.set(entry, match);
			usedCandidates.add(match);
		});
	}

	const rules = [
		SAME_ID_RULE,
		SAME_NOTE_RULE,
		...DAY_OFFSETS.map(createSameAmountRule),
		createSimilarAmountRule(mainCurrency),
		createSameMonthRule(mainCurrency),
	];
	for (const [index, rule] of rules.entries()) {
		await applyRule(
			rule,
			scaleProgress(reportProgress, index / rules.length, (index + 1) / rules.length)
		);
	}
	return matches;
}
