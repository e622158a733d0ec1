import type { Translation } from '../../translation';
import type { onboardingMessages as english } from '../en/onboarding';

export const onboardingMessages: Translation<typeof english> = {
	tagline: 'Um só número: quanto você pode gastar hoje.',
	privacy: 'Sem cadastro e sem anúncios. Seus registros ficam neste celular.',
	start: 'Começar do zero',
	restore: 'Restaurar um backup',
	progress: 'Etapa {{step}} de {{total}}',
	salary: 'Salário',
	skip: 'Pular',
	income: {
		title: 'Suas receitas',
		description: 'Quanto cai na sua conta a cada pagamento, já com os descontos?',
		label: 'Valor líquido',
		nextPayDay: 'Próximo pagamento',
		monthlyHint: 'Seu mês começa no dia do pagamento, ou no máximo no dia 28.',
		weeklyHint: 'Seu mês começa no dia 1º e inclui todos os pagamentos que caem nele.',
		none: 'Não tenho receita fixa',
	},
	bills: {
		title: 'Suas contas',
		description:
			'Aluguel, seguros, assinaturas: basta o total. Ele é reservado primeiro, e você pode detalhar depois.',
		label: 'Contas por mês',
	},
	savings: {
		title: 'Suas economias',
		description: 'O que você já guardou vai para o cofre, sem afetar o orçamento deste mês.',
		label: 'Economias anteriores',
	},
	balance: {
		title: 'O que resta',
		description: 'Com as contas reservadas, quanto você ainda tem para gastar até {{date}}?',
		label: 'Resta para gastar',
		hint: 'Preenchido com a parte dos dias restantes. Altere se souber o valor certo.',
	},
	result: {
		title: 'Tudo pronto',
		description:
			'Se você gastar menos, a verba dos próximos dias sobe. Se gastar mais, ela cai.',
		label: 'Você pode gastar hoje',
		basis_one: '{{pool}} para {{count}} dia',
		basis_other: '{{pool}} em {{count}} dias',
		finish: 'Começar meu primeiro dia',
	},
};
