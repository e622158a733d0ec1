import type { Translation } from '../../translation';
import type { logMessages as english } from '../en/log';

export const logMessages: Translation<typeof english> = {
	kind: 'Tipo de lançamento',
	entry: 'Lançamento',
	paidFrom: 'Pago com',
	refundedTo: 'Volta para',
	mainBudget: 'Orçamento principal',
	spread: {
		label: 'Dividir em',
		none: 'Sem dividir',
		months: '{{count}} meses',
		start: 'Primeira parte',
		thisMonth: 'Este mês',
		nextMonth: 'Próximo mês',
	},
	preview: {
		current: 'Restam {{amount}} hoje',
		tomorrow: 'Restam {{remaining}} hoje · amanhã {{next}}',
		leftover: 'Restam {{remaining}} hoje · sobra do mês {{next}}',
		share: '{{amount}} por mês',
		wallet: 'A verba de hoje não muda',
		future: 'Entra no orçamento em {{date}}',
		historyOnly: 'Só no histórico: seu saldo já inclui esta data',
	},
	useToday: 'Usar a data de hoje',
	habit: 'Registrar {{entry}}',
	operators: {
		plus: 'Mais',
		minus: 'Menos',
		times: 'Vezes',
		divide: 'Dividido por',
	},
	added: 'Adicionado: {{amount}}',
	saved: 'Lançamento salvo',
	deleted: 'Excluído: {{amount}}',
	link: {
		amount: 'Não foi possível ler o valor do link.',
		category: 'A categoria do link não existe aqui. Escolha uma.',
		note: 'A nota do link era longa demais e ficou de fora.',
	},
};
