/**
 * Receives the completed fraction, from 0 to 1, between two chunks of work. The work resumes when
 * the result resolves and stops when it rejects, so the caller decides when to yield or cancel.
 */
export type ProgressReporter = (fraction: number) => void | Promise<void>;

const ITEMS_PER_CHUNK = 250;

/** Maps one stage's progress onto the interval from `start` to `end` of the whole task. */
export function scaleProgress(
	reportProgress: ProgressReporter,
	start: number,
	end: number
): ProgressReporter {
	return (fraction) => reportProgress(start + fraction * (end - start));
}

export async function visitInChunks<Item>(
	items: readonly Item[],
	reportProgress: ProgressReporter,
	visitItem: (item: Item) => void
): Promise<void> {
	for (let start = 0; start < items.length; start += ITEMS_PER_CHUNK) {
		const chunk = items.slice(start, start + ITEMS_PER_CHUNK);
		for (const item of chunk) visitItem(item);
		await reportProgress((start + chunk.length) / items.length);
	}
}

export async function mapInChunks<Item, Result>(
	items: readonly Item[],
	reportProgress: ProgressReporter,
	mapItem: (item: Item) => Result
): Promise<Result[]> {
	const results: Result[] = [];
	await visitInChunks(items, reportProgress, (item) => results.push(mapItem(item)));
	return results;
}
