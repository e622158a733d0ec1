import { parseAmountCell } from '../amount-cell';

describe('parseAmountCell', () => {
	it.each([
		['1,234.56', '1234.56'],
		['1.234,56', '1234.56'],
		['1\u00a0234,56', '1234.56'],
		['1’234.56', '1234.56'],
		['1,23,456.00', '123456.00'],
		['１２.５０', '12.50'],
		['1.250E+01', '1.250E+01'],
		['12,-', '12'],
		['.50', '0.50'],
		['Fr. 12.50', '12.50'],
		['-110.7 €', '110.7'],
	])('reads %s as %s under either decimal mark', (text, value) => {
		expect(parseAmountCell(text)?.values).toEqual({ '.': value, ',': value });
	});

	it.each(['-12.50', '−12.50', '–12.50', '12.50-', '(12.50)', '-£12.50', '€ -12,50'])(
		'reads %s as negative',
		(text) => {
			expect(parseAmountCell(text)?.sign).toBe('-');
		}
	);

	it.each([
		['3.000', 'ambiguous'],
		['0.125', '.'],
		['12,50', ','],
		['1.000.000', ','],
		['1 000', undefined],
	])('finds in %s the decimal mark evidence %s', (text, evidence) => {
		expect(parseAmountCell(text)).toHaveProperty('evidence', evidence);
	});

	it('reads a direction marker after the number', () => {
		expect(parseAmountCell('£8.20 CR')).toMatchObject({ direction: 'in', currencyLabel: '£' });
	});

	it.each(['NaN', '#VALUE!', 'about 12', '1.2.3', '12 34', '--5', '2027-06-10', '12%'])(
		'refuses %s',
		(text) => {
			expect(parseAmountCell(text)).toBeUndefined();
		}
	);
});
