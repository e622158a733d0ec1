import type { Translation } from '../../translation';
import type { portfolioMessages as english } from '../en/portfolio';

export const portfolioMessages: Translation<typeof english> = {
	netWorth: 'Nettovermögen',
	assets: 'Anlagen',
	allAssets: 'Alle',
	addAsset: 'Anlage hinzufügen',
	addFirstAsset: 'Eine Anlage hinzufügen',
	editAsset: 'Anlage bearbeiten',
	empty: 'Füge Guthaben, Aktien oder Krypto hinzu und sieh dein Nettovermögen in einer Grafik.',
	chart: '{{name}} im Zeitverlauf',
	focus: 'In der Grafik gezeigt',
	range: 'Zeitraum',
	ranges: {
		month: '1M',
		quarter: '3M',
		halfYear: '6M',
		year: '1J',
		all: 'Max',
	},
	rangeNames: {
		month: '1 Monat',
		quarter: '3 Monate',
		halfYear: '6 Monate',
		year: '1 Jahr',
		all: 'Maximaler Zeitraum',
	},
	change: {
		since: '{{change}} seit {{date}}',
		none: 'Unverändert seit {{date}}',
		startsToday: 'Die Grafik beginnt heute und wächst täglich.',
	},
	types: {
		cash: 'Guthaben',
		stock: 'Aktie',
		crypto: 'Krypto',
		vault: 'Erspartes',
		wallet: 'Geldbörse',
	},
	shares_one: '{{quantity}} Anteil',
	shares_other: '{{quantity}} Anteile',
	coins_one: '{{quantity}} Coin',
	coins_other: '{{quantity}} Coins',
	status: {
		noPrice: 'Noch kein Preis',
		noRate: 'Kein Kurs',
		tooLarge: 'Menge prüfen',
		unknownSymbol: 'Symbol unbekannt. Tippe, um einen Wert einzugeben.',
		excluded: 'Nicht mitgezählt',
	},
	source: {
		updated: '{{source}} · evtl. verzögert · Stand {{time}}',
		stale: '{{source}} · evtl. verzögert · seit {{time}} nicht aktualisiert',
	},
	unvaluedNote: 'Anlagen ohne Preis oder Kurs zählen nicht mit.',
	noDisplayRate:
		'Für {{currency}} gibt es noch keinen Kurs, daher stehen die Anlagen in deiner Hauptwährung.',
	premium: {
		action: 'Live-Preise freischalten',
		message: 'Premium hält Aktien und Krypto aktuell.',
	},
	currency: {
		title: 'Anzeigewährung',
		hint: 'Deine Anlagen werden in dieser Währung aufgelistet. Nettovermögen und Budget bleiben in {{currency}}.',
	},
	includeInNetWorth: 'Zum Nettovermögen zählen',
	includeInRunway: 'Zur Reichweite zählen',
	automaticHint:
		'Diese Zeile folgt dem Stand automatisch. Schalte sie aus, wenn eine deiner Anlagen dieses Geld schon enthält.',
	archive: {
		title: 'Archiviert',
		action: 'Anlage archivieren',
		done: 'Archiviert. Der Verlauf bleibt.',
		restore: '{{name}} zurückholen',
	},
	form: {
		type: 'Art der Anlage',
		nameExample: {
			cash: 'z. B. Tagesgeld',
			stock: 'z. B. Welt-ETF',
			crypto: 'z. B. Bitcoin',
		},
		value: 'Gesamtwert',
		symbol: 'Symbol',
		quantity: 'Menge',
		optional: 'Optional',
		symbolHint: {
			stock: 'Etwa AAPL oder, mit Börse, VOD:LSE.',
			crypto: 'Etwa BTC oder ETH.',
		},
		symbolInvalid: {
			stock: 'Gib ein Symbol wie AAPL oder VOD:LSE ein.',
			crypto: 'Gib ein Symbol wie BTC oder ETH ein.',
		},
		symbolUnknown: 'Die Preisquelle kennt {{symbol}} nicht. Prüfe das Symbol.',
		enterValue: 'Wert selbst eingeben',
		checking: 'Preis wird abgerufen…',
		livePrice: 'Live-Preis',
		livePriceHint: 'Automatisch, evtl. verzögert',
		livePricePremium: 'In Premium enthalten',
	},
	newAsset: 'Neue Anlage',
};
