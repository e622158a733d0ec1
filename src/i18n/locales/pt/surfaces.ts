import type { Translation } from '../../translation';
import type { surfacesMessages as english } from '../en/surfaces';

export const surfacesMessages: Translation<typeof english> = {
	labels: {
		leftToday: 'Resta hoje',
		nearLimit: 'Perto do limite',
		overToday: 'Acima do limite',
		spentOfFund: '{spent} gastos de {fund}',
		tomorrow: 'Amanhã {amount}',
		leftSentence: 'Restam {amount} hoje.',
		overSentence: '{amount} acima do limite hoje.',
		loggedSentence: 'Registrei {amount} em {category}.',
		saveFailed: 'Não foi possível salvar a despesa. Tente de novo.',
		logExpense: 'Nova despesa',
		next: 'Escolher categoria',
		deleteDigit: 'Apagar o último dígito',
		waitingForPhone: 'Salvo aqui. Vai para o iPhone quando ele estiver por perto.',
		lockedTitle: 'Widget bloqueado',
		lockedMessage: 'Desbloqueie com o Evenday Premium.',
		staleTitle: 'Abra o Evenday',
		staleMessage: 'Abra o app no celular para ver a verba de hoje.',
		morningTitle: 'Bom dia',
	},
	amountRefused:
		'Nada foi registrado. Informe um valor de {{min}} a {{max}}, sem casas decimais a mais.',
	notSetUp: {
		title: 'Ainda sem orçamento',
		message: 'Toque para configurar o Evenday.',
	},
	title: 'Widgets e atalhos',
	widgetsBand: 'Widgets',
	freeBand: 'Sempre grátis',
	access: {
		trial_one: 'Resta {{count}} dia do seu teste grátis.',
		trial_other: 'Restam {{count}} dias do seu teste grátis.',
		trialAction: 'Manter os widgets com o Premium',
		locked: 'Seu teste grátis terminou.',
		lockedAction: 'Liberar os widgets com o Premium',
		premium: 'Os widgets estão liberados com o Premium.',
		legacy: 'Você usa o Evenday desde o início, então os widgets continuam grátis.',
	},
	add: {
		widget: 'Adicionar o widget',
		tile: 'Adicionar o bloco',
		noPrompt: 'Se ainda não estiver lá, adicione com os passos acima.',
	},
	guides: {
		iosHome: {
			title: 'Tela de Início',
			summary: 'O que resta hoje e + para registrar',
			step1: 'Mantenha a Tela de Início pressionada e toque em “Editar” e “Adicionar Widget”.',
			step2: 'Escolha o Evenday e um tamanho. O largo mostra também amanhã e suas categorias recentes.',
		},
		lockScreen: {
			title: 'Tela Bloqueada',
			summary: 'Veja sem desbloquear',
			step1: 'Mantenha a Tela Bloqueada pressionada, toque em “Personalizar” e na área de widgets.',
			step2: 'Escolha o Evenday e adicione “Resta hoje”, o botão + ou os dois.',
		},
		watchFace: {
			title: 'Mostrador do relógio',
			summary: 'O que resta, no seu pulso',
			step1: 'Mantenha o mostrador pressionado, toque em “Editar” e deslize até as complicações.',
			step2: 'Toque em uma e escolha o Evenday.',
		},
		siri: {
			title: 'Siri',
			summary: '“Adicionar em mercado no Evenday”',
			step1: 'Diga isso com qualquer categoria sua. A Siri pergunta o valor, registra e diz quanto resta.',
			step2: 'Só para conferir, pergunte “Quanto resta no Evenday?”',
		},
		control: {
			title: 'Central de Controle',
			summary: 'Registre de dentro de qualquer app',
			step1: 'No iOS 18 ou posterior, abra a Central de Controle e toque em + e “Adicionar um Controle”.',
			step2: 'Busque o Evenday e escolha “Nova despesa”.',
		},
		actionButton: {
			title: 'Botão de Ação',
			summary: 'Registre sem abrir o app',
			step1: 'Nos Ajustes do iPhone, abra “Botão de Ação” e deslize até “Atalho”.',
			step2: 'Escolha o Evenday e “Registrar despesa”. A ação também está no app Atalhos.',
		},
		watchApp: {
			title: 'Apple Watch',
			summary: 'Registre mesmo longe do iPhone',
			step1: 'Abra o app Watch no iPhone e instale o Evenday.',
			step2: 'No relógio, toque em +, digite o valor e escolha a categoria. A despesa chega sozinha ao iPhone.',
		},
		androidHome: {
			title: 'Tela inicial',
			summary: 'O que resta hoje e + para registrar',
			step1: 'Mantenha a tela inicial pressionada e toque em “Widgets”.',
			step2: 'Arraste o Evenday para a tela. Aumente a altura para ver também amanhã.',
		},
		tile: {
			title: 'Configurações rápidas',
			summary: 'Registre de qualquer app ou da tela de bloqueio',
			step1: 'Deslize duas vezes para baixo a partir do topo e toque no lápis.',
			step2: 'Arraste “Nova despesa” para os seus blocos. Com o celular bloqueado, ele pede o desbloqueio antes.',
		},
		launcher: {
			title: 'Atalhos do app',
			summary: 'Direto para uma categoria recente',
			step1: 'Mantenha o ícone do Evenday pressionado.',
			step2: 'Toque em um atalho ou arraste-o para a tela inicial.',
		},
		assistant: {
			title: 'Assistente e botão lateral',
			summary: 'Em celulares compatíveis',
			step1: 'Peça ao assistente para abrir “Nova despesa” no Evenday e digite o valor.',
			step2: 'Para o botão lateral ou o toque na traseira, escolha o Evenday nas configurações de gestos.',
		},
	},
	linkHint:
		'Em uma automação, abra este link para preencher uma despesa. Você ainda confirma antes de salvar.',
};
