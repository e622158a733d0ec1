import type { Translation } from '../../translation';
import type { runwayMessages as english } from '../en/runway';

export const runwayMessages: Translation<typeof english> = {
	title: 'Reichweite',
	label: 'Ohne neue Einnahmen',
	lastsUntil: 'Reicht bis {{date}}',
	days_one: '{{days}} Tag',
	days_other: '{{days}} Tage',
	status: {
		notEnoughData: 'Zu wenig Daten',
		noAssets: 'Keine Anlagen gezählt',
		unlimited: 'Kein Ende in Sicht',
	},
	missingDays_one:
		'Erfasse deine Ausgaben noch {{count}} Tag, um zu sehen, wie lange dein Geld reicht.',
	missingDays_other:
		'Erfasse deine Ausgaben noch {{count}} Tage, um zu sehen, wie lange dein Geld reicht.',
	progress: 'Erfasste Tage',
	hints: {
		noAssets: 'Zähle unten eine Anlage mit, um zu sehen, wie lange dein Geld reicht.',
		unlimited: 'Bei deinen derzeitigen Ausgaben reicht das Geld über 100 Jahre.',
	},
	average: {
		title: 'So entsteht der Durchschnitt',
		everyday: 'Alltagsausgaben',
		everydayHint: '{{amount}} an {{days}} erfassten Tagen',
		billsHint: '{{amount}} für die {{days}} Tage des Monats',
		total: 'Durchschnitt pro Tag',
		note: 'Umfasst bis zu 30 Tage vor heute, mit Ausgaben aus Geldbörsen und abzüglich Erstattungen.',
	},
	target: {
		title: 'Länger auskommen',
		date: 'Bis',
		placeholder: 'Datum wählen',
		required: 'Höchstens pro Tag',
		requiredHint: 'Inklusive Fixkosten',
		afterBills: 'Pro Tag nach Fixkosten',
		billsExceed: 'Schon deine Fixkosten liegen {{amount}} pro Tag darüber.',
	},
	included: 'Mitgezählte Anlagen',
	empty: 'Füge Erspartes oder Anlagen hinzu, von denen du leben könntest.',
};
