import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback, type ReactElement } from 'react';

import { LinkRow } from '@/components/ui/row';
import { getRunway } from '@/core/runway/runway';
import { useLedgerQuery } from '@/hooks/use-ledger';
import { useRateTable } from '@/hooks/use-rate-table';
import { useI18n } from '@/i18n/use-i18n';

/** Daily's runway line. The row is rendered while its months load, so the layout does not shift. */
export function RunwayRow(): ReactElement {
	const { t, formatDay } = useI18n();
	const rates = useRateTable();
	const runway = useLedgerQuery(useCallback((ledger) => getRunway(ledger, rates), [rates])).data;
	const text =
		runway?.status === 'ready'
			? { title: t('runway.lastsUntil', { date: formatDay(runway.endDay, 'medium') }) }
			: { title: t('runway.title'), value: runway && t(`runway.status.${runway.status}`) };
	return (
		<LinkRow
			{...text}
			icon={Hourglass}
			testID="daily-runway"
			onPress={() => router.navigate('/runway')}
		/>
	);
}
