import type { Translation } from '../../translation';
import type { importMessages as english } from '../en/import';

export const importMessages: Translation<typeof english> = {
	title: 'Importar',
	chooseFile: 'Escolher arquivo CSV',
	intro: {
		source: {
			title: 'Traga seu histórico',
			detail: 'Use um arquivo CSV do seu banco, de outro app de orçamento ou do Evenday.',
		},
		preview: {
			title: 'Confira antes',
			detail: 'Você vê cada linha e os totais antes de salvar.',
		},
		duplicates: {
			title: 'Nada conta duas vezes',
			detail: 'Linhas iguais aos seus lançamentos, salário ou contas vêm desmarcadas.',
		},
		limits: 'O arquivo é lido neste celular e nunca é enviado. Ele pode ter até {{maxRows}} linhas e {{maxMegabytes}} MB.',
	},
	progress: {
		reading: 'Lendo o arquivo',
		saving: 'Importando',
	},
	readFailed: 'Não foi possível ler o arquivo. Salve-o neste celular e tente de novo.',
	refusals: {
		fileTooLarge: 'Este arquivo tem mais de {{maxMegabytes}} MB. Exporte um período menor.',
		tooManyRows: 'Este arquivo tem mais de {{maxRows}} linhas. Exporte um período menor.',
		rowTooLong:
			'A linha {{row}} é longa demais para ser uma transação. Confira se o arquivo é CSV.',
		encodingUnsupported:
			'Este arquivo não é um texto legível. Salve-o como CSV (UTF-8) e tente de novo.',
		quoteUnclosed:
			'Este não é um CSV válido: há aspas não fechadas na linha {{row}}. Exporte de novo como CSV.',
		noRows: 'Este arquivo não tem transações. Escolha outro.',
		noTable:
			'Nenhuma tabela com datas e valores foi encontrada. Escolha um CSV, não um PDF ou arquivo do Excel.',
	},
	rowNumber: 'Linha {{row}}',
	moneyOut: 'Saídas',
	moneyIn: 'Entradas',
	questions: {
		title_one: 'Uma pergunta',
		title_other: 'Algumas perguntas',
		dateOrder: 'Que data é “{{value}}”?',
		decimalMark: 'Quanto é “{{value}}”?',
		sign: 'Valores como “{{value}}” são saídas ou entradas?',
		hint: 'O arquivo pode ser lido de mais de um jeito. Sua resposta vale para todas as linhas.',
	},
	dateOrders: {
		dayFirst: 'Começa pelo dia',
		monthFirst: 'Começa pelo mês',
		yearFirst: 'Começa pelo ano',
	},
	decimalMarks: {
		dot: 'Ponto decimal',
		comma: 'Vírgula decimal',
	},
	format: {
		band: 'Formato',
		dateOrder: 'Datas',
		decimalMark: 'Números',
		sign: 'Valores positivos',
		currency: 'Moeda do arquivo',
	},
	columns: {
		title: 'Colunas e formato',
		band: 'Colunas',
		unnamed: 'Coluna {{number}}',
		none: 'Nenhuma',
		hint: 'Escolha uma coluna de valor, ou uma para saídas e outra para entradas.',
		apply: 'Atualizar prévia',
	},
	roles: {
		date: 'Data',
		amount: 'Valor',
		debit: 'Saídas',
		credit: 'Entradas',
		direction: 'Débito ou crédito',
		note: 'Nota',
		memo: 'Segunda nota',
		category: 'Categoria',
		currency: 'Moeda',
	},
	preview: {
		title: 'Prévia',
		groups: 'Linhas exibidas',
		selectAll: 'Selecionar tudo',
		empty: 'Nenhuma linha pôde ser lida. Veja o motivo nas linhas ignoradas ou mude as colunas.',
		nothingSelected: 'Nada para importar',
		submit_one: 'Importar {{total}} lançamento',
		submit_other: 'Importar {{total}} lançamentos',
		addCategories_one: 'Adicionar {{count}} categoria',
		addCategories_other: 'Adicionar {{count}} categorias',
		excessCategories_one:
			'{{count}} categoria passa do seu limite. Os lançamentos dela ficam sem categoria.',
		excessCategories_other:
			'{{count}} categorias passam do seu limite. Os lançamentos delas ficam sem categoria.',
		selected: 'Selecionados',
		possibleBillPart: 'Desmarque se já estiver em “{{name}}”',
	},
	groups: {
		counted: {
			label: 'Novos',
			detail: 'Estes contam no seu orçamento, cada um na sua data.',
		},
		historyOnly: {
			label: 'Só no histórico',
			detail: 'Estes não mudam nenhum valor. São de antes da configuração ou do último saldo informado, ou de um mês fechado.',
		},
		matched: {
			label: 'Já registrados',
			detail: 'O Evenday parece já ter estes. Marque os que forem pagamentos diferentes.',
		},
	},
	matches: {
		imported: 'Já importado',
		entry: 'Registrado em {{date}}: {{amount}}',
		recurring: 'Recorrente: {{name}}, {{amount}}',
		vault: 'Movimentação do cofre em {{date}}',
		wallet: 'Transferência da carteira em {{date}}',
		billPart: 'Provavelmente parte de “{{name}}” ({{amount}})',
	},
	skippedRows: 'Linhas ignoradas',
	skipReasons: {
		dateMissing: 'Sem data',
		dateInvalid: 'Data não reconhecida',
		dateOutOfRange: 'Data muito antiga ou distante',
		amountMissing: 'Sem valor',
		amountInvalid: 'Valor não reconhecido',
		amountZero: 'Valor zero',
		amountTooLarge: 'Valor alto demais',
		currencyUnknown: 'Moeda desconhecida',
		directionUnknown: 'Não indica se é saída ou entrada',
		transfer: 'Transferência entre contas',
		unsettled: 'Pendente ou cancelada',
		balance: 'Saldo ou total',
	},
	rates: {
		title_one: 'Câmbio',
		title_other: 'Câmbio',
		message:
			'Linhas em outra moeda são convertidas para {{currency}} uma única vez, pelo câmbio que você confirmar aqui.',
	},
	result: {
		headline_one: '{{total}} lançamento importado',
		headline_other: '{{total}} lançamentos importados',
		counted: 'Contam no orçamento',
		unselected: 'Desmarcados',
		categories: 'Novas categorias',
		historyLimit:
			'Lançamentos anteriores a {{date}} também foram salvos. Você pode vê-los com o Premium.',
		done: 'Concluir',
		toast: 'Arquivo importado',
	},
	share: '{{part}} de {{total}}',
};
