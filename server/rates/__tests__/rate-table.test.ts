import fc from 'fast-check';

import { deriveRatesResponse, mergeRateTables } from '../rate-table';

const NOW = Date.parse('2027-06-10T12:00:00Z');

function createTable(...rows: [currency: string, unitsPerEuro: number, day?: string][]) {
	return new Map(
		rows.map(([currency, unitsPerEuro, day = '2027-06-10']) => [
			currency,
			{ unitsPerEuro, publicationTime: Date.parse(day) },
		])
	);
}

describe('deriveRatesResponse', () => {
	const mixedDates = createTable(
		['USD', 1.08, '2027-06-09'],
		['KZT', 560, '2027-06-11'],
		['MAD', 10.7, '2027-06-01']
	);

	it('gives reciprocal rates in the two directions of any pair', () => {
		const rate = fc.double({ min: 1e-6, max: 1e15, noNaN: true });
		fc.assert(
			fc.property(rate, rate, (dongPerEuro, pesosPerEuro) => {
				const table = createTable(['VND', dongPerEuro], ['COP', pesosPerEuro]);
				const forward = deriveRatesResponse(table, 'VND', NOW)!.rates.COP!;
				const backward = deriveRatesResponse(table, 'COP', NOW)!.rates.VND!;
				expect(forward * backward).toBeCloseTo(1, 14);
			})
		);
	});

	it('uses the median publication date as asOf', () => {
		expect(deriveRatesResponse(mixedDates, 'EUR', NOW)?.asOf).toBe('2027-06-09T00:00:00.000Z');
	});

	it('uses the date of the base if that is older', () => {
		expect(deriveRatesResponse(mixedDates, 'MAD', NOW)?.asOf).toBe('2027-06-01T00:00:00.000Z');
	});

	it('never dates a response after its fetch', () => {
		const table = createTable(['KZT', 560, '2027-06-11']);
		expect(deriveRatesResponse(table, 'EUR', NOW)?.asOf).toBe('2027-06-10T12:00:00.000Z');
	});
});

describe('mergeRateTables', () => {
	it('drops a rate that has not been published for over two weeks', () => {
		const latest = createTable(['USD', 1.1]);
		expect(mergeRateTables(createTable(['MAD', 10.7, '2027-05-26']), latest, NOW)).toEqual(
			latest
		);
	});
});
