/**
 * An install keeps its latest copy, the last copy of each of the 14 days before it and the last
 * copy of each of the 12 months before it. Only days and months that have a copy are counted, so
 * neither an absence nor a wrong clock expires the whole history at once.
 */
import { getLocalTime, getMonthOfDay, type Day } from '../calendar';
import { listCopiesOfKey, type BackupCopy } from './backup-copy';

const RETAINED_DAY_COUNT = 14;
const RETAINED_MONTH_COUNT = 12;

type Dated = Pick<BackupCopy, 'createdAtMs'>;

function getCopyDay(copy: Dated): Day {
	return getLocalTime(new Date(copy.createdAtMs)).today;
}

function getCopyMonth(copy: Dated): string {
	return getMonthOfDay(getCopyDay(copy));
}

/**
 * Returns the `existingCopies` to delete once `newCopy` is stored.
 * Copies of other backup keys are never returned.
 */
export function selectExpiredCopies(
	existingCopies: readonly BackupCopy[],
	newCopy: Pick<BackupCopy, 'backupKey' | 'createdAtMs'>
): BackupCopy[] {
	const latestFirst = listCopiesOfKey(existingCopies, newCopy.backupKey);

	function selectLastPerBucket(
		getBucket: (copy: Dated) => string,
		bucketCount: number
	): BackupCopy[] {
		const buckets = latestFirst.map(getBucket);
		return latestFirst
			.filter((copy, index) => buckets.indexOf(getBucket(copy)) === index)
			.filter((copy) => getBucket(copy) !== getBucket(newCopy))
			.slice(0, bucketCount);
	}

	const retainedCopies = new Set([
		...selectLastPerBucket(getCopyDay, RETAINED_DAY_COUNT),
		...selectLastPerBucket(getCopyMonth, RETAINED_MONTH_COUNT),
	]);
	return existingCopies.filter(
		(copy) => copy.backupKey === newCopy.backupKey && !retainedCopies.has(copy)
	);
}
