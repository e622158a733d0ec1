import type { Translation } from '../../translation';
import type { historyMessages as english } from '../en/history';

export const historyMessages: Translation<typeof english> = {
	budget: 'Budget',
	spent: 'Ausgegeben',
	saved: 'Gespart',
	overspent: 'Überzogen',
	leftover: 'Restbetrag',
	shortfall: 'Fehlbetrag',
	left: 'Noch {{amount}}',
	states: {
		running: 'Dieser Monat',
		ended: 'Noch offen',
		closed: 'Abgeschlossen',
		beforeSetup: 'Vor deinem Start',
	},
	dayCounts: {
		under_one: '{{count}} Tag im Budget',
		under_other: '{{count}} Tage im Budget',
		over_one: '{{count}} Tag darüber',
		over_other: '{{count}} Tage darüber',
		notLogged_one: '{{count}} nicht erfasst',
		notLogged_other: '{{count}} nicht erfasst',
	},
	day: {
		under: '{{amount}} unter Budget',
		over: '{{amount}} über Budget',
	},
	firstMonth: 'Das ist dein erster Monat. Der nächste beginnt am {{date}}.',
	locked_one: '{{count}} früherer Monat ist auf diesem Handy gespeichert.',
	locked_other: '{{count}} frühere Monate sind auf diesem Handy gespeichert.',
	unlock: 'Mit Premium alle Monate sehen',
	unavailableMonth: 'Dieser Monat ist nicht verfügbar.',
	open: 'Deine Monate ansehen',
	previousMonth: 'Vorheriger Monat',
	nextMonth: 'Nächster Monat',
	summary: 'Übersicht',
	adjustmentsHint: 'Korrekturen, Überträge und Geldbörsen',
	beforeSetup: 'Dieser Monat liegt vor deinem Start mit Evenday und hat deshalb kein Budget.',
	destinations: {
		surplus: {
			vault: 'In den Tresor eingezahlt',
			carry: 'Übertragen',
			none: 'Nicht übernommen',
		},
		deficit: {
			vault: 'Aus dem Tresor gedeckt',
			carry: 'Übertragen',
			none: 'Nicht übernommen',
		},
	},
	eachDay: 'Tag für Tag',
	byCategory: 'Ausgaben nach Kategorie',
	previousAmount: '{{month}}: {{amount}}',
	noCategory: 'Ohne Kategorie',
	categoriesHint:
		'Enthält Ausgaben aus Geldbörsen, verteilte Käufe und reine Verlaufseinträge. Sie zählen nicht als Tagesausgaben.',
	noEntries: 'Keine Einträge in diesem Monat',
	close: {
		title: 'Monat abschließen',
		done: 'Der {{month}} ist abgeschlossen.',
		remaining_one: 'Es ist noch {{count}} Monat offen.',
		remaining_other: 'Es sind noch {{count}} Monate offen.',
		notLogged_one: '{{count}} Tag wurde nicht erfasst.',
		notLogged_other: '{{count}} Tage wurden nicht erfasst.',
		actualQuestion: 'Was war am Monatsende ({{date}}) wirklich übrig?',
		actualLabel: 'Was wirklich übrig war',
		recorded: 'Deine Einträge allein ergeben {{amount}}. Eine Schätzung genügt.',
		surplus: {
			question: 'Wohin damit?',
			vault: 'In den Tresor einzahlen',
			carry: 'In den laufenden Monat übertragen',
		},
		deficit: {
			question: 'Wie ausgleichen?',
			vault: 'Aus dem Tresor decken',
			carry: 'Vom laufenden Monat abziehen',
		},
		none: 'Nicht übernehmen',
		noneEffect: 'Tresor und Budget bleiben, wie sie sind',
		vaultEffect: 'Danach {{after}} statt {{before}}',
		vaultBalance: 'Er enthält {{amount}}',
		footnote:
			'Ein abgeschlossener Monat lässt sich nicht mehr ändern. Trage Fehlendes vorher nach.',
	},
	balance: {
		sign: 'Im Plus oder im Minus',
		left: 'Im Plus',
		short: 'Im Minus',
		recorded: 'Laut deinen Einträgen',
		difference: 'Korrektur',
		footnote:
			'In diesem Betrag sind alle bisherigen Ausgaben schon berücksichtigt. Was du später für einen Tag vor heute nachträgst, steht nur im Verlauf.',
		saved: 'Saldo auf {{amount}} gesetzt',
		closeFirst_one:
			'Schließe zuerst den beendeten Monat ab, damit sein Restbetrag nicht doppelt zählt.',
		closeFirst_other:
			'Schließe zuerst die {{count}} beendeten Monate ab, damit ihre Restbeträge nicht doppelt zählen.',
	},
	unknown: 'Unbekannt',
	notLoggedSpent: 'Davon {{amount}} nicht erfasst',
};
