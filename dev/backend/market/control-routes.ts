import type { FastifyPluginAsync } from 'fastify';
import * as z from 'zod';

import { CURRENCIES } from '@/core/currencies';
import { parseSymbol } from '@/core/market/contract';

import { MARKET_MODES } from '../control-client';
import type { MarketState } from './market-state';

export type ControlOptions = {
	state: MarketState;
	/** Awaited after each change, before the change is acknowledged. */
	onChange?: () => Promise<void>;
};

// Zero and negative values are accepted, to simulate a faulty source.
const modeSchema = z.object({ mode: z.enum(MARKET_MODES) });
const rateSchema = z.object({
	currency: z.enum(CURRENCIES).exclude(['EUR']),
	unitsPerEuro: z.number(),
});
const priceSchema = z.object({
	symbol: z
		.string()
		.transform(parseSymbol)
		.pipe(z.object({ type: z.enum(['stock', 'crypto']), ticker: z.string() })),
	price: z.number(),
});
const publicationTimeSchema = z.object({ timestamp: z.iso.datetime({ offset: true }) });

export const controlRoutes: FastifyPluginAsync<ControlOptions> = async (
	server,
	{ state, onChange }
) => {
	function addSetter<Body>(
		path: string,
		schema: z.ZodType<Body>,
		applyChange: (body: Body) => void
	): void {
		server.put(path, async (request, reply) => {
			const body = schema.safeParse(request.body);
			if (!body.success)
				return reply.code(400).send({ message: z.prettifyError(body.error) });
			applyChange(body.data);
			await onChange?.();
			return reply.code(204).send();
		});
	}

	server.get('/mode', async () => ({ mode: state.modes.rates }));

	addSetter('/mode', modeSchema, ({ mode }) => {
		state.modes = { rates: mode, crypto: mode, stock: mode };
	});

	addSetter('/rate', rateSchema, ({ currency, unitsPerEuro }) => {
		state.unitsPerEuro.set(currency, unitsPerEuro);
	});

	addSetter('/price', priceSchema, ({ symbol: { type, ticker }, price }) => {
		if (type === 'crypto') {
			state.coins.set(ticker, { price });
		} else {
			const listing = state.stocks.get(ticker) ?? { exchange: 'NYSE', currency: 'USD' };
			state.stocks.set(ticker, { ...listing, price });
		}
	});

	addSetter('/publication-time', publicationTimeSchema, ({ timestamp }) => {
		state.publicationTime = Date.parse(timestamp);
	});
};
