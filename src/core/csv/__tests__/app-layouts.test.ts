import { encode } from 'iconv-lite';

import { listSignedAmounts, listSkipReasons, readCsv } from '../../../../test/csv/read-csv';

const DIME_HEADER = 'Date,Note,Amount,Category,Type\n';
const CASHEW_HEADER =
	'account,amount,amount unpaid,currency,title,note,date,income,type,category name,subcategory name\r\n';
const IVY_HEADER =
	'Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,Description,Due Date\n';
const IVY_LUNCH = '2027-06-10T13:05:00,Lunch,Food,Cash,12.50,EUR,EXPENSE,,,,\n';
const ACTUAL_HEADER =
	'Account,Date,Payee,Notes,Category_Group,Category,Amount,Split_Amount,Cleared\n';

function createSectionedFile(transactionLines: string[]) {
	return [
		'# ENTITIES',
		'id,type,name',
		'a1,account,Card',
		'a2,account,Cash',
		'c1,category,Food',
		'i1,income,Job',
		'',
		'# PLANS',
		'id,entity_id,period,period_start,planned_amount',
		'',
		'# TRANSACTIONS',
		'id,from_entity_id,to_entity_id,amount,currency,timestamp,note,series_id,is_confirmed',
		...transactionLines,
		'',
		'# MARKET_VALUE_SNAPSHOTS',
		'id,entity_id,amount,currency,date',
		's1,a1,500,EUR,1812625500000',
	].join('\n');
}

describe('other apps’ exports', () => {
	it.each([
		['Buckwheat', 'amount,comment,commit_time\r\n12.5,Lunch,"10.06.27, 13:05"\r\n', ''],
		['Dime', `${DIME_HEADER}2027-06-10 11:05:00 +0000,Lunch,12.50,Food,Expense`, 'Food'],
		[
			'Cashew',
			`${CASHEW_HEADER}Bank,-12.5,,EUR,Lunch,,2027-06-10 13:05:00.000,false,default,Food,`,
			'Food',
		],
		['Ivy', encode(IVY_HEADER + IVY_LUNCH, 'utf-16'), 'Food'],
		['Actual', `${ACTUAL_HEADER}Checking,2027-06-10,,Lunch,Usual,Food,-12.5,0,Cleared`, 'Food'],
		[
			'a sectioned file',
			createSectionedFile(['t1,a1,c1,12.5,EUR,1812625500000,"Lunch",,true']),
			'Food',
		],
	])('reads a lunch from %s without a question', async (_app, content, categoryName) => {
		expect(await readCsv(content)).toMatchObject({
			entries: [
				{ day: '2027-06-10', kind: 'expense', amount: 1250, note: 'Lunch', categoryName },
			],
			questions: [],
			skippedRows: [],
		});
	});

	it('rejoins a Dime category that contains a comma', async () => {
		const { entries } = await readCsv(
			`${DIME_HEADER}2027-06-10 11:05:00 +0000,Lunch,12.50,Food, drink,Expense`
		);
		expect(entries).toMatchObject([{ kind: 'expense', categoryName: 'Food, drink' }]);
	});

	it('rounds a raw double from Cashew', async () => {
		const text = `${CASHEW_HEADER}Bank,-51.739999999999995,,EUR,Shop,,2027-06-10 13:05:00.000,false,null,,`;
		expect(listSignedAmounts(await readCsv(text))).toEqual([-5174]);
	});

	it.each([
		['transfer', '2027-06-11T09:00:00,,,Cash,0.00,EUR,TRANSFER,50.00,EUR,,'],
		['dateMissing', ',Rent,Home,Cash,900.00,EUR,EXPENSE,,,,2027-07-01T09:00:00'],
	])('skips an Ivy row as %s', async (reason, line) => {
		expect(listSkipReasons(await readCsv(IVY_HEADER + IVY_LUNCH + line))).toEqual([reason]);
	});

	it('counts the parts of an Actual split and not their parent', async () => {
		const { entries } = await readCsv(
			ACTUAL_HEADER +
				'Checking,2027-06-10,Market,(SPLIT INTO 2) ,,,0,-30,Cleared\n' +
				'Checking,2027-06-10,Market,(SPLIT 1 OF 2) Fruit,Usual,Food,-10,0,Cleared\n' +
				'Checking,2027-06-10,Market,(SPLIT 2 OF 2) ,Usual,Home,-20,0,Cleared'
		);
		expect(entries).toMatchObject([
			{ amount: 1000, note: 'Market · Fruit' },
			{ amount: 2000, note: 'Market' },
		]);
	});

	it('removes the apostrophe that Actual puts before a formula character', async () => {
		const { entries } = await readCsv(
			`${ACTUAL_HEADER}Checking,2027-06-10,,'@home,,,-5,0,Cleared`
		);
		expect(entries[0]?.note).toBe('@home');
	});

	it('takes the direction of a sectioned file from its entity types', async () => {
		const statement = await readCsv(
			createSectionedFile([
				't1,i1,a1,900,EUR,1812625500000,,,true',
				't2,c1,a1,5,EUR,1812625500000,,,true',
				't3,a1,a2,50,EUR,1812625500000,,,true',
			])
		);
		expect(statement.entries.map(({ kind }) => kind)).toEqual(['income', 'refund']);
		expect(listSkipReasons(statement)).toEqual(['transfer']);
	});
});
