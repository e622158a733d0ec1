/** The adapter for Frankfurter's v2 format. */
import * as z from 'zod';

import { CURRENCIES } from '@/core/currencies';

import {
	parseSuccessBody,
	sendUpstreamRequest,
	type UpstreamSettings,
} from '../upstream/upstream-client';
import { UpstreamError } from '../upstream/upstream-error';
import { type RateTable, TABLE_BASE } from './rate-table';

const rowSchema = z.object({
	date: z.iso.date(),
	base: z.literal(TABLE_BASE),
	quote: z.enum(CURRENCIES.filter((currency) => currency !== TABLE_BASE)),
	// These bounds keep the quotient of any two rates finite and above zero.
	rate: z.number().min(1e-6).max(1e15),
});

/** Skips invalid rows, and throws an `UpstreamError` if none is valid. */
export async function fetchRateTable(settings: UpstreamSettings): Promise<RateTable> {
	const response = await sendUpstreamRequest(settings, {
		path: '/v2/rates',
		params: { base: TABLE_BASE },
	});
	const rows = parseSuccessBody(response, z.array(z.unknown()));
	const validRows = rows.flatMap((row) => rowSchema.safeParse(row).data ?? []);
	if (validRows.length === 0) throw new UpstreamError('Response contains no valid rate');
	return new Map(
		validRows.map((row) => [
			row.quote,
			{ unitsPerEuro: row.rate, publicationTime: Date.parse(row.date) },
		])
	);
}
