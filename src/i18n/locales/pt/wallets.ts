import type { Translation } from '../../translation';
import type { walletsMessages as english } from '../en/wallets';

export const walletsMessages: Translation<typeof english> = {
	title: 'Carteiras',
	empty: 'Guarde o dinheiro do exterior em uma carteira e gaste pelo seu próprio câmbio, sem mexer na verba de hoje.',
	add: 'Adicionar carteira',
	new: 'Nova carteira',
	edit: 'Editar carteira',
	namePlaceholder: 'Dinheiro da viagem',
	currencyFixed: 'A moeda da carteira não muda depois da primeira movimentação.',
	totalCost: 'Total pelo seu câmbio',
	howToPay:
		'Para gastar de uma carteira, escolha-a em “{{paidFrom}}” ao registrar a despesa. A verba de hoje não muda.',
	balance: 'Saldo',
	cost: 'Pelo seu câmbio',
	averageRate: 'Câmbio médio',
	noMovements: 'Nada por aqui ainda. Transfira dinheiro para começar.',
	actions: {
		transferIn: 'Transferir para a carteira',
		extra: 'Dinheiro extra',
		transferOut: 'Retirar',
	},
	types: {
		transferIn: 'Transferência',
		extra: 'Dinheiro extra',
		transferOut: 'Retirada',
	},
	sent: 'Valor enviado',
	received: 'Valor recebido',
	hints: {
		transferIn: 'Inclua as tarifas no valor enviado para ter o câmbio real.',
		extra: 'Dinheiro achado ou um presente.',
		transferOut: 'O dinheiro não usado sai da carteira pelo que custou.',
	},
	yourRate: 'Seu câmbio: {{rate}}',
	countsAs: 'Equivale a {{amount}}',
	wholeBalance: 'Tudo: {{amount}}',
	movedOut: 'Retirado: {{amount}}',
	source: {
		transferIn: 'De',
		transferOut: 'Para',
		other: 'Outro dinheiro',
		budget: 'Orçamento do mês',
	},
	budgetEffect: {
		transferIn: 'Reduz seu orçamento diário a partir de amanhã.',
		transferOut: 'Aumenta seu orçamento diário a partir de amanhã.',
	},
	archive: {
		section: 'Arquivadas',
		action: 'Arquivar esta carteira',
		done: 'Carteira “{{name}}” arquivada',
		notice: 'Esta carteira está arquivada. O histórico continua aqui.',
		bringBack: 'Reativar',
	},
};
