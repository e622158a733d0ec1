export const runwayMessages = {
	title: 'Runway',
	label: 'With no new income',
	lastsUntil: 'Lasts until {{date}}',
	days_one: '{{days}} day',
	days_other: '{{days}} days',
	status: {
		notEnoughData: 'Not enough data',
		noAssets: 'No assets included',
		unlimited: 'No end in sight',
	},
	missingDays_one: 'Log your spending for {{count}} more day to see how long your money lasts.',
	missingDays_other:
		'Log your spending for {{count}} more days to see how long your money lasts.',
	progress: 'Days logged',
	hints: {
		noAssets: 'Include an asset below to see how long your money lasts.',
		unlimited: 'At your recent spending, the money lasts more than 100 years.',
	},
	average: {
		title: 'How the average is built',
		everyday: 'Everyday spending',
		everydayHint: '{{amount}} over {{days}} logged days',
		billsHint: '{{amount}} over this month’s {{days}} days',
		total: 'Average a day',
		note: 'Based on up to 30 days before today. Wallet spending counts, and refunds are taken off.',
	},
	target: {
		title: 'Make it last',
		date: 'Until',
		placeholder: 'Choose a date',
		required: 'Most you can spend a day',
		requiredHint: 'Bills included',
		afterBills: 'Left a day after bills',
		billsExceed: 'Your bills alone cost {{amount}} a day more than that.',
	},
	included: 'Included assets',
	empty: 'Add the savings or investments you could live on.',
} as const;
