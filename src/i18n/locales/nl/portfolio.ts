import type { Translation } from '../../translation';
import type { portfolioMessages as english } from '../en/portfolio';

export const portfolioMessages: Translation<typeof english> = {
	netWorth: 'Nettovermogen',
	assets: 'Bezittingen',
	allAssets: 'Alles',
	addAsset: 'Bezitting toevoegen',
	addFirstAsset: 'Een bezitting toevoegen',
	editAsset: 'Bezitting bewerken',
	empty: 'Voeg geld, aandelen of crypto toe en zie je nettovermogen in één grafiek.',
	chart: '{{name}} door de tijd',
	focus: 'Getoond in de grafiek',
	range: 'Periode',
	ranges: {
		month: '1M',
		quarter: '3M',
		halfYear: '6M',
		year: '1J',
		all: 'Alles',
	},
	rangeNames: {
		month: '1 maand',
		quarter: '3 maanden',
		halfYear: '6 maanden',
		year: '1 jaar',
		all: 'Alles, vanaf het begin',
	},
	change: {
		since: '{{change}} sinds {{date}}',
		none: 'Onveranderd sinds {{date}}',
		startsToday: 'De grafiek begint vandaag en groeit elke dag.',
	},
	types: {
		cash: 'Geld',
		stock: 'Aandeel',
		crypto: 'Crypto',
		vault: 'Spaargeld',
		wallet: 'Portemonnee',
	},
	shares_one: '{{quantity}} aandeel',
	shares_other: '{{quantity}} aandelen',
	coins_one: '{{quantity}} munt',
	coins_other: '{{quantity}} munten',
	status: {
		noPrice: 'Nog geen prijs',
		noRate: 'Geen koers',
		tooLarge: 'Controleer het aantal',
		unknownSymbol: 'Onbekend symbool. Tik om een waarde in te vullen.',
		excluded: 'Telt niet mee',
	},
	source: {
		updated: '{{source}} · mogelijk vertraagd · bijgewerkt {{time}}',
		stale: '{{source}} · mogelijk vertraagd · niet bijgewerkt sinds {{time}}',
	},
	unvaluedNote: 'Bezittingen zonder prijs of koers tellen niet mee.',
	noDisplayRate:
		'Er is nog geen koers voor {{currency}}, dus je bezittingen staan in je hoofdvaluta.',
	premium: {
		action: 'Actuele prijzen inschakelen',
		message: 'Premium houdt aandelen en crypto actueel.',
	},
	currency: {
		title: 'Weergavevaluta',
		hint: 'Je bezittingen staan in deze valuta. Je nettovermogen en budget blijven in {{currency}}.',
	},
	includeInNetWorth: 'Meetellen in nettovermogen',
	includeInRunway: 'Meetellen in reikwijdte',
	automaticHint:
		'Deze regel volgt het saldo vanzelf. Zet hem uit als een van je bezittingen dit geld al bevat.',
	archive: {
		title: 'Gearchiveerd',
		action: 'Bezitting archiveren',
		done: 'Gearchiveerd. De geschiedenis blijft.',
		restore: '{{name}} terughalen',
	},
	form: {
		type: 'Soort bezitting',
		nameExample: {
			cash: 'bijv. Spaarrekening',
			stock: 'bijv. Wereld-ETF',
			crypto: 'bijv. Bitcoin',
		},
		value: 'Totale waarde',
		symbol: 'Symbool',
		quantity: 'Aantal',
		optional: 'Optioneel',
		symbolHint: {
			stock: 'Zoals AAPL, of VOD:LSE met de beurs erbij.',
			crypto: 'Zoals BTC of ETH.',
		},
		symbolInvalid: {
			stock: 'Vul een symbool in, zoals AAPL of VOD:LSE.',
			crypto: 'Vul een symbool in, zoals BTC of ETH.',
		},
		symbolUnknown: 'De prijsbron kent {{symbol}} niet. Controleer het symbool.',
		enterValue: 'Waarde zelf invullen',
		checking: 'Prijs ophalen…',
		livePrice: 'Actuele prijs',
		livePriceHint: 'Automatisch, mogelijk vertraagd',
		livePricePremium: 'Inbegrepen bij Premium',
	},
	newAsset: 'Nieuwe bezitting',
};
