import fc from 'fast-check';

import {
	checkMinor,
	convertMoney,
	convertToDecimal,
	convertToMinor,
	deriveRate,
	divideRoundingDown,
	getEqualShare,
	negateAmount,
} from '../money';

const amountArbitrary = fc.integer({ min: -1e12, max: 1e12 });
const positiveArbitrary = fc.integer({ min: 1, max: 1e9 });
const currencyArbitrary = fc.constantFrom('EUR', 'JPY');

test('an amount survives a round trip through its decimal text', () => {
	fc.assert(
		fc.property(amountArbitrary, currencyArbitrary, (amount, currency) => {
			expect(convertToMinor(convertToDecimal(amount, currency), currency)).toBe(amount);
		})
	);
});

test('division rounds down and leaves a remainder below the divisor', () => {
	fc.assert(
		fc.property(amountArbitrary, fc.integer({ min: 1, max: 62 }), (amount, divisor) => {
			const remainder = amount - divideRoundingDown(amount, divisor) * divisor;
			expect(remainder).toBeGreaterThanOrEqual(0);
			expect(remainder).toBeLessThan(divisor);
		})
	);
});

test('equal shares add up to the cent', () => {
	fc.assert(
		fc.property(amountArbitrary, fc.integer({ min: 1, max: 24 }), (amount, length) => {
			const shares = Array.from({ length }, (_, index) =>
				getEqualShare(amount, length, index)
			);
			expect(shares.reduce((total, share) => total + share)).toBe(amount);
		})
	);
});

test('a conversion equals integer arithmetic rounded half up', () => {
	fc.assert(
		fc.property(positiveArbitrary, positiveArbitrary, (amount, rateMillionths) => {
			const expected = (BigInt(amount) * BigInt(rateMillionths) + 500_000n) / 1_000_000n;
			expect(convertMoney({ amount, currency: 'USD' }, `${rateMillionths}e-6`, 'EUR')).toBe(
				Number(expected)
			);
		})
	);
});

test('a derived rate converts its source back to its target', () => {
	const moneyArbitrary = fc.record({ amount: positiveArbitrary, currency: currencyArbitrary });
	fc.assert(
		fc.property(moneyArbitrary, moneyArbitrary, (source, target) => {
			expect(convertMoney(source, deriveRate(source, target), target.currency)).toBe(
				target.amount
			);
		})
	);
});

test('a negative half rounds away from zero', () => {
	expect(convertMoney({ amount: -1, currency: 'USD' }, '0.5', 'EUR')).toBe(-1);
});

test('zero has no sign', () => {
	expect(negateAmount(0)).toBe(0);
});

test.each([0.5, 2 ** 53, Number.NaN])('%d is not an amount', (value) => {
	expect(() => checkMinor(value)).toThrow(RangeError);
});
