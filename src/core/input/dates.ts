import { addDays, isValidDay, type Day, type DayRange } from '../calendar';
import { dayOfMonthSchema } from '../records/fields';
import { RuleError } from '../rule-error';

const EARLIEST_ENTRY_DAY = '1990-01-01';
const MAX_DAYS_AHEAD = 731;

/** The dates that an entry or a due date may have. */
export function getEntryDayRange(today: Day): DayRange {
	return { firstDay: EARLIEST_ENTRY_DAY, lastDay: addDays(today, MAX_DAYS_AHEAD) };
}

export function validateEntryDay(day: Day, today: Day): void {
	const { firstDay, lastDay } = getEntryDayRange(today);
	if (!isValidDay(day) || day < firstDay) throw new RuleError('dateInvalid');
	if (day > lastDay) throw new RuleError('dateTooFarAhead');
}

export function validateDayOfMonth(dayOfMonth: number): void {
	if (!dayOfMonthSchema.safeParse(dayOfMonth).success) throw new RuleError('dayOfMonthInvalid');
}
