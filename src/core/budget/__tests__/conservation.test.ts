import fc from 'fast-check';

import { CashModel, shiftDay } from '../../../../test/conservation/cash-model';
import {
	advanceBoth,
	CORRECTION_COMMAND,
	EVERYDAY_COMMANDS,
	MULTI_PERIOD_COMMANDS,
} from '../../../../test/conservation/commands';
import { Scenario } from '../../../../test/scenario';
import { deleteRecurringItem } from '../../recurring/items';
import { getVaultBalance } from '../../vault/movements';
import { getCurrentPeriod, listPeriodsToClose } from '../periods';
import { getCurrentBalance } from '../stated-balance';

const DAYS_BEYOND_LONGEST_SPREAD = 830;

const salaryDayArbitrary = fc.constantFrom(1, 15);

function createCommandsArbitrary(commands) {
	return fc.array(fc.oneof(...commands), { maxLength: 40, size: 'max' });
}

function runCommands(salaryDay, commands) {
	const schedule = { frequency: 'monthly', dayOfMonth: salaryDay };
	const scenario = new Scenario({
		income: { name: 'Salary', amount: 3000_00, currency: 'EUR', schedule },
		bills: undefined,
	});
	const model = new CashModel();
	model.items.set('Salary', { schedule, amount: 3000_00, active: true });
	model.balance = model.getAmountDueOn(scenario.today);
	model.statedDay = scenario.today;
	advanceBoth(scenario, model, '2027-06-02');
	for (const command of commands) command.run(scenario, model);
	return { scenario, model };
}

function sumPoolsAndVault({ head, ledger }) {
	const leftovers = listPeriodsToClose(head).reduce(
		(total, period) => total + period.totals!.leftover,
		0
	);
	return getCurrentBalance(ledger) + leftovers + getVaultBalance(head.vault);
}

test('at a period’s end, the pool, unclosed leftovers and vault equal a running balance', () => {
	fc.assert(
		fc.property(
			salaryDayArbitrary,
			createCommandsArbitrary([...EVERYDAY_COMMANDS, CORRECTION_COMMAND]),
			(salaryDay, commands) => {
				const { scenario, model } = runCommands(salaryDay, commands);
				advanceBoth(scenario, model, getCurrentPeriod(scenario.head).lastDay);
				expect(sumPoolsAndVault(scenario)).toBe(model.balance);
			}
		)
	);
});

test('once reserves are returned and spreads have run out, no cent is lost or counted twice', () => {
	fc.assert(
		fc.property(
			salaryDayArbitrary,
			createCommandsArbitrary([...EVERYDAY_COMMANDS, ...MULTI_PERIOD_COMMANDS]),
			(salaryDay, commands) => {
				const { scenario, model } = runCommands(salaryDay, commands);
				for (const { id } of scenario.head.recurringItems)
					scenario.applyChange((ledger) => deleteRecurringItem(ledger, id));
				scenario.openOn(shiftDay(scenario.today, DAYS_BEYOND_LONGEST_SPREAD));
				expect(sumPoolsAndVault(scenario)).toBe(model.balance);
			}
		),
		{ numRuns: 50 }
	);
});
