import * as z from 'zod';

/** One version covers the files on disk, backups and exports. */
export const FORMAT_VERSION = 1;

const newerVersionSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

export function hasNewerFormatVersion(json: unknown): boolean {
	return newerVersionSchema.safeParse(json).success;
}
