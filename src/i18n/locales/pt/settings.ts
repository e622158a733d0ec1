import type { Translation } from '../../translation';
import type { settingsMessages as english } from '../en/settings';

export const settingsMessages: Translation<typeof english> = {
	groups: {
		app: 'App',
		data: 'Seus dados',
		about: 'Sobre o Evenday',
	},
	notifications: 'Notificações',
	premiumActive: 'Ativo',
	freeVersion: 'Versão gratuita',
	backup: {
		off: 'Desativado',
		notConnected: 'Não conectado',
		paused: 'Em pausa',
		waiting: 'Nenhum ainda',
		current: 'Ativado',
	},
	import: 'Importar de CSV',
	export: 'Exportar',
	version: 'Versão',
	erase: {
		title: 'Apagar todos os dados',
		question:
			'Apagar todos os registros deste celular? Não dá para desfazer. As cópias na nuvem continuam lá; para excluí-las também, abra antes o Backup.',
		confirm: 'Apagar',
		failed: 'Não foi possível apagar seus dados. Tente de novo.',
	},
	payDay: {
		longer_one: '{{count}} dia a mais',
		longer_other: '{{count}} dias a mais',
		shorter_one: '{{count}} dia a menos',
		shorter_other: '{{count}} dias a menos',
		nextStart: 'O próximo mês começa',
		lateDay: 'O mês começa no máximo no dia 28',
		footnote:
			'Seu salário mensal passa para o novo dia. Este mês estica ou encolhe até lá e cobre todas as contas que vencem nele. Os meses passados não mudam.',
	},
	privacy: {
		title: 'Privacidade',
		summary: 'O Evenday não tem cadastro, anúncios nem análise de uso.',
		device: {
			title: 'Seus registros',
			body: 'Seus lançamentos, orçamento, cofre e ativos ficam neste celular, e o iPhone os inclui no próprio backup. O servidor do Evenday nunca os recebe. Um arquivo importado é lido no celular, e uma exportação vai só para onde você a enviar.',
		},
		backup: {
			title: 'Backup',
			body: 'Com o backup ativado, as cópias vão direto deste celular para o seu iCloud ou Google Drive, protegidas por essa conta; o Evenday não acrescenta senha própria. No Drive, o servidor do Evenday repassa os tokens de acesso entre o app e o Google, sem guardá-los.',
		},
		market: {
			title: 'Câmbio e cotações',
			body: 'Quando você usa uma segunda moeda, o app pede o câmbio ao servidor do Evenday, com o mesmo pedido para todos. Com o Premium, envia também os códigos das suas ações e criptos, nunca quanto você tem. Como todo servidor, ele vê o endereço IP do seu celular.',
		},
		surfaces: {
			title: 'Fora do app',
			body: 'Notificações, widgets e o relógio recebem os valores deste celular e podem mostrá-los com a tela bloqueada. O que você diz a um assistente de voz é tratado pelo fabricante dele.',
		},
		purchases: {
			title: 'Compras',
			body: 'A loja de apps cuida do pagamento. O Evenday só fica sabendo se você tem o Premium.',
		},
		deletion: {
			title: 'Excluir seus dados',
			body: '“Apagar todos os dados”, em Ajustes, remove seus registros deste celular. As cópias na nuvem ficam até você excluí-las em Backup.',
		},
	},
};
