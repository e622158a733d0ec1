import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import type { Day } from '@/core/calendar';
import type { Currency } from '@/core/money';
import type { ValuePoint } from '@/core/portfolio/value-history';
import { useI18n, type Localizer } from '@/i18n/use-i18n';

export type SelectionState = { index: number | null };

type TrendReadoutProps = {
	title: string;
	points: readonly ValuePoint[];
	currency: Currency;
	today: Day;
	/** Only this component subscribes to it, so a drag renders nothing else. */
	selection: StoreApi<SelectionState>;
};

function describeChange(
	first: ValuePoint,
	point: ValuePoint,
	{ currency, today }: TrendReadoutProps,
	{ t, formatMoney, formatNearbyDay, formatPercent }: Localizer
): string {
	if (first.day === today) return t('portfolio.change.startsToday');
	const date = formatNearbyDay(first.day, today);
	const change = point.amount - first.amount;
	if (change === 0) return t('portfolio.change.none', { date });
	const amount = formatMoney(change, currency, { signed: true });
	const percent = first.amount > 0 ? ` (${formatPercent(Math.abs(change) / first.amount)})` : '';
	return t('portfolio.change.since', { change: amount + percent, date });
}

/** The value under the cursor or, without a cursor, today's. */
export function TrendReadout(props: TrendReadoutProps): ReactElement | null {
	const { title, points, currency, today, selection } = props;
	const localizer = useI18n();
	const selectedPoint = useStore(selection, ({ index }) =>
		index === null ? undefined : points[index]
	);
	const [height, setHeight] = useState(0);
	const first = points[0];
	const point = selectedPoint ?? points.at(-1);
	if (!first || !point) return null;

	return (
		<View
			accessible
			testID="portfolio-readout"
			// Wrapped text must not move the chart up and down under the finger.
			style={{ minHeight: selectedPoint ? height : 0 }}
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
		>
			<Text variant="label" tone="muted" testID="portfolio-title">
				{selectedPoint
					? `${title} · ${localizer.formatNearbyDay(point.day, today)}`
					: title}
			</Text>
			<Figure testID="portfolio-figure">
				{localizer.formatMoney(point.amount, currency)}
			</Figure>
			<Text variant="note" tone={point.amount > first.amount ? 'accent' : 'muted'}>
				{describeChange(first, point, props, localizer)}
			</Text>
		</View>
	);
}
