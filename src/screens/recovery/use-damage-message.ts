import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { useDateTimeFormatter } from '../backup/use-date-time-formatter';

/** Names the damaged months or the rolled-back changes. Returns `undefined` for intact records. */
export function useDamageMessage(): string | undefined {
	const { t, formatMonth } = useI18n();
	const { ledger } = useApp();
	const formatDateTime = useDateTimeFormatter();
	const rolledBackTo = useStore(ledger, (state) => state.rolledBackTo);
	const damagedMonths = useStore(ledger, (state) => state.ledger?.damagedMonths);

	if (damagedMonths?.length) {
		const months = [...damagedMonths].sort().map((month) => formatMonth(month, 'long'));
		return t('backup.damage.months', { months: months.join(', ') });
	}
	return rolledBackTo && t('backup.damage.rolledBack', { time: formatDateTime(rolledBackTo) });
}
