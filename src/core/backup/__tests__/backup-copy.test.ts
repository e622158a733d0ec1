import {
	formatCopyFileName,
	getNextSequenceNumber,
	groupCopiesByKey,
	parseCopies,
} from '../backup-copy';

const metadata = {
	backupKey: '0b9c1f7e-5d1a-4c8e-9f3b-2a6d7e8f9a01',
	sequenceNumber: 17,
	createdAtMs: 1_812_795_600_000,
	entryCount: 412,
	byteCount: 98_304,
};

test('a file name parses back to its metadata', () => {
	const copies = parseCopies([{ id: 'a', name: formatCopyFileName(metadata) }]);

	expect(copies).toEqual([{ fileId: 'a', ...metadata }]);
});

test.each(['Documents', 'notes.json', 'evenday_key_1_2_3.json', 'evenday_key_1_2_3_4 2.json'])(
	'ignores the unrelated file %s',
	(name) => {
		expect(parseCopies([{ id: 'a', name }])).toEqual([]);
	}
);

test('sequence numbers count per backup key', () => {
	const copies = [{ ...metadata, fileId: 'a' }];

	expect(getNextSequenceNumber(copies, metadata.backupKey)).toBe(18);
	expect(getNextSequenceNumber(copies, 'other')).toBe(1);
});

describe('groupCopiesByKey', () => {
	const copy = { ...metadata, fileId: 'a' };

	test('puts the most recently written key first', () => {
		const laterCopy = { ...copy, backupKey: 'later', createdAtMs: copy.createdAtMs + 1 };

		const keys = groupCopiesByKey([copy, laterCopy]).map((group) => group.backupKey);

		expect(keys).toEqual(['later', copy.backupKey]);
	});

	test('takes the highest sequence number as latest after the clock moved back', () => {
		const nextCopy = { ...copy, sequenceNumber: 18, createdAtMs: copy.createdAtMs - 1000 };

		expect(groupCopiesByKey([copy, nextCopy])[0]?.latestCopy).toBe(nextCopy);
	});

	test('lists a duplicate upload once', () => {
		expect(groupCopiesByKey([copy, { ...copy, fileId: 'b' }])[0]?.olderCopies).toEqual([]);
	});
});
