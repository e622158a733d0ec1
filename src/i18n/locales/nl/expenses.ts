import type { Translation } from '../../translation';
import type { expensesMessages as english } from '../en/expenses';

export const expensesMessages: Translation<typeof english> = {
	links: {
		recurring: 'Terugkerend',
		categories: 'Categorieën',
		wallets: 'Portemonnees',
	},
	search: 'Notitie, categorie, bedrag',
	filter: 'Filteren op categorie',
	allCategories: 'Alle',
	upcoming: 'Gepland · {{date}}',
	empty: 'Nog geen boekingen.',
	logFirst: 'Eerste uitgave invoeren',
	noMatch: 'Geen boekingen gevonden.',
	showAll: 'Alle boekingen tonen',
	locked: {
		action: 'Oudere boekingen bekijken met Premium',
		message:
			'Boekingen van vóór {{date}} blijven bewaard, maar worden niet getoond of doorzocht.',
	},
};
