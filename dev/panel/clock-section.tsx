import dayjs, { type ManipulateType } from 'dayjs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { createLocalDate } from '@/core/calendar';

import { PanelSection, type SectionProps } from './panel-section';

export function ClockSection({ tools }: SectionProps): ReactElement {
	const { today, time } = useStore(tools.app.localTime);
	const shiftClock = (count: number, unit: ManipulateType): Promise<void> =>
		tools.moveClock(dayjs(tools.services.clock.getNow()).add(count, unit).toDate());

	function setClock(form: FormData): Promise<void> {
		return tools.moveClock(new Date(form.get('dateTime') as string));
	}

	return (
		<PanelSection
			title="Clock"
			status={`${today} ${time}`}
			actions={{
				'+15 min': () => shiftClock(15, 'minute'),
				Evening: () => tools.moveClock(createLocalDate(today, '20:00')),
				'+1 day': () => shiftClock(1, 'day'),
				'−1 day': () => shiftClock(-1, 'day'),
				'+1 week': () => shiftClock(1, 'week'),
				'+1 month': () => shiftClock(1, 'month'),
				'Real time': () => tools.moveClock(new Date()),
			}}
		>
			<form action={setClock} className="flex gap-2 px-5 py-2">
				<input
					required
					key={today}
					name="dateTime"
					type="datetime-local"
					max="2099-12-31T23:59"
					aria-label="Clock date and time"
					defaultValue={`${today}T${time}`}
					className="min-h-11 flex-1 rounded-field bg-band px-3 font-regular text-note text-ink"
				/>
				<button
					type="submit"
					className="min-h-11 rounded-full bg-chip px-4 font-regular text-note text-ink"
				>
					Set
				</button>
			</form>
		</PanelSection>
	);
}
