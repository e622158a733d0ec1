import type { Translation } from '../../translation';
import type { importMessages as english } from '../en/import';

export const importMessages: Translation<typeof english> = {
	title: 'Importeren',
	chooseFile: 'CSV-bestand kiezen',
	intro: {
		source: {
			title: 'Neem je geschiedenis mee',
			detail: 'Gebruik een CSV-bestand van je bank, een andere budgetapp of Evenday.',
		},
		preview: {
			title: 'Eerst controleren',
			detail: 'Je ziet elke rij en de totalen voordat er iets wordt opgeslagen.',
		},
		duplicates: {
			title: 'Niets telt dubbel',
			detail: 'Rijen die overeenkomen met je boekingen, loon of vaste lasten staan uitgevinkt.',
		},
		limits: 'Het bestand wordt op deze telefoon gelezen en nooit geüpload. Het mag maximaal {{maxRows}} rijen en {{maxMegabytes}} MB bevatten.',
	},
	progress: {
		reading: 'Bestand lezen',
		saving: 'Bezig met importeren',
	},
	readFailed:
		'Het bestand kon niet worden gelezen. Sla het op deze telefoon op en probeer het opnieuw.',
	refusals: {
		fileTooLarge:
			'Dit bestand is groter dan {{maxMegabytes}} MB. Exporteer een kortere periode.',
		tooManyRows: 'Dit bestand heeft meer dan {{maxRows}} rijen. Exporteer een kortere periode.',
		rowTooLong:
			'Rij {{row}} is te lang voor een transactie. Controleer of dit een CSV-bestand is.',
		encodingUnsupported:
			'Dit bestand is geen leesbare tekst. Sla het op als CSV (UTF-8) en probeer het opnieuw.',
		quoteUnclosed:
			'Dit is geen geldig CSV-bestand: in rij {{row}} blijft een aanhalingsteken open. Exporteer het opnieuw als CSV.',
		noRows: 'Dit bestand bevat geen transacties. Kies een ander bestand.',
		noTable:
			'Geen tabel met datums en bedragen gevonden. Kies een CSV-export, geen pdf of Excel-bestand.',
	},
	rowNumber: 'Rij {{row}}',
	moneyOut: 'Uitgaven',
	moneyIn: 'Inkomsten',
	questions: {
		title_one: 'Eén vraag',
		title_other: 'Een paar vragen',
		dateOrder: 'Welke datum is ‘{{value}}’?',
		decimalMark: 'Hoeveel is ‘{{value}}’?',
		sign: 'Zijn bedragen zoals ‘{{value}}’ uitgaven of inkomsten?',
		hint: 'Het bestand is op meerdere manieren te lezen. Je antwoord geldt voor alle rijen.',
	},
	dateOrders: {
		dayFirst: 'Dag eerst',
		monthFirst: 'Maand eerst',
		yearFirst: 'Jaar eerst',
	},
	decimalMarks: {
		dot: 'Decimale punt',
		comma: 'Decimale komma',
	},
	format: {
		band: 'Notatie',
		dateOrder: 'Datums',
		decimalMark: 'Getallen',
		sign: 'Positieve bedragen',
		currency: 'Valuta van het bestand',
	},
	columns: {
		title: 'Kolommen en notatie',
		band: 'Kolommen',
		unnamed: 'Kolom {{number}}',
		none: 'Geen',
		hint: 'Kies één kolom voor het bedrag, of aparte kolommen voor uitgaven en inkomsten.',
		apply: 'Voorbeeld bijwerken',
	},
	roles: {
		date: 'Datum',
		amount: 'Bedrag',
		debit: 'Uitgaven',
		credit: 'Inkomsten',
		direction: 'Af of bij',
		note: 'Notitie',
		memo: 'Tweede notitie',
		category: 'Categorie',
		currency: 'Valuta',
	},
	preview: {
		title: 'Voorbeeld',
		groups: 'Getoonde rijen',
		selectAll: 'Alles selecteren',
		empty: 'Geen enkele rij was leesbaar. Bekijk de overgeslagen rijen of wijzig de kolommen.',
		nothingSelected: 'Niets te importeren',
		submit_one: '{{total}} boeking importeren',
		submit_other: '{{total}} boekingen importeren',
		addCategories_one: '{{count}} categorie toevoegen',
		addCategories_other: '{{count}} categorieën toevoegen',
		excessCategories_one:
			'{{count}} categorie valt buiten je limiet. Die boekingen krijgen geen categorie.',
		excessCategories_other:
			'{{count}} categorieën vallen buiten je limiet. Die boekingen krijgen geen categorie.',
		selected: 'Geselecteerd',
		possibleBillPart: 'Vink uit als dit al in ‘{{name}}’ zit',
	},
	groups: {
		counted: {
			label: 'Nieuw',
			detail: 'Deze tellen mee in je budget, elk op de eigen datum.',
		},
		historyOnly: {
			label: 'Alleen in geschiedenis',
			detail: 'Deze veranderen geen bedrag. Ze zijn van vóór het instellen of je laatst opgegeven saldo, of uit een afgesloten maand.',
		},
		matched: {
			label: 'Al aanwezig',
			detail: 'Evenday lijkt deze al te hebben. Vink aan wat een aparte betaling is.',
		},
	},
	matches: {
		imported: 'Eerder geïmporteerd',
		entry: 'Ingevoerd op {{date}}: {{amount}}',
		recurring: 'Terugkerend: {{name}}, {{amount}}',
		vault: 'Kluismutatie van {{date}}',
		wallet: 'Portemonneemutatie van {{date}}',
		billPart: 'Waarschijnlijk onderdeel van ‘{{name}}’ ({{amount}})',
	},
	skippedRows: 'Overgeslagen rijen',
	skipReasons: {
		dateMissing: 'Geen datum',
		dateInvalid: 'Datum niet herkend',
		dateOutOfRange: 'Datum te ver terug of vooruit',
		amountMissing: 'Geen bedrag',
		amountInvalid: 'Bedrag niet herkend',
		amountZero: 'Bedrag is nul',
		amountTooLarge: 'Bedrag te hoog',
		currencyUnknown: 'Onbekende valuta',
		directionUnknown: 'Onduidelijk of het af of bij is',
		transfer: 'Overboeking tussen rekeningen',
		unsettled: 'In behandeling of geannuleerd',
		balance: 'Saldo of totaal',
	},
	rates: {
		title_one: 'Koers',
		title_other: 'Koersen',
		message:
			'Rijen in een andere valuta worden één keer omgerekend naar {{currency}}, tegen de koers die je hier bevestigt.',
	},
	result: {
		headline_one: '{{total}} boeking geïmporteerd',
		headline_other: '{{total}} boekingen geïmporteerd',
		counted: 'Meegeteld in je budget',
		unselected: 'Niet aangevinkt',
		categories: 'Nieuwe categorieën',
		historyLimit:
			'Boekingen van vóór {{date}} zijn ook opgeslagen. Met Premium kun je ze bekijken.',
		done: 'Klaar',
		toast: 'Bestand geïmporteerd',
	},
	share: '{{part}} van {{total}}',
};
