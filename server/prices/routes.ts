import type { FastifyPluginAsync } from 'fastify';

import {
	type PriceQuote,
	SYMBOL_TYPES,
	type SymbolType,
	UNKNOWN_SYMBOLS_HEADER,
} from '@/core/market/contract';

import { sendError } from '../error-response';
import { createBackoff } from '../upstream/backoff';
import { createCryptoSource } from './crypto-source';
import { createPriceCache, type PriceCache } from './price-cache';
import type { PriceSourceSettings } from './price-source';
import { createStockSource } from './stock-source';
import { type RequestedSymbol, symbolsQuerySchema } from './symbols-query';

const SOURCE_FACTORIES = { stock: createStockSource, crypto: createCryptoSource };

type PriceRoutesOptions = { sources: Record<SymbolType, PriceSourceSettings | undefined> };

function getTickersOfType(symbols: readonly RequestedSymbol[], type: SymbolType): string[] {
	return symbols.filter((symbol) => symbol.type === type).map((symbol) => symbol.ticker);
}

export const priceRoutes: FastifyPluginAsync<PriceRoutesOptions> = async (server, { sources }) => {
	const caches = new Map<SymbolType, PriceCache>();
	for (const type of SYMBOL_TYPES) {
		const log = server.log.child({ source: type });
		const settings = sources[type];
		if (settings) {
			const source = SOURCE_FACTORIES[type](settings);
			caches.set(type, createPriceCache(source, createBackoff(log)));
		} else {
			log.warn('Source is disabled: its URL is not set');
		}
	}

	server.get('/prices', async (request, reply) => {
		const query = symbolsQuerySchema.safeParse(request.query);
		if (!query.success) {
			return sendError(reply, 400, query.error.issues[0]?.message ?? 'symbols is invalid');
		}
		const { symbols } = query.data;
		await Promise.all(
			[...caches].map(([type, cache]) =>
				cache.refreshTickers(getTickersOfType(symbols, type))
			)
		);

		const quotes: PriceQuote[] = [];
		const unknownSymbols: string[] = [];
		for (const { symbol, type, ticker } of symbols) {
			const lookup = caches.get(type)?.getLookup(ticker);
			if (lookup?.status === 'priced') quotes.push({ symbol, ...lookup.quote });
			if (lookup?.status === 'unknown') unknownSymbols.push(symbol);
		}

		if (quotes.length === 0 && unknownSymbols.length === 0) {
			return sendError(reply, 503, 'No prices are available for these symbols');
		}
		if (unknownSymbols.length > 0) {
			reply.header(UNKNOWN_SYMBOLS_HEADER, unknownSymbols.join(','));
		}
		return reply.send(quotes);
	});
};
