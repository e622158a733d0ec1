import { findSyntaxErrorLines } from '../syntax';

describe('findSyntaxErrorLines', () => {
	it.each([
		['swift', 'struct Day {\n\tlet fund: Int\n}\n'],
		['kotlin', 'class Day {\n\tval fund: Int = 0\n}\n'],
	])('accepts valid %s', (language, source) => {
		expect(findSyntaxErrorLines(language, source)).toEqual([]);
	});

	it.each([
		['swift', 'func run() {\n\tprint("a"\n}\n'],
		['swift', 'struct Day {\n\tlet fund: Int\n'],
		['kotlin', 'fun run() {\n\tprintln("a"\n}\n'],
		['kotlin', 'class Day {\n\tval fund: Int = 0\n'],
	])('reports an unclosed bracket in %s', (language, source) => {
		expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
	});
});
