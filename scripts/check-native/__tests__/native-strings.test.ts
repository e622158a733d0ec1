import { listNativeFiles, readProjectFile } from '../native-files';

const LANGUAGE_COUNT = 6;
const APPLE_ENTRY = /^"(.+)" = "(.+)";$/gm;
const ANDROID_ENTRY = /<string name="(\w+)">(.+)<\/string>/g;
/** A literal in a position where SwiftUI or App Intents looks up a translation. */
const LOCALIZED_LITERAL =
	/(?:localized: |[tT]itle: |Dialog: |Representation\(name: |LocalizedStringResource = |(?:[dD]escription|[dD]isplayName|Label|Summary)\(\s*)"([A-Z].*?)"/g;

function readTables(suffix, entryPattern) {
	return listNativeFiles(suffix).map((filePath) =>
		Object.fromEntries(
			[...readProjectFile(filePath).matchAll(entryPattern)].map(([, key, value]) => [
				key,
				value,
			])
		)
	);
}

const listSortedKeys = (table) => Object.keys(table).sort();
const listPlaceholders = (text) => new Set(text.match(/\$\{\w+\}/g));

/** Returns the literals as keys: `\(\.$category)` becomes `${category}`. */
function listSwiftKeys(literalPattern) {
	const source = listNativeFiles('.swift').map(readProjectFile).join('\n');
	return new Set(
		[...source.matchAll(literalPattern)].map(([, literal]) =>
			literal.replace(/\\\((?:\\\.\$|\.)(\w+)\)/g, '${$1}')
		)
	);
}

describe.each([
	['Localizable.strings', APPLE_ENTRY],
	['AppShortcuts.strings', APPLE_ENTRY],
	['strings.xml', ANDROID_ENTRY],
])('%s', (suffix, entryPattern) => {
	const tables = readTables(suffix, entryPattern);

	it('has the same keys in six languages', () => {
		expect(tables.map(listSortedKeys)).toEqual(
			Array(LANGUAGE_COUNT).fill(listSortedKeys(tables[0]))
		);
	});

	it('keeps the placeholders of each key', () => {
		for (const [key, value] of tables.flatMap((table) => Object.entries(table))) {
			expect(listPlaceholders(value)).toEqual(listPlaceholders(key));
		}
	});
});

it('translates exactly the localized literals of the Swift sources', () => {
	const [table] = readTables('Localizable.strings', APPLE_ENTRY);

	expect(new Set(Object.keys(table))).toEqual(listSwiftKeys(LOCALIZED_LITERAL));
});

it('translates exactly the Siri phrases of the Swift sources', () => {
	const [table] = readTables('AppShortcuts.strings', APPLE_ENTRY);

	expect(new Set(Object.keys(table))).toEqual(listSwiftKeys(/"(.*\.applicationName.*)"/g));
});
