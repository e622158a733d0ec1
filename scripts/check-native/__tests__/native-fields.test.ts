import * as z from 'zod';

import { getWeeklyNotificationId } from '@/core/notifications/weekly-summary';
import { inboxEntrySchema } from '@/core/outlook/inbox-entry';
import { getMorningNotificationId } from '@/core/outlook/morning';
import { OUTLOOK_VERSION, outlookSchema } from '@/core/outlook/outlook';

import { listNativeFiles, readProjectFile } from '../native-files';
import { parseSource } from '../syntax';

const JSON_TYPES = { String: 'string', Int: 'number', Int64: 'number', Minor: 'number' };

const readSources = (extension) => listNativeFiles(extension).map(readProjectFile);

/** Returns the `[name, type]` pairs of the stored properties of a struct or class. */
function listProperties(language, declarationPrefix) {
	const declaration = readSources(language === 'swift' ? '.swift' : '.kt')
		.flatMap((source) =>
			parseSource(language, source).findAll({ rule: { kind: 'class_declaration' } })
		)
		.find((node) => node.text().startsWith(declarationPrefix));
	return declaration
		.findAll({ rule: { kind: 'property_declaration' } })
		.filter((node) => !node.text().startsWith('static'))
		.map((node) =>
			node
				.text()
				.match(/(?:let|var) (\w+): (\S+)/)
				.slice(1)
		);
}

function describeSwiftType(type) {
	if (type.endsWith('?')) return { optional: describeSwiftType(type.slice(0, -1)) };
	if (type.startsWith('[')) return [describeSwiftType(type.slice(1, -1))];
	if (JSON_TYPES[type]) return JSON_TYPES[type];
	return Object.fromEntries(
		listProperties('swift', `struct ${type}:`).map(([name, propertyType]) => [
			name,
			describeSwiftType(propertyType),
		])
	);
}

function describeSchema(schema) {
	if (schema instanceof z.ZodOptional) return { optional: describeSchema(schema.unwrap()) };
	if (schema instanceof z.ZodArray) return [describeSchema(schema.element)];
	if (schema instanceof z.ZodLiteral) return typeof schema.value;
	if (!(schema instanceof z.ZodObject)) return schema.type;
	return Object.fromEntries(
		Object.entries(schema.shape).map(([name, field]) => [name, describeSchema(field)])
	);
}

describe('Swift', () => {
	it('decodes exactly the fields of the outlook that the app publishes', () => {
		expect(describeSwiftType('Outlook')).toEqual(describeSchema(outlookSchema));
	});

	it('encodes exactly the fields of an inbox entry that the app validates', () => {
		expect(describeSwiftType('InboxEntry')).toEqual(describeSchema(inboxEntrySchema));
	});

	it('supports the published outlook version', () => {
		expect(readSources('/Outlook.swift')[0]).toContain(
			`supportedVersion = ${OUTLOOK_VERSION}\n`
		);
	});

	it.each([
		['morning', getMorningNotificationId],
		['weekly', getWeeklyNotificationId],
	])('finds %s notifications by the identifier that the app gives them', (kind, getId) => {
		const [source] = readSources('/PendingNotifications.swift');
		const [, prefix] = source.match(`${kind}Prefix = "(.*)"`);

		expect(getId('2027-06-02')).toBe(`${prefix}2027-06-02`);
	});
});

describe('Kotlin', () => {
	it('decodes only category fields that the app publishes', () => {
		const [category] = describeSchema(outlookSchema).categories;
		const fields = listProperties('kotlin', 'class OutlookCategory').map(([name, type]) => [
			name,
			JSON_TYPES[type],
		]);

		expect(Object.fromEntries(fields)).toEqual({ id: category.id, name: category.name });
	});
});
