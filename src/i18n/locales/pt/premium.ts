import type { Translation } from '../../translation';
import type { premiumMessages as english } from '../en/premium';

export const premiumMessages: Translation<typeof english> = {
	title: 'Premium',
	headline: 'Pague uma vez, use para sempre',
	pitch: 'Sem assinatura, sem cadastro e sem anúncios.',
	ownedHeadline: 'Você tem o Premium',
	owned: 'Obrigado. Tudo abaixo está liberado.',
	reasons: {
		recurringItems:
			'A versão gratuita inclui {{recurringItems}} itens recorrentes. O seu fica guardado e é salvo após a compra.',
		categories:
			'A versão gratuita inclui {{categories}} categorias. A sua fica guardada e é salva após a compra.',
		history:
			'A versão gratuita mostra os últimos {{historyMonths}} meses. Os meses anteriores continuam todos aqui.',
		prices: 'As cotações automáticas fazem parte do Premium. Sem ele, você digita o valor de cada ativo.',
		export: 'A exportação faz parte do Premium. Fazer backup e restaurar é sempre grátis.',
		widgets:
			'Os widgets são grátis nos primeiros {{trialDays}} dias. Com o Premium, ficam para sempre.',
	},
	included: 'O que está incluído',
	features: {
		recurringItems: {
			title: 'Recorrentes ilimitados',
			detail: 'Cada receita e conta com seu nome',
		},
		categories: {
			title: 'Categorias ilimitadas',
			detail: 'Organize os gastos do seu jeito',
		},
		history: {
			title: 'Histórico ilimitado',
			detail: 'Veja e busque em todos os meses',
		},
		prices: {
			title: 'Cotações automáticas',
			detail: 'Para suas ações e criptos',
		},
		export: {
			title: 'Exportação',
			detail: 'Seus registros em JSON ou CSV',
		},
		widgets: {
			title: 'Widgets',
			detail: 'Na tela inicial e na tela bloqueada',
		},
	},
	purchase: 'Comprar o Premium',
	restore: 'Restaurar compra',
	status: {
		waiting: 'Aguardando a loja…',
		cancelled: 'Compra cancelada. Nada foi cobrado.',
		unconfirmed:
			'A loja ainda não confirmou a compra. O Premium é liberado assim que ela confirmar.',
		nothingToRestore:
			'Nenhuma compra encontrada. Confira se você usa a conta da loja com que comprou.',
	},
	storeFailed: 'A loja não conseguiu concluir. Verifique a conexão e tente de novo.',
	unavailable: 'As compras não estão disponíveis nesta versão do Evenday.',
	footnote:
		'A loja mostra o preço antes de você pagar. A verba de hoje, o cofre, as carteiras e o backup são sempre grátis.',
};
