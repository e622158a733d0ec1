/** Rules for the names and notes that users type, shared by forms and changes. */
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './records/fields';
import { RuleError } from './rule-error';

/** Removes case and accents for comparison: `Café` and `CAFE` both become `cafe`. */
export function normalizeText(text: string): string {
	return text
		.normalize('NFD')
		.replace(/[\u0300-\u036f]/g, '')
		.toLowerCase()
		.replaceAll('ß', 'ss');
}

/** Returns the trimmed name. Throws if it is blank, too long or one of `existingNames`. */
export function validateName(text: string, existingNames: readonly string[] = []): string {
	const name = text.trim().replace(/\s+/g, ' ');
	if (name === '') throw new RuleError('nameBlank');
	if (name.length > MAX_NAME_LENGTH) throw new RuleError('nameTooLong');
	if (existingNames.map(normalizeText).includes(normalizeText(name))) {
		throw new RuleError('nameDuplicate');
	}
	return name;
}

/** Returns the trimmed note. Throws if it is too long. */
export function validateNote(text: string): string {
	const note = text.trim();
	if (note.length > MAX_NOTE_LENGTH) throw new RuleError('noteTooLong');
	return note;
}
