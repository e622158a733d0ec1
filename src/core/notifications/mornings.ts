/** What Daily will show each morning: after 40.00 spent on 1 June, the 2nd has 71.03 remaining. */
import { hasUncorrectedGap, recordAppOpened } from '../budget/not-logged';
import type { Day } from '../calendar';
import { updateHead, type Ledger } from '../ledger/ledger';
import { checkMinor, type Minor } from '../money';
import { projectDays } from '../outlook/project-days';

export type Morning = {
	day: Day;
	remaining: Minor;
	/** Whether Daily will warn on `day` that not-logged days may have inflated the figure. */
	hasGapWarning: boolean;
};

/** Returns the current day and the projected days after it, or none while no fund exists. */
export function projectMornings(ledger: Ledger): Morning[] {
	return projectDays(ledger).map(({ day, fund, spent }) => ({
		day,
		remaining: checkMinor(fund - spent),
		hasGapWarning: hasUncorrectedGap(recordAppOpened(updateHead(ledger, { currentDay: day }))),
	}));
}
