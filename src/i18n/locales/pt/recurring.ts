import type { Translation } from '../../translation';
import type { recurringMessages as english } from '../en/recurring';

export const recurringMessages: Translation<typeof english> = {
	title: 'Recorrentes',
	add: 'Adicionar conta ou receita',
	empty: 'Cadastre receitas e contas uma vez e elas passam a entrar sozinhas.',
	thisMonth: 'Este mês',
	total: 'Livre após as contas',
	paused: 'Em pausa',
	schedule: '{{frequency}} · próxima em {{date}}',
	needsRate: 'Falta o câmbio',
	freeLimit:
		'A versão gratuita inclui {{limit}} itens recorrentes, contando as receitas. No Premium não há limite.',
	kinds: {
		expense: 'Conta',
		income: 'Receita',
	},
	new: {
		expense: 'Nova conta',
		income: 'Nova receita',
	},
	amountHint: {
		expense: 'Quanto você paga a cada vez',
		income: 'Quanto você recebe a cada vez',
	},
	namePlaceholder: {
		expense: 'Aluguel, celular, seguro…',
		income: 'Salário, aposentadoria…',
	},
	dayOfMonth: 'Dia do mês',
	nextDue: 'Próxima data',
	shortMonths: 'Em meses mais curtos, cai no último dia.',
	noCategory: 'Nenhuma',
	start: {
		question: 'Quando deve começar?',
		thisMonth: 'Neste mês',
		nextMonth: 'No próximo mês',
		nextDate: 'Na próxima data',
		passed: 'Vale desde {{date}}, que já passou',
		firstDue: 'Primeira vez em {{date}}',
		required: 'Escolha quando deve começar.',
	},
	reserve: {
		thisPeriod: 'Reserva {{amount}} por mês',
		nextPeriod: 'Reserva {{amount}} por mês a partir do próximo',
		due: 'Tira {{amount}} deste mês',
		shareHint: 'Em partes iguais até o vencimento.',
		dueHint: 'Vence neste mês e ainda não há nada reservado.',
		soFar: 'Os meses anteriores já reservaram {{amount}}.',
	},
	pause: 'Pausar',
	pauseHint: 'As datas são puladas até você retomar.',
	pauseReserveHint: 'As datas são puladas e o valor reservado volta para este mês.',
	rateFollowsMarket: 'O câmbio acompanha o mercado e é fixado na data de cada lançamento.',
	rateOptional:
		'Você pode salvar sem câmbio. O item fica aguardando em Hoje e só conta quando tiver um.',
	editHint:
		'As alterações valem para datas depois de hoje. Edite os lançamentos passados em Despesas.',
	saved: 'Item “{{name}}” salvo',
	deleted: 'Item “{{name}}” excluído',
	totalIncomplete: 'Sem o que ainda aguarda câmbio',
	posted: 'Já vencidos neste mês',
	postedHint:
		'Estes lançamentos continuam contando se você alterar ou excluir o item. Abra um deles para alterá-lo ou excluí-lo também.',
};
