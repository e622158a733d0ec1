/** Simulates media damage by overwriting record files with NUL bytes. */
import { monthSchema } from '@/core/records/fields';
import { FILE_LABELS, listStoredFiles } from '@/db/file-names';
import type { FileStorage } from '@/services/files/file-storage';

async function overwriteFiles(files: FileStorage, label: string | undefined): Promise<void> {
	const storedFiles = await listStoredFiles(files);
	for (const { name } of storedFiles.filter((file) => file.label === label)) {
		await files.writeFile(name, '\0');
	}
}

export async function damageOldestMonth(files: FileStorage): Promise<void> {
	const labels = (await listStoredFiles(files)).map(({ label }) => label);
	const [oldestMonth] = labels.filter((label) => monthSchema.safeParse(label).success).sort();
	await overwriteFiles(files, oldestMonth);
}

export function damageHeadFiles(files: FileStorage): Promise<void> {
	return overwriteFiles(files, FILE_LABELS.head);
}
