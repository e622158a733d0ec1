import * as z from 'zod';

import { sourceNameSchema, type SymbolType } from '@/core/market/contract';

import type { PriceSourceSettings } from './prices/price-source';
import { parseRelaySettings, type RelaySettings } from './relay/settings';
import type { UpstreamSettings } from './upstream/upstream-client';

export type Environment = Record<string, string | undefined>;

/** A source is undefined, and never called, until the operator sets its URL. */
export type Settings = {
	host: string;
	port: number;
	logLevel: string;
	trustedProxies: string[];
	rateLimitPerMinute: number;
	rateSource: UpstreamSettings | undefined;
	priceSources: Record<SymbolType, PriceSourceSettings | undefined>;
	relay: RelaySettings | undefined;
};

/** Below the app's 10-second timeout, so that a hung source still leaves time to answer. */
const MAX_UPSTREAM_TIMEOUT_MS = 8000;

const ORIGIN_MESSAGE = 'Expected an http or https origin with no path, such as https://example.com';

const originSchema = z
	.url({ protocol: /^https?$/, error: ORIGIN_MESSAGE })
	.transform((value) => new URL(value))
	.refine((url) => url.href === `${url.origin}/`, ORIGIN_MESSAGE)
	.transform((url) => url.origin);

const apiKeySchema = z.string().regex(/^[!-~]+$/, 'Expected printable ASCII with no spaces');

const proxySchema = z.union(
	[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
	'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal'
);

const environmentSchema = z.object({
	HOST: z
		.union([z.ipv4(), z.ipv6(), z.hostname()], 'Expected an IP address or a host name')
		.default('127.0.0.1'),
	PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
	LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
	TRUSTED_PROXIES: z
		.string()
		.transform((list) => list.split(',').map((proxy) => proxy.trim()))
		.pipe(z.array(proxySchema))
		.default([]),
	RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(120),
	UPSTREAM_TIMEOUT_MS: z.coerce
		.number()
		.int()
		.positive()
		.max(MAX_UPSTREAM_TIMEOUT_MS)
		.default(5000),
	RATES_URL: originSchema.optional(),
	CRYPTO_URL: originSchema.optional(),
	CRYPTO_KEY: apiKeySchema.optional(),
	CRYPTO_NAME: sourceNameSchema.default('CoinGecko'),
	STOCKS_URL: originSchema.optional(),
	STOCKS_KEY: apiKeySchema.optional(),
	STOCKS_NAME: sourceNameSchema.default('Twelve Data'),
});

/** Throws an error that names each invalid variable and quotes no value. Empty means unset. */
export function parseSettings(environment: Environment): Settings {
	const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
	const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
	if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);

	const variables = result.data;
	const timeoutMs = variables.UPSTREAM_TIMEOUT_MS;

	function getPriceSource(prefix: 'CRYPTO' | 'STOCKS'): PriceSourceSettings | undefined {
		const origin = variables[`${prefix}_URL`];
		if (!origin) return undefined;
		return {
			origin,
			timeoutMs,
			name: variables[`${prefix}_NAME`],
			apiKey: variables[`${prefix}_KEY`],
		};
	}

	return {
		host: variables.HOST,
		port: variables.PORT,
		logLevel: variables.LOG_LEVEL,
		trustedProxies: variables.TRUSTED_PROXIES,
		rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
		rateSource: variables.RATES_URL ? { origin: variables.RATES_URL, timeoutMs } : undefined,
		priceSources: { crypto: getPriceSource('CRYPTO'), stock: getPriceSource('STOCKS') },
		relay: parseRelaySettings(environment),
	};
}
