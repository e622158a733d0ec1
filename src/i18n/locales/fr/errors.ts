import type { Translation } from '../../translation';
import type { errorsMessages as english } from '../en/errors';

export const errorsMessages: Translation<typeof english> = {
	saveFailed:
		'L’enregistrement a échoué et rien n’a changé. Vérifiez l’espace libre du téléphone et réessayez.',
	readFailed: 'Impossible de lire ces données.',
	unexpected: 'Un problème est survenu sur cet écran. Vos données sont intactes.',
	amount: {
		empty: 'Saisissez un montant.',
		malformed: 'Ce n’est pas un montant. Utilisez des chiffres et un seul séparateur décimal.',
		zero: 'Le montant doit être supérieur à zéro.',
		negative: 'Le montant ne peut pas être négatif.',
		tooLarge: 'Le montant ne peut pas dépasser {{limit}}.',
		tooPrecise: 'Deux décimales au maximum.',
		notWhole: 'Les montants en {{currency}} n’ont pas de décimales.',
		divisionByZero: 'Impossible de diviser par zéro.',
	},
	decimal: {
		empty: 'Saisissez un nombre.',
		malformed: 'Ce n’est pas un nombre. Utilisez des chiffres et un seul séparateur décimal.',
		zero: 'Le nombre doit être supérieur à zéro.',
		negative: 'Le nombre ne peut pas être négatif.',
		tooLarge: 'Ce nombre est trop grand.',
		tooPrecise: 'Ce nombre a trop de décimales.',
	},
	recordNotFound: 'Cet élément n’existe plus.',
	nameBlank: 'Saisissez un nom.',
	nameTooLong: 'Un nom ne peut pas dépasser {{maxNameLength}} caractères.',
	nameDuplicate: 'Ce nom est déjà utilisé.',
	noteTooLong: 'Une note ne peut pas dépasser {{maxNoteLength}} caractères.',
	dateInvalid: 'Choisissez une date valide, à partir de 1990.',
	dateTooFarAhead: 'Choisissez une date dans les deux prochaines années.',
	dayOfMonthInvalid: 'Choisissez un jour de 1 à 31.',
	rateRequired: 'Saisissez le taux de change.',
	periodClosed: 'Ce mois est clôturé et ne peut plus être modifié.',
	periodNotEnded: 'Un mois ne peut être clôturé qu’après son dernier jour.',
	periodAlreadyClosed: 'Ce mois est déjà clôturé.',
	earlierPeriodOpen: 'Clôturez d’abord les mois précédents.',
	postingOutsidePeriod:
		'Une opération récurrente doit rester dans son mois, sans dépasser aujourd’hui.',
	spreadInvalid:
		'Seuls les dépenses et revenus du budget principal peuvent être étalés, sur 2 à 24 mois.',
	lastCategory: 'Gardez au moins une catégorie.',
	walletOverdrawn: 'Le porte-monnaie passerait sous zéro. Il contient {{available}}.',
	walletFundsSpent:
		'Des dépenses ultérieures de ce porte-monnaie ont été calculées avec cet argent. Supprimez-les d’abord.',
	walletNotEmpty: 'Retirez l’argent restant avant d’archiver ce porte-monnaie.',
	walletArchived: 'Ce porte-monnaie est archivé. Réactivez-le d’abord.',
	vaultOverdrawn: 'Le coffre passerait sous zéro. Il contient {{available}}.',
	vaultCurrencyFixed: 'La devise du coffre est fixée dès le premier mouvement.',
	targetDatePast: 'Choisissez une date après aujourd’hui.',
	convertedAmountZero: 'À ce taux, le montant vaut zéro.',
	convertedAmountTooLarge: 'À ce taux, le montant est trop élevé. Vérifiez le taux.',
	currencyUnchanged: 'C’est déjà votre devise principale.',
	monthDamaged:
		'Les données de ce mois sont endommagées. Restaurez une sauvegarde pour le modifier.',
};
