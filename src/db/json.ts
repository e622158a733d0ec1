/** Returns `undefined` for malformed text, which includes any text that contains a NUL byte. */
export function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch (error) {
		if (error instanceof SyntaxError) return undefined;
		throw error;
	}
}

/**
 * Escapes every non-ASCII character, so that the text's length equals its size in bytes and a
 * truncated file is still valid UTF-8. iOS reports invalid UTF-8 as a read error.
 */
export function serializeAsciiJson(value: unknown): string {
	return JSON.stringify(value).replace(
		/[\u0080-\uffff]/g,
		(character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
	);
}

/** Serializes `fields` as a JSON object, taking each value's text from `serializeValue`. */
export function serializeFields(
	fields: object,
	serializeValue: (value: unknown) => string
): string {
	const members = Object.entries(fields)
		.filter(([, value]) => value !== undefined)
		.map(([key, value]) => `${JSON.stringify(key)}:${serializeValue(value)}`);
	return `{${members.join(',')}}`;
}
