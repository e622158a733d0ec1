import type { Translation } from '../../translation';
import type { expensesMessages as english } from '../en/expenses';

export const expensesMessages: Translation<typeof english> = {
	links: {
		recurring: 'Terugkerend',
		categories: 'Categorieën',
		wallets: 'Portemonnees',
	},
	search: 'Notitie, categorie, bedrag',
	filter: 'Filter op categorie',
	allCategories: 'Alle',
	upcoming: 'Gepland · {{date}}',
	empty: 'Nog geen boekingen.',
	logFirst: 'Boek je eerste uitgave',
	noMatch: 'Geen boekingen gevonden.',
	showAll: 'Toon alle boekingen',
	locked: {
		action: 'Bekijk oudere boekingen met Premium',
		message:
			'Boekingen van vóór {{date}} blijven bewaard, maar worden niet getoond of doorzocht.',
	},
};
