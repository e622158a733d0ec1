export type DocumentRefusal =
	| 'empty'
	| 'tooLarge'
	| 'tooDeep'
	| 'truncated'
	| 'foreign'
	| 'newerVersion'
	| 'malformed'
	| 'brokenReference'
	| 'duplicateId'
	| 'periodsNotContiguous';

export class DocumentError extends Error {
	readonly refusal: DocumentRefusal;
	/** The location of the refused value, such as `transactions[12].amount`. */
	readonly path: string | undefined;

	constructor(refusal: DocumentRefusal, path?: string) {
		super(`Document refused as ${refusal} at ${path ?? 'the root'}`);
		this.refusal = refusal;
		this.path = path;
	}
}
