/** Infers the date order, decimal mark and sign from every row, and asks where none proves them. */
import type { DecimalMark } from './amount-cell';
import { getOrderEvidence, type DateOrder } from './date-cell';
import type { Direction } from './keywords';
import { visitInChunks, type ProgressReporter } from './progress';
import type { ScannedRow } from './scan-rows';
import type { Question, StatementFormat } from './statement';

/** The number of rows that prove each value, and the first row that could be read either way. */
type Evidence<Value extends string> = { counts: Record<Value, number>; ambiguousRow?: ScannedRow };
type SignCounts = { negative: number; plus: number; unsigned: number };
type SignEvidence = Record<Direction | 'unmarked', SignCounts> & { positiveRow?: ScannedRow };
/** `ambiguousRow` is present when `value` is only a proposal. */
type Inference<Value> = { value: Value; ambiguousRow?: ScannedRow };

/** How signs and direction markers combine in one file. */
export type SignUsage = {
	hasNegatives: boolean;
	/** Some files write debits negative, some credits. A row with the other sign is a reversal. */
	isUsuallyNegative: Record<Direction, boolean>;
};

export type InferredFormat = {
	format: StatementFormat;
	signUsage: SignUsage;
	questions: Question[];
};

function addEvidence<Value extends string>(
	evidence: Evidence<Value>,
	finding: Value | 'ambiguous' | undefined,
	row: ScannedRow
): void {
	if (finding === 'ambiguous') evidence.ambiguousRow ??= row;
	else if (finding) evidence.counts[finding]++;
}

function createSignCounts(): SignCounts {
	return { negative: 0, plus: 0, unsigned: 0 };
}

function addSignEvidence(evidence: SignEvidence, row: ScannedRow): void {
	const counts = evidence[row.marker ?? 'unmarked'];
	if (row.amount.sign === '-') {
		counts.negative++;
	} else if (row.marker || row.directionWord !== 'transfer') {
		counts[row.amount.sign === '+' ? 'plus' : 'unsigned']++;
		if (!row.marker) evidence.positiveRow ??= row;
	}
}

function countPositives({ plus, unsigned }: SignCounts): number {
	return plus + unsigned;
}

function inferDateOrder({ counts, ambiguousRow }: Evidence<DateOrder>): Inference<DateOrder> {
	const value = counts.monthFirst > counts.dayFirst ? 'monthFirst' : 'dayFirst';
	const isProven = counts.dayFirst > 0 !== counts.monthFirst > 0;
	// No locale writes the month first with dots.
	const isDotted = counts.monthFirst === 0 && /^\d+\./.test(ambiguousRow?.date.text ?? '');
	return isProven || isDotted ? { value } : { value, ambiguousRow };
}

function inferDecimalMark({ counts, ambiguousRow }: Evidence<DecimalMark>): Inference<DecimalMark> {
	const isProven = counts['.'] > 0 !== counts[','] > 0;
	if (isProven || !ambiguousRow) return { value: counts[','] > counts['.'] ? ',' : '.' };
	// Money rarely has three decimals, so the proposal reads the lone mark as grouping.
	return { value: ambiguousRow.amount.text.includes(',') ? '.' : ',', ambiguousRow };
}

function inferSign(evidence: SignEvidence): Inference<Direction> {
	const { unmarked, positiveRow } = evidence;
	const positiveCount = countPositives(unmarked);
	// Rows that are marked as spending show the sign of spending for the unmarked rows too.
	if (unmarked.negative > 0 && countPositives(evidence.out) > evidence.out.negative) {
		return { value: 'out' };
	}
	// Most rows of a statement are spending, so a majority of negatives shows the convention.
	if (unmarked.negative + evidence.out.negative >= positiveCount) return { value: 'in' };
	if (unmarked.negative > 0) {
		const resemblesCardStatement = positiveCount >= 3 * unmarked.negative;
		return { value: resemblesCardStatement ? 'out' : 'in', ambiguousRow: positiveRow };
	}
	// Where only one direction is ever marked, the unmarked rows have the other.
	const marksIn = countPositives(evidence.in) + evidence.in.negative + unmarked.plus > 0;
	const marksOut = countPositives(evidence.out) + evidence.out.negative > 0;
	if (marksIn !== marksOut) return { value: marksIn ? 'out' : 'in' };
	return { value: 'out', ambiguousRow: positiveRow };
}

function getSignUsage({ out, in: incoming, unmarked }: SignEvidence): SignUsage {
	const isOutNegative = out.negative > 0 && out.negative >= countPositives(out);
	// Negative credits are a convention only beside positive debits, as on card statements.
	const isInNegative =
		!isOutNegative && countPositives(out) > 0 && incoming.negative > countPositives(incoming);
	return {
		hasNegatives: out.negative + incoming.negative + unmarked.negative > 0,
		isUsuallyNegative: { out: isOutNegative, in: isInNegative },
	};
}

function createQuestions(
	topic: Question['topic'],
	cell: 'date' | 'amount',
	{ ambiguousRow }: Inference<unknown>
): Question[] {
	return ambiguousRow
		? [{ topic, row: ambiguousRow.row, cellText: ambiguousRow[cell].text }]
		: [];
}

export async function inferFormat(
	rows: readonly ScannedRow[],
	reportProgress: ProgressReporter
): Promise<InferredFormat> {
	const orders: Evidence<DateOrder> = { counts: { dayFirst: 0, monthFirst: 0, yearFirst: 0 } };
	const marks: Evidence<DecimalMark> = { counts: { '.': 0, ',': 0 } };
	const signs = { out: createSignCounts(), in: createSignCounts(), unmarked: createSignCounts() };
	await visitInChunks(rows, reportProgress, (row) => {
		addEvidence(orders, getOrderEvidence(row.date), row);
		addEvidence(marks, row.amount.evidence, row);
		addSignEvidence(signs, row);
	});

	const dateOrder = inferDateOrder(orders);
	const decimalMark = inferDecimalMark(marks);
	const sign = inferSign(signs);
	return {
		format: { dateOrder: dateOrder.value, decimalMark: decimalMark.value, sign: sign.value },
		signUsage: getSignUsage(signs),
		questions: [
			...createQuestions('dateOrder', 'date', dateOrder),
			...createQuestions('decimalMark', 'amount', decimalMark),
			...createQuestions('sign', 'amount', sign),
		],
	};
}
