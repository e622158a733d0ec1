import type { Translation } from '../../translation';
import type { dailyMessages as english } from '../en/daily';

export const dailyMessages: Translation<typeof english> = {
	history: 'Histórico',
	settings: 'Ajustes',
	status: {
		under: 'Resta para hoje',
		near: 'Perto do limite de hoje',
		over: 'Acima do limite de hoje',
	},
	spent: '{{amount}} gastos',
	ofFund: 'de {{amount}}',
	fundUsed: 'Parte gasta da verba de hoje',
	daysLeft_one: 'Falta {{count}} dia',
	daysLeft_other: 'Faltam {{count}} dias',
	nothingSpent: 'Nenhum gasto hoje',
	noIncome: 'Adicione suas receitas para ver quanto pode gastar por dia.',
	addIncome: 'Adicionar receita',
	stateBalance: 'Ou informe quanto resta',
	note: {
		onPlan: 'Dentro do plano. O que você não gastar fica para os próximos dias.',
		short: 'Faltam {{amount}} até {{date}}',
		closingUnder: 'O dia fecha com {{amount}} de folga.',
		closingOver: 'O dia fecha {{amount}} acima da verba.',
		closingEven: 'O dia fecha exatamente na verba.',
		tomorrowStarts: 'Amanhã você começa com {{amount}}.',
		monthEnds: 'O mês termina com {{amount}}.',
		fromTomorrow: 'A partir de amanhã: {{amount}}',
		billSetAside: '{{name}}: vence hoje, com {{amount}} já reservados.',
		abovePlan: {
			spending: '{{amount}} acima do plano: você gastou menos antes.',
			bills: '{{amount}} acima do plano: suas contas diminuíram.',
			income: '{{amount}} acima do plano: entrou receita extra.',
			deposit: '{{amount}} acima do plano: você guardou menos no cofre.',
			adjustment: '{{amount}} acima do plano: seu saldo foi ajustado para cima.',
			notLogged: '{{amount}} acima do plano: alguns dias ficaram sem registro.',
			payDay: '{{amount}} acima do plano: o dia do pagamento mudou.',
		},
		belowPlan: {
			spending: '{{amount}} abaixo do plano: você gastou mais antes.',
			bills: '{{amount}} abaixo do plano: suas contas aumentaram.',
			income: '{{amount}} abaixo do plano: suas receitas diminuíram.',
			deposit: '{{amount}} abaixo do plano: você guardou no cofre.',
			adjustment: '{{amount}} abaixo do plano: seu saldo foi ajustado para baixo.',
			notLogged: '{{amount}} abaixo do plano: alguns dias ficaram sem registro.',
			payDay: '{{amount}} abaixo do plano: o dia do pagamento mudou.',
		},
		lowBalance: 'Com as mudanças de hoje, restam só {{amount}} até {{date}}',
	},
	closeMonth: {
		action: 'Fechar {{month}}',
		surplus: 'Terminou com sobra de {{amount}}.',
		deficit: 'Terminou com déficit de {{amount}}.',
	},
	gap: {
		action: 'Corrigir meu saldo',
		message: 'Nada foi registrado por um tempo, então o valor pode estar alto demais.',
	},
	missingRate: {
		action: 'Digitar o câmbio',
		message: '{{name}} ({{amount}}) precisa de um câmbio para entrar no orçamento.',
		none: 'Nada está aguardando um câmbio.',
	},
	allEntries: 'Ver os {{count}} lançamentos',
	beforeSetup: {
		action: 'Confira a data do celular',
		message:
			'Ele mostra {{date}}, mas o Evenday foi configurado em {{setupDate}}, então o valor está parado. Se a data estiver certa, apague todos os dados em Ajustes e configure de novo.',
	},
};
