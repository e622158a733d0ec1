import type { Translation } from '../../translation';
import type { errorsMessages as english } from '../en/errors';

export const errorsMessages: Translation<typeof english> = {
	saveFailed:
		'Não foi possível salvar, e nada mudou. Verifique o espaço livre do celular e tente de novo.',
	readFailed: 'Não foi possível ler estes registros.',
	unexpected: 'Algo deu errado nesta tela. Seus registros estão seguros.',
	amount: {
		empty: 'Digite um valor.',
		malformed: 'Isso não é um valor. Use algarismos e um separador decimal.',
		zero: 'O valor deve ser maior que zero.',
		negative: 'O valor não pode ser negativo.',
		tooLarge: 'O valor pode ser no máximo {{limit}}.',
		tooPrecise: 'Use no máximo duas casas decimais.',
		notWhole: 'Valores em {{currency}} não têm casas decimais.',
		divisionByZero: 'Não é possível dividir por zero.',
	},
	decimal: {
		empty: 'Digite um número.',
		malformed: 'Isso não é um número. Use algarismos e um separador decimal.',
		zero: 'O número deve ser maior que zero.',
		negative: 'O número não pode ser negativo.',
		tooLarge: 'Esse número é grande demais.',
		tooPrecise: 'Esse número tem casas decimais demais.',
	},
	recordNotFound: 'Esse item não existe mais.',
	nameBlank: 'Digite um nome.',
	nameTooLong: 'O nome pode ter até {{maxNameLength}} caracteres.',
	nameDuplicate: 'Esse nome já está em uso.',
	noteTooLong: 'A nota pode ter até {{maxNoteLength}} caracteres.',
	dateInvalid: 'Escolha uma data válida, a partir de 1990.',
	dateTooFarAhead: 'Escolha uma data nos próximos dois anos.',
	dayOfMonthInvalid: 'Escolha um dia de 1 a 31.',
	rateRequired: 'Digite o câmbio.',
	periodClosed: 'Esse mês está fechado e não pode ser alterado.',
	periodNotEnded: 'Um mês só pode ser fechado depois do último dia.',
	periodAlreadyClosed: 'Esse mês já está fechado.',
	earlierPeriodOpen: 'Feche primeiro os meses anteriores.',
	postingOutsidePeriod:
		'Um lançamento recorrente deve ficar no próprio mês, e não depois de hoje.',
	spreadInvalid:
		'Só despesas e receitas do orçamento principal podem ser divididas, em 2 a 24 meses.',
	lastCategory: 'Mantenha pelo menos uma categoria.',
	walletOverdrawn: 'Isso deixaria a carteira negativa. Ela tem {{available}}.',
	walletFundsSpent:
		'Gastos posteriores desta carteira foram calculados com este dinheiro. Exclua esses gastos primeiro.',
	walletNotEmpty: 'Retire o dinheiro restante antes de arquivar esta carteira.',
	walletArchived: 'Essa carteira está arquivada. Reative-a primeiro.',
	vaultOverdrawn: 'Isso deixaria o cofre negativo. Ele tem {{available}}.',
	vaultCurrencyFixed: 'A moeda do cofre não muda depois da primeira movimentação.',
	targetDatePast: 'Escolha uma data depois de hoje.',
	convertedAmountZero: 'Com este câmbio, o valor dá zero.',
	convertedAmountTooLarge: 'Com este câmbio, o valor fica grande demais. Confira o câmbio.',
	currencyUnchanged: 'Essa já é sua moeda principal.',
	monthDamaged: 'Os registros desse mês estão danificados. Restaure um backup para alterá-lo.',
};
