import type { Translation } from '../../translation';
import type { expensesMessages as english } from '../en/expenses';

export const expensesMessages: Translation<typeof english> = {
	links: {
		recurring: 'Ricorrenti',
		categories: 'Categorie',
		wallets: 'Portafogli',
	},
	search: 'Nota, categoria o importo',
	filter: 'Filtra per categoria',
	allCategories: 'Tutte',
	upcoming: 'In arrivo · {{date}}',
	empty: 'Ancora nessuna voce.',
	logFirst: 'Registra la prima spesa',
	noMatch: 'Nessuna voce corrisponde alla ricerca.',
	showAll: 'Mostra tutte le voci',
	locked: {
		action: 'Vedi le voci precedenti con Premium',
		message:
			'Le voci precedenti al giorno {{date}} restano salvate, ma escluse da elenco e ricerca.',
	},
};
