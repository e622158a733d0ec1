import type { Translation } from '../../translation';
import type { portfolioMessages as english } from '../en/portfolio';

export const portfolioMessages: Translation<typeof english> = {
	netWorth: 'Patrimoine net',
	assets: 'Actifs',
	allAssets: 'Tout',
	addAsset: 'Ajouter un actif',
	addFirstAsset: 'Ajouter un actif',
	editAsset: 'Modifier l’actif',
	empty: 'Ajoutez des liquidités, des actions ou des cryptos pour voir votre patrimoine net sur un seul graphique.',
	chart: '{{name}} au fil du temps',
	focus: 'Affiché sur le graphique',
	range: 'Période',
	ranges: {
		month: '1M',
		quarter: '3M',
		halfYear: '6M',
		year: '1A',
		all: 'Tout',
	},
	rangeNames: {
		month: '1 mois',
		quarter: '3 mois',
		halfYear: '6 mois',
		year: '1 an',
		all: 'Tout l’historique',
	},
	change: {
		since: '{{change}} depuis le {{date}}',
		none: 'Stable depuis le {{date}}',
		startsToday: 'Le graphique commence aujourd’hui.',
	},
	types: {
		cash: 'Liquidités',
		stock: 'Action',
		crypto: 'Crypto',
		vault: 'Épargne',
		wallet: 'Porte-monnaie',
	},
	shares_one: '{{quantity}} titre',
	shares_other: '{{quantity}} titres',
	coins_one: '{{quantity}} unité',
	coins_other: '{{quantity}} unités',
	status: {
		noPrice: 'Pas encore de cours',
		noRate: 'Pas de taux',
		tooLarge: 'Vérifiez la quantité',
		unknownSymbol: 'Symbole inconnu. Touchez pour saisir une valeur.',
		excluded: 'Hors total',
	},
	source: {
		updated: '{{source}} · différé possible · mise à jour : {{time}}',
		stale: '{{source}} · différé possible · non actualisé, derniers cours : {{time}}',
	},
	unvaluedNote: 'Les actifs sans cours ou sans taux ne sont pas comptés.',
	noDisplayRate:
		'Faute de taux pour {{currency}}, les actifs sont affichés dans votre devise principale.',
	premium: {
		action: 'Obtenir les cours en direct',
		message: 'Premium tient actions et cryptos à jour.',
	},
	currency: {
		title: 'Devise d’affichage',
		hint: 'Vos actifs sont listés dans cette devise. Le patrimoine net et le budget restent en {{currency}}.',
	},
	includeInNetWorth: 'Inclure dans le patrimoine net',
	includeInRunway: 'Inclure dans l’autonomie',
	automaticHint:
		'Cette ligne suit le solde automatiquement. Désactivez-la si l’un de vos actifs comprend déjà cet argent.',
	archive: {
		title: 'Archivés',
		action: 'Archiver l’actif',
		done: 'Archivé. Son historique est conservé.',
		restore: 'Désarchiver {{name}}',
	},
	form: {
		type: 'Type d’actif',
		nameExample: {
			cash: 'ex. : Livret d’épargne',
			stock: 'ex. : ETF Monde',
			crypto: 'ex. : Bitcoin',
		},
		value: 'Valeur totale',
		symbol: 'Symbole',
		quantity: 'Quantité',
		optional: 'Facultatif',
		symbolHint: {
			stock: 'Par exemple AAPL, ou VOD:LSE pour préciser la bourse.',
			crypto: 'Par exemple BTC ou ETH.',
		},
		symbolInvalid: {
			stock: 'Saisissez un symbole comme AAPL ou VOD:LSE.',
			crypto: 'Saisissez un symbole comme BTC ou ETH.',
		},
		symbolUnknown: 'La source des cours ne connaît pas {{symbol}}. Vérifiez le symbole.',
		enterValue: 'Saisir la valeur moi-même',
		checking: 'Recherche du cours…',
		livePrice: 'Cours en direct',
		livePriceHint: 'Automatique, différé possible',
		livePricePremium: 'Inclus dans Premium',
	},
	newAsset: 'Nouvel actif',
};
