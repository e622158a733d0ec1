import { formatSymbol, parseSymbol } from '../contract';

describe('parseSymbol', () => {
	it.each([
		['AAPL', undefined, 'AAPL'],
		['VOD:LSE', undefined, 'VOD:LSE'],
		['crypto:1INCH', 'crypto', '1INCH'],
		['stock:BRK.B', 'stock', 'BRK.B'],
		['STOCK:vod:lse', 'stock', 'VOD:LSE'],
	])('parses %s', (symbol, type, ticker) => {
		expect(parseSymbol(symbol)).toEqual({ type, ticker });
	});

	it.each([
		'',
		'stock:',
		'stock:VOD:',
		'crypto:BTC:LSE',
		'bond:VOD:LSE',
		'AA PL',
		'AAPL,MSFT',
		'AAPL&symbol=MSFT',
		'AAPL\n',
		'../quote',
		'ÄPFEL',
		'A'.repeat(21),
	])('rejects %j', (symbol) => {
		expect(parseSymbol(symbol)).toBeUndefined();
	});

	it('parses the output of formatSymbol', () => {
		expect(parseSymbol(formatSymbol('stock', 'VOD:LSE'))).toEqual({
			type: 'stock',
			ticker: 'VOD:LSE',
		});
	});
});
