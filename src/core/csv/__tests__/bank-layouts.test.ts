import { encode } from 'iconv-lite';

import { listSignedAmounts, listSkipReasons, readCsv } from '../../../../test/csv/read-csv';

describe('bank layouts', () => {
	it.each([
		['en', 'Balance;Category;Description;Amount;Currency;Date'],
		['pt', 'Saldo;Categoria;Histórico;Valor;Moeda;Data'],
		['de', 'Kontostand;Kategorie;Auftraggeber/Empfänger;Betrag;Währung;Buchungstag'],
		['fr', 'Solde;Catégorie;Libellé;Montant;Devise;Date d’opération'],
		['it', 'Saldo;Categoria;Descrizione;Importo;Valuta;Data operazione'],
		['nl', 'Saldo;Categorie;Omschrijving;Bedrag;Munt;Datum'],
	])('proposes columns from a header in %s', async (_language, header) => {
		const { settings } = await readCsv(`${header}\n980,00;Food;Lunch;-12,50;EUR;2027-06-10`);
		expect(settings.columns).toEqual({ category: 1, note: 2, amount: 3, currency: 4, date: 5 });
	});

	it.each([
		[
			'debit and credit columns',
			'Date,Details,Debit,Credit,Balance\n01/06/2027,Cafe,3.2,,96.8\n14/06/2027,Pay,,900.0,996.8',
		],
		[
			'dashes in the unused column',
			'Date,Details,Paid out,Paid in\n14/06/2027,Cafe,3.20,-\n14/06/2027,Pay,-,900.00',
		],
		[
			'negative debits',
			'Date;Libellé;Débit;Crédit\n14/06/2027;Café;-3,20;\n14/06/2027;Paie;;900,00',
		],
		[
			'a type column and bare CR line ends',
			'Date,Description,Amount,Transaction Type\r6/12/27,Cafe,3.20,debit\r6/13/27,Pay,900.00,credit\r',
		],
		[
			'positive spending with marked credits',
			'\uFEFFDate Processed,Description,Amount,\n12-Jun-2027,Cafe,£3.20,\n13-Jun-2027,Payment,£900.00,CR',
		],
		[
			'positive spending with plus signs on credits',
			'Date,Description,Amount\n2027-06-12,Cafe,3.20\n2027-06-13,Payment,+ 900.00',
		],
		[
			'positive debits beside negative credits',
			'Date,Description,Amount,Type\n2027-06-12,Cafe,3.20,Debit\n2027-06-13,Payment,-900.00,Credit',
		],
		[
			'no header, a direction word and uneven rows',
			'20270615;Cafe;T1;Af;3,20;Incasso;x\n20270612;Werk;21817;Bij;900,00',
		],
		[
			'no header and balances before the amount',
			'555123\tEUR\t20270602\t15,00\t11,80\t-3,20\tCAFE\n555123\tEUR\t20270602\t11,80\t911,80\t900,00\tPAY',
		],
		[
			'no header and a debit and credit pair',
			'2027-06-12,Cafe,3.20,,96.80\n2027-06-13,Pay,,900.00,996.80',
		],
		[
			'a header in another language',
			'Päivä;Saaja;Määrä\n12.6.2027;Kahvila;-3,20\n13.6.2027;Palkka;900,00',
		],
		[
			'account details above the table',
			'Statement\nBalance on;30.06.2027;1.000,00\n\nDatum;Name;Betrag\n12.06.2027;Café;-3,20\n13.06.2027;Lohn;900,00',
		],
		[
			'a separator hint and blank rows',
			'sep=;\r\nDate;Note;Amount\r\n;;\n2027-06-12;Cafe;-3,20\r\n  \r\n2027-06-13;Pay;900\n;;\n',
		],
		[
			'a space before quoted cells',
			'Date, Note, Amount\n2027-06-12, "Cafe, bar", -3.20\n2027-06-13, Pay, 900.00',
		],
		[
			'positive purchases beside a negative row of another type',
			'Date,Merchant,Type,Amount\n2027-06-12,Cafe,Purchase,3.20\n2027-06-13,Bank,,-900.00',
		],
	])('reads %s', async (_layout, text) => {
		const statement = await readCsv(text);
		expect(listSignedAmounts(statement)).toEqual([-320, 90_000]);
		expect(statement).toMatchObject({ questions: [], skippedRows: [] });
	});

	it.each(['utf-8', 'windows-1252', 'utf-16', 'utf-16be'])('decodes %s', async (encoding) => {
		const text = 'Buchungstag;Empfänger;Betrag\n10.06.2027;Bäckerei Müller an der Straße;-3,20';
		const { entries } = await readCsv(encode(text, encoding));
		expect(entries[0]?.note).toBe('Bäckerei Müller an der Straße');
	});

	it('decodes UTF-8 that first occurs after a long ASCII prefix', async () => {
		const text = `Date,Note,Amount\n${'2027-06-10,Shop,-1.00\n'.repeat(5000)}2027-06-10,Café,-1.00`;
		expect((await readCsv(text)).entries.at(-1)?.note).toBe('Café');
	});

	it('joins a description that runs on into a dateless row', async () => {
		const { entries } = await readCsv(
			'Date,Description,Amount\n2027-06-10,PURCHASE,-5\n,Noodle   bar,'
		);
		expect(entries.map(({ note }) => note)).toEqual(['PURCHASE · Noodle bar']);
	});

	it.each([
		['the column name', 'Date,Withdrawals (SGD),Deposits (SGD)\n2027-06-10,5.00,', 'SGD'],
		['a symbol', 'Date,Amount\n2027-06-10,-£5.00', 'GBP'],
		[
			'the account’s column, not the merchant’s',
			'created,local_amount,local_currency,amount,currency\n2027-06-10,-6,USD,-5,GBP',
			'GBP',
		],
		['the main currency when none is stated', 'Date,Amount\n2027-06-10,-5.00', 'EUR'],
	])('takes the currency from %s', async (_source, text, currency) => {
		expect((await readCsv(text)).entries).toMatchObject([{ amount: 500, currency }]);
	});

	it('reads a dollar sign as the dollar that the user chose', async () => {
		const { entries } = await readCsv('Date,Amount\n2027-06-10,-$5.00', { currency: 'CAD' });
		expect(entries[0]?.currency).toBe('CAD');
	});

	it('reads a negative debit among positive debits as a refund', async () => {
		const { entries } = await readCsv(
			'Date,Debit,Credit\n2027-06-10,5,\n2027-06-11,6,\n2027-06-12,-5,'
		);
		expect(entries.map(({ kind }) => kind)).toEqual(['expense', 'expense', 'refund']);
	});

	it('does not take a cleared flag for the direction', async () => {
		expect(listSignedAmounts(await readCsv('Date,Amount,Flag\n2027-06-10,-5,C'))).toEqual([
			-500,
		]);
	});

	it('uses the columns that the user chose', async () => {
		const text = 'Date,Amount,Fee\n2027-06-10,-5.00,-0.30';
		expect(listSignedAmounts(await readCsv(text, { columns: { date: 0, amount: 2 } }))).toEqual(
			[-30]
		);
	});
});

