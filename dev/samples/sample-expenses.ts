import type { Day } from '@/core/calendar';
import { sumAmounts, type Minor } from '@/core/money';
import type { CategoryPreset } from '@/core/records/budget';
import type { Head } from '@/core/records/head';
import type { Transaction } from '@/core/records/month';

import type { Random } from './random';

type ExpenseTemplate = {
	preset: CategoryPreset;
	notes: string[];
	min: Minor;
	max: Minor;
	weight: number;
};

const TEMPLATES: ExpenseTemplate[] = [
	{ preset: 'coffee', notes: ['Flat white'], min: 320, max: 320, weight: 5 },
	{ preset: 'coffee', notes: ['Café au lait', 'Croissant', ''], min: 220, max: 780, weight: 1 },
	{ preset: 'transport', notes: [''], min: 290, max: 290, weight: 4 },
	{
		preset: 'transport',
		notes: ['Taxi', 'Train ticket', 'Bike repair'],
		min: 900,
		max: 3800,
		weight: 1,
	},
	{
		preset: 'groceries',
		notes: ['Market', 'Supermarket', 'Bakery', ''],
		min: 450,
		max: 4200,
		weight: 6,
	},
	{ preset: 'eatingOut', notes: ['Lunch'], min: 1150, max: 1150, weight: 2 },
	{
		preset: 'eatingOut',
		notes: ['Pizza night', 'Ramen', 'Birthday dinner'],
		min: 1400,
		max: 5200,
		weight: 2,
	},
	{
		preset: 'shopping',
		notes: ['Books', 'Shirt', 'Kitchen things'],
		min: 900,
		max: 6500,
		weight: 1,
	},
	{ preset: 'leisure', notes: ['Cinema', 'Museum', 'Swimming'], min: 600, max: 2800, weight: 1 },
	{ preset: 'health', notes: ['Pharmacy'], min: 400, max: 2600, weight: 1 },
];

const WEIGHTED_TEMPLATES = TEMPLATES.flatMap((template) =>
	Array.from({ length: template.weight }, () => template)
);

export const MEAN_EXPENSE_AMOUNT =
	sumAmounts(WEIGHTED_TEMPLATES, ({ min, max }) => min + max) / 2 / WEIGHTED_TEMPLATES.length;

type ExpenseOptions = { day: Day; latestHour: number; amountScale: number };

export function createSampleExpense(
	head: Head,
	{ day, latestHour, amountScale }: ExpenseOptions,
	random: Random
): Transaction {
	const { preset, notes, min, max } = random.pickItem(WEIGHTED_TEMPLATES);
	const amount = Math.ceil(random.nextInteger(min, max) * amountScale);
	const time = [
		random.nextInteger(Math.min(7, latestHour), latestHour),
		random.nextInteger(0, 59),
	]
		.map((part) => String(part).padStart(2, '0'))
		.join(':');
	return {
		id: random.createId(),
		kind: 'expense',
		day,
		time,
		amount,
		currency: head.settings.mainCurrency,
		rateToMain: '1',
		amountMain: amount,
		categoryId: head.categories.find((category) => category.preset === preset)?.id,
		note: random.pickItem(notes),
		createdAt: `${day}T${time}:00.000Z`,
	};
}
