/** Text files in one flat directory. Every method rejects on an I/O error. */
export type FileStorage = {
	listFileNames(): Promise<string[]>;
	/** Resolves to `undefined` when the file does not exist. */
	readFile(name: string): Promise<string | undefined>;
	/** Resolves to the size in bytes, or to `undefined` when the file does not exist. */
	getFileSize(name: string): Promise<number | undefined>;
	/** Neither atomic nor flushed: a crash can leave the file truncated or zero-filled. */
	writeFile(name: string, text: string): Promise<void>;
	/** Atomic. `newName` must not exist. */
	renameFile(name: string, newName: string): Promise<void>;
	/** Does nothing when the file does not exist. */
	deleteFile(name: string): Promise<void>;
};
