/** Turns untrusted text into JSON, or names the reason why it is not. */
import { parseJson } from '../json';
import { createTimeSlicer } from '../time-slicer';
import { DOCUMENT_FORMAT } from './document-context';
import { DocumentError } from './document-error';

const MAX_NESTING_DEPTH = 16;
const SCAN_CHUNK_LENGTH = 65_536;

/** Returns the number of brackets left open. Runs before `JSON.parse`, which has no depth limit. */
async function scanNesting(text: string): Promise<number> {
	const yieldIfDue = createTimeSlicer();
	let depth = 0;
	let isInString = false;
	let index = 0;

	function scanChunk(endIndex: number): void {
		for (; index < endIndex; index++) {
			const character = text[index];
			if (character === '\\') index++;
			else if (character === '"') isInString = !isInString;
			else if (isInString) continue;
			else if (character === '{' || character === '[') depth++;
			else if (character === '}' || character === ']') depth--;
			if (depth > MAX_NESTING_DEPTH) throw new DocumentError('tooDeep');
		}
	}

	while (index < text.length) {
		scanChunk(Math.min(index + SCAN_CHUNK_LENGTH, text.length));
		await yieldIfDue();
	}
	return depth;
}

export async function readJson(fileText: string): Promise<unknown> {
	// `trim` also removes a byte order mark.
	const text = fileText.trim();
	if (text === '') throw new DocumentError('empty');
	if (!/^[[{]/.test(text)) throw new DocumentError('foreign');

	const openBracketCount = await scanNesting(text);
	if (openBracketCount > 0) throw new DocumentError('truncated');
	const json = parseJson(text);
	if (json !== undefined) return json;
	throw new DocumentError(text.includes(`"${DOCUMENT_FORMAT}"`) ? 'malformed' : 'foreign');
}
