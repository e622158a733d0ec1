import { Scenario } from '../../../test/scenario';
import { createMemoryFileStorage } from '../../../test/storage/memory-file-storage';
import { createHeadFile } from '../head-file';
import { readMonthFiles } from '../month-file';

test('a month with a summary but no file reference is damaged', async () => {
	const headFile = { ...createHeadFile(new Scenario().ledger), name: 'head', monthFiles: {} };
	const files = createMemoryFileStorage(new Map());

	expect(await readMonthFiles(files, headFile, ['2027-06'])).toEqual({
		months: {},
		damagedMonths: ['2027-06'],
	});
});
