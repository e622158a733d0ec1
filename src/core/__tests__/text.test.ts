import { validateName, validateNote } from '../text';

test('a name is trimmed and its spaces collapse', () => {
	expect(validateName('  Eating   out ')).toBe('Eating out');
});

test.each([
	[' ', 'nameBlank'],
	['x'.repeat(41), 'nameTooLong'],
	['CAFE', 'nameDuplicate'],
])('the name "%s" is refused as %s', (name, code) => {
	expect(() => validateName(name, ['Café'])).toThrow(code);
});

test('a note of 201 characters is refused', () => {
	expect(() => validateNote('x'.repeat(201))).toThrow('noteTooLong');
});
