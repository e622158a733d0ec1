import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import type { Option } from '@/components/forms/choice-list';
import { DateRow } from '@/components/forms/date-row';
import { NoteRow } from '@/components/forms/note-row';
import { SelectRow } from '@/components/forms/select-row';
import { Notice } from '@/components/ui/notice';
import { getWritableDay, isDayClosed } from '@/core/budget/periods';
import { getEntryDayRange } from '@/core/input/dates';
import type { Head } from '@/core/records/head';
import { MAX_SPREAD_PERIODS, type Transaction } from '@/core/records/month';
import { getWalletBalance } from '@/core/wallets/balance';
import { useI18n } from '@/i18n/use-i18n';

import { canSpread, NOT_SPREAD } from './entry-values';
import type { EntryForm } from './use-entry-form';

const SPREAD_COUNTS = Array.from({ length: MAX_SPREAD_PERIODS }, (_, index) => index + 1);

function SourceRow({ head, form }: { head: Head; form: EntryForm }): ReactElement {
	const { t, formatMoney } = useI18n();
	const { kind, walletId } = form.values;
	const options: Option<string | null>[] = head.wallets
		.filter(({ id, archived }) => !archived || id === walletId)
		.map(({ id, name, currency }) => ({
			value: id,
			label: name,
			description: formatMoney(getWalletBalance(head, id).balance, currency),
		}));
	return (
		<SelectRow
			icon={Wallet}
			label={t(kind === 'refund' ? 'log.refundedTo' : 'log.paidFrom')}
			options={[{ value: null, label: t('log.mainBudget') }, ...options]}
			value={walletId}
			onChange={form.changeWallet}
		/>
	);
}

function SpreadRows({ form }: { form: EntryForm }): ReactElement {
	const { t } = useI18n();
	const { kind, spreadCount } = form.values;
	const isSpread = spreadCount !== NOT_SPREAD;
	return (
		<>
			<SelectRow
				{...form.getFieldProps('spreadCount')}
				layout="chips"
				icon={Layers}
				label={t('log.spread.label')}
				valueLabel={isSpread ? t('log.spread.months', { count: spreadCount }) : undefined}
				options={SPREAD_COUNTS.map((value) => ({
					value,
					label: value === NOT_SPREAD ? t('log.spread.none') : String(value),
				}))}
			/>
			{isSpread && kind === 'income' && (
				<SelectRow
					{...form.getFieldProps('startsNextPeriod')}
					icon={CalendarClock}
					label={t('log.spread.start')}
					options={[
						{ value: false, label: t('log.spread.thisMonth') },
						{ value: true, label: t('log.spread.nextMonth') },
					]}
				/>
			)}
		</>
	);
}

type EntryDetailsProps = { head: Head; form: EntryForm; stored: Transaction | undefined };

/** The rows under the categories: note, date, source and spread. */
export function EntryDetails({ head, form, stored }: EntryDetailsProps): ReactElement {
	const { t } = useI18n();
	const day = form.values.day ?? head.currentDay;
	const { firstDay, lastDay } = getEntryDayRange(head.currentDay);
	return (
		<>
			<NoteRow {...form.getFieldProps('note')} onSubmitEditing={form.submit} />
			<DateRow
				{...form.getFieldProps('day')}
				value={day}
				label={t('common.date')}
				today={head.currentDay}
				minDay={firstDay}
				maxDay={lastDay}
			/>
			{isDayClosed(head, day) && (
				<Notice
					icon={Lock}
					message={t('errors.periodClosed')}
					action={{
						label: t('log.useToday'),
						onPress: () => form.setValue('day', getWritableDay(head)),
					}}
				/>
			)}
			{form.values.kind !== 'income' && !stored?.recurringId && (
				<SourceRow head={head} form={form} />
			)}
			{canSpread(form.values, stored) && <SpreadRows form={form} />}
		</>
	);
}
