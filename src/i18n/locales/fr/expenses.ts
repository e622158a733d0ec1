import type { Translation } from '../../translation';
import type { expensesMessages as english } from '../en/expenses';

export const expensesMessages: Translation<typeof english> = {
	links: {
		recurring: 'Récurrents',
		categories: 'Catégories',
		wallets: 'Porte-monnaie',
	},
	search: 'Note, catégorie, montant',
	filter: 'Filtrer par catégorie',
	allCategories: 'Toutes',
	upcoming: 'À venir · {{date}}',
	empty: 'Aucune opération pour l’instant.',
	logFirst: 'Saisir une première dépense',
	noMatch: 'Aucune opération ne correspond à votre recherche.',
	showAll: 'Afficher toutes les opérations',
	locked: {
		action: 'Voir les anciennes opérations avec Premium',
		message:
			'Les opérations antérieures au {{date}} sont conservées, mais absentes de la liste et de la recherche.',
	},
};
