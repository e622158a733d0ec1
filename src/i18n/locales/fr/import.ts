import type { Translation } from '../../translation';
import type { importMessages as english } from '../en/import';

export const importMessages: Translation<typeof english> = {
	title: 'Importer',
	chooseFile: 'Choisir un fichier CSV',
	intro: {
		source: {
			title: 'Reprenez votre historique',
			detail: 'Utilisez un fichier CSV de votre banque, d’une autre app de budget ou d’Evenday.',
		},
		preview: {
			title: 'Vérifiez d’abord',
			detail: 'Vous voyez chaque ligne et les totaux avant tout enregistrement.',
		},
		duplicates: {
			title: 'Rien ne compte deux fois',
			detail: 'Les lignes qui correspondent à vos opérations, revenus ou charges sont décochées.',
		},
		limits: 'Le fichier est lu sur ce téléphone et n’est jamais envoyé. Il peut contenir jusqu’à {{maxRows}} lignes et {{maxMegabytes}} Mo.',
	},
	progress: {
		reading: 'Lecture du fichier',
		saving: 'Import en cours',
	},
	readFailed: 'Impossible de lire le fichier. Enregistrez-le sur ce téléphone et réessayez.',
	refusals: {
		fileTooLarge: 'Ce fichier dépasse {{maxMegabytes}} Mo. Exportez une période plus courte.',
		tooManyRows: 'Ce fichier dépasse {{maxRows}} lignes. Exportez une période plus courte.',
		rowTooLong:
			'La ligne {{row}} est trop longue pour une opération. Vérifiez qu’il s’agit d’un fichier CSV.',
		encodingUnsupported:
			'Ce fichier n’est pas un texte lisible. Enregistrez-le en CSV (UTF-8) et réessayez.',
		quoteUnclosed:
			'Ce fichier CSV n’est pas valide : un guillemet reste ouvert à la ligne {{row}}. Exportez-le à nouveau en CSV.',
		noRows: 'Ce fichier ne contient aucune opération. Choisissez-en un autre.',
		noTable:
			'Aucun tableau de dates et de montants n’a été trouvé. Choisissez un export CSV, pas un fichier PDF ou Excel.',
	},
	rowNumber: 'Ligne {{row}}',
	moneyOut: 'Sorties',
	moneyIn: 'Entrées',
	questions: {
		title_one: 'Une question',
		title_other: 'Quelques questions',
		dateOrder: 'À quelle date correspond « {{value}} » ?',
		decimalMark: 'À quel montant correspond « {{value}} » ?',
		sign: 'Les montants comme « {{value}} » sont-ils des sorties ou des entrées ?',
		hint: 'Le fichier peut se lire de plusieurs façons. Votre réponse vaut pour toutes les lignes.',
	},
	dateOrders: {
		dayFirst: 'Jour en premier',
		monthFirst: 'Mois en premier',
		yearFirst: 'Année en premier',
	},
	decimalMarks: {
		dot: 'Point décimal',
		comma: 'Virgule décimale',
	},
	format: {
		band: 'Format',
		dateOrder: 'Dates',
		decimalMark: 'Nombres',
		sign: 'Montants positifs',
		currency: 'Devise du fichier',
	},
	columns: {
		title: 'Colonnes et format',
		band: 'Colonnes',
		unnamed: 'Colonne {{number}}',
		none: 'Aucune',
		hint: 'Choisissez une colonne de montant, ou une pour les sorties et une pour les entrées.',
		apply: 'Actualiser l’aperçu',
	},
	roles: {
		date: 'Date',
		amount: 'Montant',
		debit: 'Sorties',
		credit: 'Entrées',
		direction: 'Débit ou crédit',
		note: 'Note',
		memo: 'Seconde note',
		category: 'Catégorie',
		currency: 'Devise',
	},
	preview: {
		title: 'Aperçu',
		groups: 'Lignes affichées',
		selectAll: 'Tout sélectionner',
		empty: 'Aucune ligne n’a pu être lue. Consultez les lignes ignorées ou modifiez les colonnes.',
		nothingSelected: 'Rien à importer',
		submit_one: 'Importer {{total}} opération',
		submit_other: 'Importer {{total}} opérations',
		addCategories_one: 'Ajouter {{count}} catégorie',
		addCategories_other: 'Ajouter {{count}} catégories',
		excessCategories_one:
			'{{count}} catégorie dépasse votre limite. Ses opérations restent sans catégorie.',
		excessCategories_other:
			'{{count}} catégories dépassent votre limite. Leurs opérations restent sans catégorie.',
		selected: 'Sélection',
		possibleBillPart: 'Décochez si elle est déjà comprise dans « {{name}} »',
	},
	groups: {
		counted: {
			label: 'Nouvelles',
			detail: 'Elles comptent dans votre budget, chacune à sa date.',
		},
		historyOnly: {
			label: 'Historique seulement',
			detail: 'Elles ne changent aucun montant. Elles précèdent la configuration ou le dernier solde indiqué, ou datent d’un mois clôturé.',
		},
		matched: {
			label: 'Déjà saisies',
			detail: 'Evenday semble déjà les avoir. Cochez celles qui sont des paiements distincts.',
		},
	},
	matches: {
		imported: 'Déjà importée',
		entry: 'Saisie le {{date}} : {{amount}}',
		recurring: 'Récurrent : {{name}}, {{amount}}',
		vault: 'Mouvement du coffre du {{date}}',
		wallet: 'Transfert de porte-monnaie du {{date}}',
		billPart: 'Sans doute comprise dans « {{name}} » ({{amount}})',
	},
	skippedRows: 'Lignes ignorées',
	skipReasons: {
		dateMissing: 'Pas de date',
		dateInvalid: 'Date non reconnue',
		dateOutOfRange: 'Date trop ancienne ou lointaine',
		amountMissing: 'Pas de montant',
		amountInvalid: 'Montant non reconnu',
		amountZero: 'Montant nul',
		amountTooLarge: 'Montant trop élevé',
		currencyUnknown: 'Devise inconnue',
		directionUnknown: 'Sortie ou entrée indéterminée',
		transfer: 'Virement entre comptes',
		unsettled: 'En attente ou annulée',
		balance: 'Solde ou total',
	},
	rates: {
		title_one: 'Taux de change',
		title_other: 'Taux de change',
		message:
			'Les lignes dans une autre devise sont converties une seule fois en {{currency}}, au taux que vous confirmez ici.',
	},
	result: {
		headline_one: '{{total}} opération importée',
		headline_other: '{{total}} opérations importées',
		counted: 'Comptées dans le budget',
		unselected: 'Non cochées',
		categories: 'Nouvelles catégories',
		historyLimit:
			'Les opérations antérieures au {{date}} sont aussi enregistrées. Premium permet de les consulter.',
		done: 'Terminé',
		toast: 'Fichier importé',
	},
	share: '{{part}} sur {{total}}',
};
