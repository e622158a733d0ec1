import type { Translation } from '../../translation';
import type { importMessages as english } from '../en/import';

export const importMessages: Translation<typeof english> = {
	title: 'Import',
	chooseFile: 'CSV-Datei wählen',
	intro: {
		source: {
			title: 'Übernimm deinen Verlauf',
			detail: 'Nimm eine CSV-Datei von deiner Bank, einer anderen Budget-App oder Evenday.',
		},
		preview: {
			title: 'Erst prüfen',
			detail: 'Du siehst jede Zeile und die Summen, bevor etwas gespeichert wird.',
		},
		duplicates: {
			title: 'Nichts zählt doppelt',
			detail: 'Zeilen, die zu Einträgen, Gehalt oder Fixkosten passen, sind abgewählt.',
		},
		limits: 'Die Datei wird auf diesem Handy gelesen und nie hochgeladen. Sie darf bis zu {{maxRows}} Zeilen und {{maxMegabytes}} MB haben.',
	},
	progress: {
		reading: 'Datei wird gelesen',
		saving: 'Import läuft',
	},
	readFailed:
		'Die Datei ließ sich nicht lesen. Speichere sie auf diesem Handy und versuche es erneut.',
	refusals: {
		fileTooLarge:
			'Diese Datei ist größer als {{maxMegabytes}} MB. Exportiere einen kürzeren Zeitraum.',
		tooManyRows:
			'Diese Datei hat mehr als {{maxRows}} Zeilen. Exportiere einen kürzeren Zeitraum.',
		rowTooLong: 'Zeile {{row}} ist zu lang für eine Buchung. Prüfe, ob es eine CSV-Datei ist.',
		encodingUnsupported:
			'Diese Datei enthält keinen lesbaren Text. Speichere sie als CSV (UTF-8).',
		quoteUnclosed:
			'Das ist keine gültige CSV-Datei: In Zeile {{row}} bleibt ein Anführungszeichen offen. Exportiere sie neu als CSV.',
		noRows: 'Diese Datei enthält keine Buchungen. Wähle eine andere.',
		noTable:
			'Keine Tabelle mit Datum und Betrag gefunden. Wähle einen CSV-Export, keine PDF- oder Excel-Datei.',
	},
	rowNumber: 'Zeile {{row}}',
	moneyOut: 'Ausgaben',
	moneyIn: 'Einnahmen',
	questions: {
		title_one: 'Eine Frage',
		title_other: 'Ein paar Fragen',
		dateOrder: 'Welches Datum ist „{{value}}“?',
		decimalMark: 'Wie viel ist „{{value}}“?',
		sign: 'Sind Beträge wie „{{value}}“ Ausgaben oder Einnahmen?',
		hint: 'Die Datei ist hier nicht eindeutig. Deine Antwort gilt für alle Zeilen.',
	},
	dateOrders: {
		dayFirst: 'Tag zuerst',
		monthFirst: 'Monat zuerst',
		yearFirst: 'Jahr zuerst',
	},
	decimalMarks: {
		dot: 'Dezimalpunkt',
		comma: 'Dezimalkomma',
	},
	format: {
		band: 'Format',
		dateOrder: 'Datumsformat',
		decimalMark: 'Zahlen',
		sign: 'Positive Beträge',
		currency: 'Währung der Datei',
	},
	columns: {
		title: 'Spalten und Format',
		band: 'Spalten',
		unnamed: 'Spalte {{number}}',
		none: 'Keine',
		hint: 'Wähle eine Betragsspalte oder je eine für Ausgaben und Einnahmen.',
		apply: 'Vorschau aktualisieren',
	},
	roles: {
		date: 'Datum',
		amount: 'Betrag',
		debit: 'Ausgaben',
		credit: 'Einnahmen',
		direction: 'Soll oder Haben',
		note: 'Notiz',
		memo: 'Zweite Notiz',
		category: 'Kategorie',
		currency: 'Währung',
	},
	preview: {
		title: 'Vorschau',
		groups: 'Angezeigte Zeilen',
		selectAll: 'Alle auswählen',
		empty: 'Keine Zeile war lesbar. Sieh dir die ignorierten Zeilen an oder ändere die Spalten.',
		nothingSelected: 'Nichts zu importieren',
		submit_one: '{{total}} Eintrag importieren',
		submit_other: '{{total}} Einträge importieren',
		addCategories_one: '{{count}} Kategorie anlegen',
		addCategories_other: '{{count}} Kategorien anlegen',
		excessCategories_one:
			'{{count}} Kategorie liegt über deinem Limit. Ihre Einträge bleiben ohne Kategorie.',
		excessCategories_other:
			'{{count}} Kategorien liegen über deinem Limit. Ihre Einträge bleiben ohne Kategorie.',
		selected: 'Ausgewählt',
		possibleBillPart: 'Abwählen, falls schon in „{{name}}“ enthalten',
	},
	groups: {
		counted: {
			label: 'Neu',
			detail: 'Diese zählen in deinem Budget, jeweils an ihrem Datum.',
		},
		historyOnly: {
			label: 'Nur im Verlauf',
			detail: 'Diese ändern keinen Betrag. Sie liegen vor der Einrichtung, vor deinem zuletzt angegebenen Saldo oder in einem abgeschlossenen Monat.',
		},
		matched: {
			label: 'Schon erfasst',
			detail: 'Diese kennt Evenday wohl schon. Wähle aus, was eine eigene Zahlung ist.',
		},
	},
	matches: {
		imported: 'Schon importiert',
		entry: 'Erfasst am {{date}}: {{amount}}',
		recurring: 'Wiederkehrend: {{name}}, {{amount}}',
		vault: 'Tresorbewegung vom {{date}}',
		wallet: 'Geldbörsen-Umbuchung vom {{date}}',
		billPart: 'Vermutlich Teil von „{{name}}“ ({{amount}})',
	},
	skippedRows: 'Ignorierte Zeilen',
	skipReasons: {
		dateMissing: 'Kein Datum',
		dateInvalid: 'Datum nicht erkannt',
		dateOutOfRange: 'Datum zu weit entfernt',
		amountMissing: 'Kein Betrag',
		amountInvalid: 'Betrag nicht erkannt',
		amountZero: 'Betrag ist null',
		amountTooLarge: 'Betrag zu hoch',
		currencyUnknown: 'Unbekannte Währung',
		directionUnknown: 'Unklar, ob Ausgabe oder Einnahme',
		transfer: 'Umbuchung zwischen Konten',
		unsettled: 'Vorgemerkt oder storniert',
		balance: 'Saldo oder Summe',
	},
	rates: {
		title_one: 'Kurs',
		title_other: 'Kurse',
		message:
			'Zeilen in anderer Währung werden einmal in {{currency}} umgerechnet, zu dem Kurs, den du hier bestätigst.',
	},
	result: {
		headline_one: '{{total}} Eintrag importiert',
		headline_other: '{{total}} Einträge importiert',
		counted: 'Im Budget gezählt',
		unselected: 'Nicht ausgewählt',
		categories: 'Neue Kategorien',
		historyLimit:
			'Einträge vor dem {{date}} sind auch gespeichert. Mit Premium kannst du sie ansehen.',
		done: 'Fertig',
		toast: 'Datei importiert',
	},
	share: '{{part}} von {{total}}',
};
