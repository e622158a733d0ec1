import type { Translation } from '../../translation';
import type { currencyMessages as english } from '../en/currency';

export const currencyMessages: Translation<typeof english> = {
	intro: 'Seu orçamento, histórico e patrimônio líquido são calculados nesta moeda. Escolha outra para ver como fica o valor de hoje.',
	newCurrency: 'Nova moeda',
	rate: 'Confirme o câmbio',
	preview: {
		title: 'Resta para hoje',
		before: 'em vez de {{amount}}',
	},
	explanation:
		'Este câmbio converte seu orçamento e todo o histórico. Lançamentos feitos em {{currency}} ficam com o próprio valor. Recorrentes, carteiras e o que está no cofre mantêm suas moedas. Antes, é guardada uma cópia de segurança.',
	confirm: 'Mudar para {{currency}}',
	converting: 'Convertendo…',
	changed: 'Sua moeda principal agora é {{currency}}',
	cannotUndo: 'Seus registros mudaram depois disso, então não dá mais para desfazer.',
};
