import type { Translation } from '../../translation';
import type { recurringMessages as english } from '../en/recurring';

export const recurringMessages: Translation<typeof english> = {
	title: 'Wiederkehrend',
	add: 'Fixkosten oder Einnahme hinzufügen',
	empty: 'Trage Einnahmen und Fixkosten einmal ein, danach zählen sie von selbst.',
	thisMonth: 'Dieser Monat',
	total: 'Übrig nach Fixkosten',
	paused: 'Pausiert',
	schedule: '{{frequency}} · fällig am {{date}}',
	needsRate: 'Kurs fehlt',
	freeLimit:
		'{{limit}} wiederkehrende Posten sind kostenlos, Einnahmen mitgezählt. Mit Premium gibt es kein Limit.',
	kinds: {
		expense: 'Fixkosten',
		income: 'Einnahme',
	},
	new: {
		expense: 'Neue Fixkosten',
		income: 'Neue Einnahme',
	},
	amountHint: {
		expense: 'Was du jedes Mal zahlst',
		income: 'Was du jedes Mal bekommst',
	},
	namePlaceholder: {
		expense: 'Miete, Handy, Versicherung …',
		income: 'Gehalt, Rente …',
	},
	dayOfMonth: 'Tag im Monat',
	nextDue: 'Nächster Termin',
	shortMonths: 'In kürzeren Monaten gilt der letzte Tag.',
	noCategory: 'Keine',
	start: {
		question: 'Ab wann soll es zählen?',
		thisMonth: 'Ab diesem Monat',
		nextMonth: 'Ab nächstem Monat',
		nextDate: 'Ab dem nächsten Termin',
		passed: 'Zählt rückwirkend ab {{date}}',
		firstDue: 'Erstmals fällig am {{date}}',
		required: 'Wähle, ab wann es zählen soll.',
	},
	reserve: {
		thisPeriod: 'Legt {{amount}} pro Monat zurück',
		nextPeriod: 'Legt ab nächstem Monat je {{amount}} zurück',
		due: 'Belastet diesen Monat mit {{amount}}',
		shareHint: 'In gleichen Anteilen bis zur Fälligkeit.',
		dueHint: 'Diesen Monat fällig, und noch ist nichts zurückgelegt.',
		soFar: 'In früheren Monaten wurden {{amount}} zurückgelegt.',
	},
	pause: 'Pausieren',
	pauseHint: 'Termine entfallen, bis du fortsetzt.',
	pauseReserveHint: 'Termine entfallen, und das Zurückgelegte fließt in diesen Monat zurück.',
	rateFollowsMarket:
		'Der Kurs folgt dem Markt und wird für jeden Eintrag am Fälligkeitstag festgeschrieben.',
	rateOptional:
		'Du kannst ohne Kurs speichern. Der Posten wartet dann unter „Heute“ und zählt, sobald er einen hat.',
	editHint:
		'Änderungen gelten für Termine ab morgen. Frühere Einträge bearbeitest du unter „Ausgaben“.',
	saved: '„{{name}}“ gespeichert',
	deleted: '„{{name}}“ gelöscht',
	totalIncomplete: 'Ohne Posten, denen der Kurs fehlt',
	posted: 'Diesen Monat schon gebucht',
	postedHint:
		'Diese Einträge zählen weiter, wenn du ihren Posten änderst oder löschst. Öffne einen, um auch ihn zu ändern oder zu löschen.',
};