describe('skipped rows', () => {
	const TABLE = 'Date,Note,Amount,Currency,Status\n2027-06-10,Total,-60.00,EUR,\n';

	it.each([
		['unsettled', 'Pending,Shop,-1.00,EUR,'],
		['unsettled', '2027-06-10,Shop,-1.00,EUR,DECLINED'],
		['balance', '2027-06-10,Saldo Anterior,100.00,EUR,'],
		['balance', 'Total,,-60.00,,'],
		['dateMissing', ',Shop,-1.00,EUR,'],
		['dateInvalid', '2027-06-31,Shop,-1.00,EUR,'],
		['amountMissing', '2027-06-10,Shop,,EUR,'],
		['amountInvalid', '2027-06-10,Shop,n/a,EUR,'],
		['amountInvalid', '2027-06-10,Shop,-12,50,EUR,booked'],
		['amountZero', '2027-06-10,Shop,0.00,EUR,'],
		['amountTooLarge', '2027-06-10,Shop,-1e30,EUR,'],
		['currencyUnknown', '2027-06-10,Shop,-1.00,BTC,'],
	])('gives the reason %s for %s', async (reason, line) => {
		expect(listSkipReasons(await readCsv(TABLE + line))).toEqual([reason]);
	});

	it('numbers rows as a spreadsheet does', async () => {
		const { skippedRows } = await readCsv(`Title\n\n${TABLE}\nnever,Shop,-1.00,EUR,`);
		expect(skippedRows[0]?.row.rowNumber).toBe(6);
	});
});
