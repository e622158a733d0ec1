import type { Month } from '@/core/calendar';
import type { Ledger } from '@/core/ledger/ledger';
import type { FileStorage } from '@/services/files/file-storage';

import { FILE_LABELS, formatFileName, type CommitStamp } from './file-names';
import {
	serializeHeadFile,
	type HeadFile,
	type HeadFileDraft,
	type MonthFileReference,
} from './head-file';
import { serializeAsciiJson } from './json';
import { createTimeSlicer } from './time-slicer';

export type GenerationDraft = {
	/** Its `monthFiles` must cover every stored month that is not in `changedMonths`. */
	headFile: HeadFileDraft;
	changedMonths?: Ledger['months'];
	/** Becomes the new generation's safety copy. */
	replacedHeadFile?: HeadFile;
};

/**
 * Writes the changed months and the head under new names. Renaming the head is the commit point.
 * A failure deletes what was written, which also returns the space on a full disk.
 */
export async function writeGeneration(
	files: FileStorage,
	commitStamp: CommitStamp,
	draft: GenerationDraft
): Promise<HeadFile> {
	const headName = formatFileName(commitStamp, FILE_LABELS.head);
	const createdNames = [headName];

	async function createFile(label: string, text: string): Promise<MonthFileReference> {
		const name = formatFileName(commitStamp, label);
		createdNames.push(name);
		await files.writeFile(name, text);
		return { name, length: text.length };
	}

	async function writeMonthFiles(): Promise<HeadFile['monthFiles']> {
		const yieldIfDue = createTimeSlicer();
		const monthFiles: Record<Month, MonthFileReference> = {};
		for (const month of Object.keys(draft.headFile.head.monthSummaries)) {
			const records = draft.changedMonths?.[month];
			if (records) await yieldIfDue();
			const reference = records
				? await createFile(month, serializeAsciiJson(records))
				: draft.headFile.monthFiles[month];
			if (!reference) throw new Error(`Month ${month} is neither loaded nor stored`);
			monthFiles[month] = reference;
		}
		return monthFiles;
	}

	async function writeSafetyCopy(replaced: HeadFile): Promise<HeadFile['safetyCopy']> {
		const { name } = await createFile(FILE_LABELS.safetyCopy, serializeHeadFile(replaced));
		return { fileName: name, createdAt: new Date(commitStamp.epochMs).toISOString() };
	}

	try {
		const headFile = { ...draft.headFile, name: headName, monthFiles: await writeMonthFiles() };
		if (draft.replacedHeadFile) {
			headFile.safetyCopy = await writeSafetyCopy(draft.replacedHeadFile);
		}
		const pendingHead = await createFile(FILE_LABELS.pendingHead, serializeHeadFile(headFile));
		await files.renameFile(pendingHead.name, headName);
		return headFile;
	} catch (error) {
		await Promise.allSettled(createdNames.map((name) => files.deleteFile(name)));
		throw error;
	}
}
