import type { Translation } from '../../translation';
import type { portfolioMessages as english } from '../en/portfolio';

export const portfolioMessages: Translation<typeof english> = {
	netWorth: 'Patrimônio líquido',
	assets: 'Ativos',
	allAssets: 'Tudo',
	addAsset: 'Adicionar ativo',
	addFirstAsset: 'Adicionar um ativo',
	editAsset: 'Editar ativo',
	empty: 'Adicione dinheiro, ações ou cripto para ver seu patrimônio líquido em um só gráfico.',
	chart: '{{name}} ao longo do tempo',
	focus: 'Exibido no gráfico',
	range: 'Período',
	ranges: {
		month: '1M',
		quarter: '3M',
		halfYear: '6M',
		year: '1A',
		all: 'Tudo',
	},
	rangeNames: {
		month: '1 mês',
		quarter: '3 meses',
		halfYear: '6 meses',
		year: '1 ano',
		all: 'Tudo, desde o início',
	},
	change: {
		since: '{{change}} desde {{date}}',
		none: 'Sem variação desde {{date}}',
		startsToday: 'O gráfico começa hoje e cresce a cada dia.',
	},
	types: {
		cash: 'Dinheiro',
		stock: 'Ação',
		crypto: 'Cripto',
		vault: 'Economias',
		wallet: 'Carteira',
	},
	shares_one: '{{quantity}} ação',
	shares_other: '{{quantity}} ações',
	coins_one: '{{quantity}} unidade',
	coins_other: '{{quantity}} unidades',
	status: {
		noPrice: 'Ainda sem cotação',
		noRate: 'Sem câmbio',
		tooLarge: 'Confira a quantidade',
		unknownSymbol: 'Código desconhecido. Toque para informar um valor.',
		excluded: 'Fora do total',
	},
	source: {
		updated: '{{source}} · pode haver atraso · atualização: {{time}}',
		stale: '{{source}} · pode haver atraso · sem atualização desde {{time}}',
	},
	unvaluedNote: 'Ativos sem cotação ou câmbio ficam fora dos totais.',
	noDisplayRate:
		'Ainda não há câmbio para {{currency}}, por isso os ativos aparecem na sua moeda principal.',
	premium: {
		action: 'Ter cotações automáticas',
		message: 'O Premium mantém ações e cripto em dia.',
	},
	currency: {
		title: 'Moeda de exibição',
		hint: 'Seus ativos são listados nesta moeda. O patrimônio líquido e o orçamento continuam em {{currency}}.',
	},
	includeInNetWorth: 'Incluir no patrimônio líquido',
	includeInRunway: 'Incluir na autonomia',
	automaticHint:
		'Esta linha acompanha o saldo automaticamente. Desative-a se um ativo que você adicionou já incluir esse dinheiro.',
	archive: {
		title: 'Arquivados',
		action: 'Arquivar ativo',
		done: 'Arquivado. O histórico permanece.',
		restore: 'Desarquivar {{name}}',
	},
	form: {
		type: 'Tipo de ativo',
		nameExample: {
			cash: 'ex.: Poupança',
			stock: 'ex.: ETF global',
			crypto: 'ex.: Bitcoin',
		},
		value: 'Valor total',
		symbol: 'Código',
		quantity: 'Quantidade',
		optional: 'Opcional',
		symbolHint: {
			stock: 'Como AAPL, ou VOD:LSE para indicar a bolsa.',
			crypto: 'Como BTC ou ETH.',
		},
		symbolInvalid: {
			stock: 'Informe um código como AAPL ou VOD:LSE.',
			crypto: 'Informe um código como BTC ou ETH.',
		},
		symbolUnknown: 'A fonte de cotações não conhece {{symbol}}. Confira o código.',
		enterValue: 'Informar o valor manualmente',
		checking: 'Buscando a cotação…',
		livePrice: 'Cotação automática',
		livePriceHint: 'Atualiza sozinha; pode haver atraso',
		livePricePremium: 'Incluída no Premium',
	},
	newAsset: 'Novo ativo',
};
