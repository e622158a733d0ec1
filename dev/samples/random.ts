export type Random = {
	/** In [0, 1). */
	nextFraction(): number;
	/** Both bounds are inclusive. */
	nextInteger(min: number, max: number): number;
	pickItem<Item>(items: readonly Item[]): Item;
	/** In the shape of a UUID. */
	createId(): string;
};

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Park–Miller generator. */
export function createRandom(seed: number): Random {
	let state = (seed % (MODULUS - 1)) + 1;

	function nextFraction(): number {
		state = (state * MULTIPLIER) % MODULUS;
		return state / MODULUS;
	}

	const nextInteger = (min: number, max: number): number =>
		min + Math.floor(nextFraction() * (max - min + 1));

	return {
		nextFraction,
		nextInteger,
		pickItem(items) {
			const item = items[nextInteger(0, items.length - 1)];
			if (item === undefined) throw new RangeError('items must not be empty');
			return item;
		},
		createId: () =>
			'xx-x-x-x-xxx'.replaceAll('x', () =>
				nextInteger(0, 0xffff).toString(16).padStart(4, '0')
			),
	};
}
