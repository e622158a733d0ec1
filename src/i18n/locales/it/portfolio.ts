import type { Translation } from '../../translation';
import type { portfolioMessages as english } from '../en/portfolio';

export const portfolioMessages: Translation<typeof english> = {
	netWorth: 'Patrimonio netto',
	assets: 'Attività',
	allAssets: 'Tutto',
	addAsset: 'Aggiungi attività',
	addFirstAsset: 'Aggiungi un’attività',
	editAsset: 'Modifica attività',
	empty: 'Aggiungi liquidità, azioni o cripto per vedere il tuo patrimonio netto in un solo grafico.',
	chart: '{{name}} nel tempo',
	focus: 'Mostrato nel grafico',
	range: 'Periodo',
	ranges: {
		month: '1M',
		quarter: '3M',
		halfYear: '6M',
		year: '1A',
		all: 'Tutto',
	},
	rangeNames: {
		month: '1 mese',
		quarter: '3 mesi',
		halfYear: '6 mesi',
		year: '1 anno',
		all: 'Tutto lo storico',
	},
	change: {
		since: '{{change}} dal giorno {{date}}',
		none: 'Invariato dal giorno {{date}}',
		startsToday: 'Il grafico inizia oggi e cresce ogni giorno.',
	},
	types: {
		cash: 'Liquidità',
		stock: 'Azione',
		crypto: 'Cripto',
		vault: 'Risparmi',
		wallet: 'Portafoglio',
	},
	shares_one: '{{quantity}} quota',
	shares_other: '{{quantity}} quote',
	coins_one: '{{quantity}} unità',
	coins_other: '{{quantity}} unità',
	status: {
		noPrice: 'Ancora senza prezzo',
		noRate: 'Nessun cambio',
		tooLarge: 'Controlla la quantità',
		unknownSymbol: 'Simbolo sconosciuto. Tocca per inserire un valore.',
		excluded: 'Fuori dal totale',
	},
	source: {
		updated: '{{source}} · possibile ritardo · aggiornamento: {{time}}',
		stale: '{{source}} · possibile ritardo · non aggiornato, ultimi prezzi: {{time}}',
	},
	unvaluedNote: 'Le attività senza prezzo o cambio non sono conteggiate.',
	noDisplayRate:
		'Non c’è ancora un cambio per {{currency}}, quindi le attività sono nella tua valuta principale.',
	premium: {
		action: 'Attiva i prezzi aggiornati',
		message: 'Premium tiene aggiornate azioni e cripto.',
	},
	currency: {
		title: 'Valuta mostrata',
		hint: 'Le tue attività sono elencate in questa valuta. Patrimonio netto e budget restano in {{currency}}.',
	},
	includeInNetWorth: 'Includi nel patrimonio netto',
	includeInRunway: 'Includi nell’autonomia',
	automaticHint:
		'Questa riga segue il saldo in automatico. Disattivala se una delle tue attività include già questo denaro.',
	archive: {
		title: 'Archiviate',
		action: 'Archivia attività',
		done: 'Archiviata. Lo storico resta.',
		restore: 'Riattiva {{name}}',
	},
	form: {
		type: 'Tipo di attività',
		nameExample: {
			cash: 'es. Conto deposito',
			stock: 'es. ETF globale',
			crypto: 'es. Bitcoin',
		},
		value: 'Valore totale',
		symbol: 'Simbolo',
		quantity: 'Quantità',
		optional: 'Facoltativo',
		symbolHint: {
			stock: 'Ad esempio AAPL, o VOD:LSE per indicare la borsa.',
			crypto: 'Ad esempio BTC o ETH.',
		},
		symbolInvalid: {
			stock: 'Inserisci un simbolo come AAPL o VOD:LSE.',
			crypto: 'Inserisci un simbolo come BTC o ETH.',
		},
		symbolUnknown: 'La fonte dei prezzi non conosce {{symbol}}. Controlla il simbolo.',
		enterValue: 'Inserisci il valore a mano',
		checking: 'Ricerca del prezzo…',
		livePrice: 'Prezzo aggiornato',
		livePriceHint: 'Automatico, con possibile ritardo',
		livePricePremium: 'Incluso in Premium',
	},
	newAsset: 'Nuova attività',
};
