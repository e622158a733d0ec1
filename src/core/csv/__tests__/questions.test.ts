import { listSignedAmounts, readCsv } from '../../../../test/csv/read-csv';

function createFile(...lines: string[]) {
	return ['Date;Amount', ...lines].join('\n');
}

describe('date order', () => {
	it('is asked when every date fits both orders', async () => {
		const { questions } = await readCsv(createFile('06/06/2027;-1', '03/04/2027;-1'));
		expect(questions).toMatchObject([{ topic: 'dateOrder', cellText: '03/04/2027' }]);
	});

	it('is asked when rows contradict each other', async () => {
		const { questions } = await readCsv(
			createFile('13/04/2027;-1', '04/13/2027;-1', '03/04/2027;-1')
		);
		expect(questions).toMatchObject([{ topic: 'dateOrder' }]);
	});

	it('is proven by a single row far into the file', async () => {
		const statement = await readCsv(
			createFile(...Array(2000).fill('03/04/2027;-1'), '03/13/2027;-1')
		);
		expect(statement.questions).toEqual([]);
		expect(statement.entries[0]?.day).toBe('2027-03-04');
	});

	it('is not asked when both orders give the same day', async () => {
		expect((await readCsv(createFile('10/10/2027;-1'))).questions).toEqual([]);
	});

	it('follows the answer', async () => {
		const statement = await readCsv(createFile('03/04/2027;-1'), { dateOrder: 'monthFirst' });
		expect(statement).toMatchObject({ questions: [], entries: [{ day: '2027-03-04' }] });
	});
});

describe('decimal mark', () => {
	it('is asked when a lone mark always precedes three digits', async () => {
		const { questions } = await readCsv(createFile('2027-06-10;-3.000', '2027-06-11;-45'));
		expect(questions).toMatchObject([{ topic: 'decimalMark', cellText: '-3.000' }]);
	});

	it('is proven by another amount in the column', async () => {
		const statement = await readCsv(createFile('2027-06-10;-3.000', '2027-06-11;-12,50'));
		expect(statement.questions).toEqual([]);
		expect(listSignedAmounts(statement)).toEqual([-300_000, -1250]);
	});

	it('follows the answer', async () => {
		const statement = await readCsv(createFile('2027-06-10;-3.000'), { decimalMark: '.' });
		expect(listSignedAmounts(statement)).toEqual([-300]);
	});
});

describe('sign', () => {
	const CARD_STATEMENT = createFile('2027-06-10;12', '2027-06-11;8', '2027-06-12;-20');

	it('is asked when no amount has a sign or a marker', async () => {
		expect((await readCsv(createFile('2027-06-10;12'))).questions).toMatchObject([
			{ topic: 'sign' },
		]);
	});

	it('is asked when most amounts are positive', async () => {
		expect((await readCsv(CARD_STATEMENT)).questions).toMatchObject([
			{ topic: 'sign', cellText: '12' },
		]);
	});

	it.each([
		['out', [-1200, -800, 2000]],
		['in', [1200, 800, -2000]],
	] as const)('follows the answer that positive amounts are money %s', async (sign, amounts) => {
		expect(listSignedAmounts(await readCsv(CARD_STATEMENT, { sign }))).toEqual(amounts);
	});
});
