import type { Translation } from '../../translation';
import type { currencyMessages as english } from '../en/currency';

export const currencyMessages: Translation<typeof english> = {
	intro: 'Votre budget, votre historique et votre patrimoine net sont comptés dans cette devise. Choisissez-en une autre pour voir ce que devient le montant du jour.',
	newCurrency: 'Nouvelle devise',
	rate: 'Confirmez le taux',
	preview: {
		title: 'Reste à dépenser aujourd’hui',
		before: 'au lieu de {{amount}}',
	},
	explanation:
		'Ce taux unique convertit votre budget et tout son historique. Les opérations saisies en {{currency}} gardent leur propre montant. Les récurrents, les porte-monnaie et l’épargne du coffre gardent leur devise. Une copie de sécurité est d’abord conservée.',
	confirm: 'Passer en {{currency}}',
	converting: 'Conversion…',
	changed: 'Nouvelle devise principale : {{currency}}',
	cannotUndo: 'Vos données ont changé depuis : impossible d’annuler.',
};
