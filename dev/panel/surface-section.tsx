import dayjs from 'dayjs';
import { useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChipGroup } from '@/components/forms/chip-group';
import { ExpandableRow } from '@/components/forms/expandable-row';
import { SwitchRow } from '@/components/forms/switch-row';
import { Footnote } from '@/components/ui/footnote';
import { createLocalDate, addDays, getLocalTime, type Day } from '@/core/calendar';
import { convertToMinor } from '@/core/money';
import { parseInboxEntry, type InboxEntry } from '@/core/outlook/inbox-entry';
import type { Outlook } from '@/core/outlook/outlook';
import { getWidgetState } from '@/core/outlook/widget-state';
import type { InboxFile } from '@/services/surfaces/surface-service';
import { getWidgetContent } from '@/widgets/widget-content';

import { addInboxEntry, sharedStorage } from '../stand-ins/browser-surface-service';
import { PanelSection, type SectionProps } from './panel-section';

const ENTRY_AMOUNT = 40;

const PLATFORM_LABEL = 'Platform of the widgets page';
const PLATFORM_OPTIONS = [
	{ value: 'ios', label: 'iPhone' },
	{ value: 'android', label: 'Android' },
] as const;

function describeWidget(outlook: Outlook | undefined, inbox: InboxFile[], day: Day): string {
	if (!outlook) return 'Not set up';
	const entries = inbox.flatMap(({ json }) => parseInboxEntry(json) ?? []);
	const content = getWidgetContent(outlook, getWidgetState(outlook, entries, day));
	return content.type === 'figure' ? content.spokenSummary : content.title;
}

export function SurfaceSection({ tools }: SectionProps): ReactElement {
	const { today } = useStore(tools.app.localTime);
	const { outlook, inbox, platform, notifiesApp } = useStore(sharedStorage);
	const lastEntry = useRef<InboxEntry>(undefined);
	const { clock, createId } = tools.services;

	function sendEntry(date: Date): void {
		const category = outlook?.categories[0];
		if (!outlook || !category) return;
		const { today: day, time, timestamp } = getLocalTime(date);
		lastEntry.current = {
			id: createId(),
			day,
			time,
			createdAt: timestamp,
			amount: convertToMinor(ENTRY_AMOUNT, outlook.currency),
			currency: outlook.currency,
			categoryId: category.id,
		};
		addInboxEntry(lastEntry.current);
	}

	return (
		<PanelSection
			title="Widgets, Siri and watch"
			status={`Sends a quick entry of ${ENTRY_AMOUNT}. In the inbox: ${inbox.length}`}
			actions={{
				'Entry now': () => sendEntry(clock.getNow()),
				'Entry of 23:58 yesterday': () =>
					sendEntry(createLocalDate(addDays(today, -1), '23:58')),
				'Entry of last month': () =>
					sendEntry(dayjs(clock.getNow()).subtract(1, 'month').toDate()),
				'Repeat last entry': () => lastEntry.current && addInboxEntry(lastEntry.current),
			}}
		>
			<Footnote testID="dev-widget">{`Widget: ${describeWidget(outlook, inbox, today)}`}</Footnote>
			<SwitchRow
				title="Tell the app about new entries"
				value={notifiesApp}
				onChange={(value) => sharedStorage.setState({ notifiesApp: value })}
			/>
			<ExpandableRow
				label="Published outlook"
				value={`${outlook?.days.length ?? 0} days`}
				renderPicker={() => <Footnote>{JSON.stringify(outlook ?? null, null, 2)}</Footnote>}
			/>
			<Footnote>{PLATFORM_LABEL}</Footnote>
			<ChipGroup
				label={PLATFORM_LABEL}
				options={PLATFORM_OPTIONS}
				value={platform}
				onChange={(value) => sharedStorage.setState({ platform: value })}
			/>
		</PanelSection>
	);
}
