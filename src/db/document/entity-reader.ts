/** Decodes a document's top-level fields, and adds the entity's path to any refusal. */
import * as z from 'zod';

import { createTimeSlicer } from '../time-slicer';
import { DocumentError } from './document-error';

const ENTITIES_PER_YIELD_CHECK = 100;

export type EntityReader = {
	readOne<Value>(field: string, decode: (json: unknown) => Value): Value;
	readEach(field: string, decode: (json: unknown) => void): Promise<void>;
	/** Refuses a duplicate `id`. */
	readAll<Item extends { id: string }>(
		field: string,
		decode: (json: unknown) => Item
	): Promise<Item[]>;
};

function convertToDocumentError(error: unknown, path: PropertyKey[]): unknown {
	if (error instanceof DocumentError) {
		const fieldPath = error.path ? [error.path] : [];
		return new DocumentError(error.refusal, z.core.toDotPath([...path, ...fieldPath]));
	}
	if (error instanceof z.ZodError) {
		const fieldPath = error.issues[0]?.path ?? [];
		return new DocumentError('malformed', z.core.toDotPath([...path, ...fieldPath]));
	}
	if (error instanceof RangeError) return new DocumentError('malformed', z.core.toDotPath(path));
	return error;
}

/** Returns a function that refuses a value of `field` that it has already received. */
export function createUniquenessCheck(field: string): (value: string) => void {
	const seenValues = new Set<string>();
	return (value) => {
		// Ids become object keys, where `constructor` or `__proto__` would name an inherited member.
		if (value in Object.prototype) throw new DocumentError('malformed', field);
		if (seenValues.has(value)) throw new DocumentError('duplicateId', field);
		seenValues.add(value);
	};
}

/** Returns a function that resolves a value of `field` to its item, and refuses an unknown id. */
export function createReferenceResolver<Item extends { id: string }>(
	field: string,
	items: readonly Item[]
): (id: string) => Item {
	const itemsById = new Map(items.map((item) => [item.id, item]));
	return (id) => {
		const item = itemsById.get(id);
		if (!item) throw new DocumentError('brokenReference', field);
		return item;
	};
}

export function createEntityReader(document: Record<string, unknown>): EntityReader {
	const yieldIfDue = createTimeSlicer();

	async function readEach(field: string, decode: (json: unknown) => void): Promise<void> {
		const entities = document[field];
		if (!Array.isArray(entities)) throw new DocumentError('malformed', field);
		for (const [index, entity] of entities.entries()) {
			if (index % ENTITIES_PER_YIELD_CHECK === 0) await yieldIfDue();
			try {
				decode(entity);
			} catch (error) {
				throw convertToDocumentError(error, [field, index]);
			}
		}
	}

	return {
		readEach,
		readOne(field, decode) {
			try {
				return decode(document[field]);
			} catch (error) {
				throw convertToDocumentError(error, [field]);
			}
		},
		async readAll(field, decode) {
			const checkUnique = createUniquenessCheck('id');
			const items: ReturnType<typeof decode>[] = [];
			await readEach(field, (json) => {
				const item = decode(json);
				checkUnique(item.id);
				items.push(item);
			});
			return items;
		},
	};
}
