import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/forms/switch-row';
import { Band } from '@/components/ui/band';
import { ErrorText } from '@/components/ui/error-text';
import { IconDisc } from '@/components/ui/icon';
import type { Currency, Minor } from '@/core/money';
import { setRunwayInclusion } from '@/core/portfolio/changes';
import type { Holding } from '@/core/portfolio/holdings';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { getHoldingName, getMissingValueLabel, HOLDING_ICONS } from '../portfolio/holding-labels';
import { NoAssetsState } from '../portfolio/no-assets-state';

function HoldingSwitch({
	holding,
	currency,
}: {
	holding: Holding;
	currency: Currency;
}): ReactElement {
	const { t, formatMoney } = useI18n();
	const { applyChange } = useApp().ledger;
	const { runAction, errorMessage } = useAction();
	const { id, type, valueMain, isInRunway } = holding;
	return (
		<>
			<SwitchRow
				leading={
					<IconDisc icon={HOLDING_ICONS[type]} tone={isInRunway ? 'accent' : 'muted'} />
				}
				title={getHoldingName(holding, t)}
				subtitle={
					valueMain === undefined
						? getMissingValueLabel(holding, t)
						: formatMoney(valueMain, currency)
				}
				value={isInRunway}
				onChange={(isIncluded) =>
					runAction(() =>
						applyChange((ledger) => setRunwayInclusion(ledger, id, isIncluded))
					)
				}
			/>
			<ErrorText message={errorMessage} className="px-5 py-2" />
		</>
	);
}

type IncludedHoldingsProps = { holdings: readonly Holding[]; total: Minor; currency: Currency };

export function IncludedHoldings({
	holdings,
	total,
	currency,
}: IncludedHoldingsProps): ReactElement {
	const { t, formatMoney } = useI18n();
	return (
		<>
			<Band label={t('runway.included')} value={formatMoney(total, currency)} />
			{holdings.length === 0 && <NoAssetsState message={t('runway.empty')} />}
			{holdings.map((holding) => (
				<HoldingSwitch key={holding.id} holding={holding} currency={currency} />
			))}
		</>
	);
}
