import type { Translation } from '../../translation';
import type { expensesMessages as english } from '../en/expenses';

export const expensesMessages: Translation<typeof english> = {
	links: {
		recurring: 'Recorrentes',
		categories: 'Categorias',
		wallets: 'Carteiras',
	},
	search: 'Nota, categoria ou valor',
	filter: 'Filtrar por categoria',
	allCategories: 'Todas',
	upcoming: 'Agendado · {{date}}',
	empty: 'Nenhum lançamento ainda.',
	logFirst: 'Registrar a primeira despesa',
	noMatch: 'Nenhum lançamento corresponde à busca.',
	showAll: 'Mostrar todos os lançamentos',
	locked: {
		action: 'Ver lançamentos antigos com o Premium',
		message:
			'Os lançamentos anteriores a {{date}} ficam guardados, mas fora da lista e da busca.',
	},
};
