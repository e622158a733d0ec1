import { findOverBudgetAlert } from '@/core/notifications/over-budget-alert';

import { Scenario } from '../../../../test/scenario';
import { createTestServices } from '../../../../test/test-services';
import { createAppCore } from '../../app-core';
import { getMorningText, getOverBudgetText, getWeeklyText } from '../notification-text';

const localizer = createAppCore(createTestServices()).getLocalizer();

describe('getMorningText', () => {
	it.each([
		[71_03, '€71.03 left today.'],
		[0, '€0.00 left today.'],
		[-5_00, '€5.00 over today.'],
	])('describes a remaining amount of %i as "%s"', (remaining, expected) => {
		expect(getMorningText({ remaining }, 'EUR', localizer).body).toBe(expected);
	});

	it('appends Daily’s warning about not-logged days', () => {
		expect(
			getMorningText({ remaining: 140_00, hasGapWarning: true }, 'EUR', localizer).body
		).toBe(
			'€140.00 left today. Nothing was logged for a while, so the figure may be too high.'
		);
	});
});

describe('getWeeklyText', () => {
	function getBody(fields) {
		const summary = {
			week: { firstDay: '2027-06-07', lastDay: '2027-06-13' },
			underDayCount: 5,
			overDayCount: 2,
			runwayChange: { runway: { status: 'notEnoughData' } },
			...fields,
		};
		return getWeeklyText(summary, localizer).body;
	}

	it.each([
		[5, 2, '5 days under budget, 2 over.'],
		[1, 6, '1 day under budget, 6 over.'],
		[7, 0, '7 days under budget, none over.'],
		[0, 1, '1 day over budget.'],
	])('describes %i under and %i over days as "%s"', (underDayCount, overDayCount, expected) => {
		expect(getBody({ underDayCount, overDayCount })).toBe(
			`${expected} Runway: not enough data yet.`
		);
	});

	it.each([
		['Runway: 1,200 days, 1 day shorter.', { status: 'ready', dayCount: 1200 }, -1],
		['Runway: 90 days, 3 days longer.', { status: 'ready', dayCount: 90 }, 3],
		['Runway: 1 day, unchanged.', { status: 'ready', dayCount: 1 }, 0],
		['Runway: now 90 days.', { status: 'ready', dayCount: 90 }, undefined],
		['Runway: no assets included.', { status: 'noAssets' }, undefined],
		['Runway: no end in sight.', { status: 'unlimited' }, undefined],
	])('ends with "%s"', (expected, runway, dayCountDifference) => {
		expect(getBody({ runwayChange: { runway, dayCountDifference } })).toBe(
			`5 days under budget, 2 over. ${expected}`
		);
	});
});

describe('getOverBudgetText', () => {
	function getTextAfterExpense(amount) {
		const scenario = new Scenario();
		scenario.saveEntry(amount);
		return getOverBudgetText(findOverBudgetAlert(scenario.ledger, undefined), 'EUR', localizer);
	}

	it('states the excess and tomorrow’s fund', () => {
		expect(getTextAfterExpense(80_00)).toEqual({
			title: '€10.00 over today’s fund',
			body: 'Tomorrow starts at €69.65. Runway: not enough data yet.',
		});
	});

	it('states the shortfall instead of a negative fund', () => {
		expect(getTextAfterExpense(2150_00).body).toBe(
			'The month is €50.00 short. Runway: not enough data yet.'
		);
	});

	it('states the leftover instead of tomorrow’s fund on the period’s last day', () => {
		const scenario = new Scenario({ balance: 55_00 }, '2027-06-30');
		scenario.saveEntry(60_00);
		scenario.saveEntry(20_00, { kind: 'income' });
		const alert = findOverBudgetAlert(scenario.ledger, undefined);

		expect(getOverBudgetText(alert, 'EUR', localizer).body).toContain(
			'The month ends at €15.00.'
		);
	});
});
