/** A head file holds the ledger's head and references every other file of its generation. */
import * as z from 'zod';

import type { Ledger } from '@/core/ledger/ledger';
import { countSchema, monthSchema, timestampSchema } from '@/core/records/fields';
import { headSchema } from '@/core/records/head';
import type { FileStorage } from '@/services/files/file-storage';

import { FORMAT_VERSION, hasNewerFormatVersion } from './format-version';
import { parseJson, serializeAsciiJson, serializeFields } from './json';

const headFileSchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	/** The name under which this head was committed. */
	name: z.string(),
	head: headSchema,
	monthFiles: z.record(monthSchema, z.object({ name: z.string(), length: countSchema })),
	safetyCopy: z.object({ fileName: z.string(), createdAt: timestampSchema }).optional(),
	/** Changes saved after this instant were lost. Kept until the user has been told. */
	rolledBackTo: timestampSchema.optional(),
	/** Files up to this sequence were replaced while they could not be opened. They never expire. */
	preservedSequence: countSchema.optional(),
});

export type HeadFile = z.infer<typeof headFileSchema>;
export type HeadFileDraft = Omit<HeadFile, 'name'>;
export type MonthFileReference = HeadFile['monthFiles'][string];

type HeadFileResult =
	| { status: 'valid'; headFile: HeadFile }
	| { status: 'damaged' }
	| { status: 'newerVersion' };

export function createHeadFile({ head }: Ledger): HeadFileDraft {
	return { formatVersion: FORMAT_VERSION, head, monthFiles: {} };
}

export async function readHeadFile(files: FileStorage, name: string): Promise<HeadFileResult> {
	const json = parseJson((await files.readFile(name)) ?? '');
	const result = headFileSchema.safeParse(json);
	if (result.success) return { status: 'valid', headFile: result.data };
	return { status: hasNewerFormatVersion(json) ? 'newerVersion' : 'damaged' };
}

/** Periods and vault movements are most of a head's text, and few commits change them. */
const textByHeadField = new WeakMap<object, string>();

function serializeHeadField(value: unknown): string {
	if (typeof value !== 'object' || value === null) return serializeAsciiJson(value);
	const text = textByHeadField.get(value) ?? serializeAsciiJson(value);
	textByHeadField.set(value, text);
	return text;
}

export function serializeHeadFile(headFile: HeadFile): string {
	const headText = serializeFields(headFile.head, serializeHeadField);
	return serializeFields(headFile, (value) =>
		value === headFile.head ? headText : serializeAsciiJson(value)
	);
}
