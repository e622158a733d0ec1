import fc from 'fast-check';

import { addDays } from '@/core/calendar';

/** Both sides of the date line, a half-hour daylight saving shift, and one that skips midnight. */
export const TIME_ZONES = [
	'Europe/Berlin',
	'America/Santiago',
	'Pacific/Kiritimati',
	'Pacific/Pago_Pago',
	'Australia/Lord_Howe',
];

export const dayArbitrary = fc.nat(4000).map((offset) => addDays('2024-01-01', offset));
export const dayOfMonthArbitrary = fc.integer({ min: 1, max: 31 });
