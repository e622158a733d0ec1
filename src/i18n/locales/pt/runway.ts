import type { Translation } from '../../translation';
import type { runwayMessages as english } from '../en/runway';

export const runwayMessages: Translation<typeof english> = {
	title: 'Autonomia',
	label: 'Sem novas receitas',
	lastsUntil: 'Dura até {{date}}',
	days_one: '{{days}} dia',
	days_other: '{{days}} dias',
	status: {
		notEnoughData: 'Dados insuficientes',
		noAssets: 'Nenhum ativo incluído',
		unlimited: 'Sem fim à vista',
	},
	missingDays_one:
		'Registre seus gastos por mais {{count}} dia para ver quanto tempo seu dinheiro dura.',
	missingDays_other:
		'Registre seus gastos por mais {{count}} dias para ver quanto tempo seu dinheiro dura.',
	progress: 'Dias registrados',
	hints: {
		noAssets: 'Inclua um ativo abaixo para ver quanto tempo seu dinheiro dura.',
		unlimited: 'Com seus gastos recentes, o dinheiro dura mais de 100 anos.',
	},
	average: {
		title: 'Como a média é calculada',
		everyday: 'Gastos do dia a dia',
		everydayHint: '{{amount}} em {{days}} dias registrados',
		billsHint: '{{amount}} nos {{days}} dias deste mês',
		total: 'Média por dia',
		note: 'Abrange até 30 dias antes de hoje, com os gastos das carteiras e descontados os reembolsos.',
	},
	target: {
		title: 'Fazer durar',
		date: 'Até',
		placeholder: 'Escolha uma data',
		required: 'Gasto máximo por dia',
		requiredHint: 'Contas incluídas',
		afterBills: 'Por dia, após as contas',
		billsExceed: 'Só as suas contas já custam {{amount}} por dia a mais do que isso.',
	},
	included: 'Ativos incluídos',
	empty: 'Adicione as economias ou os investimentos dos quais você poderia viver.',
};
