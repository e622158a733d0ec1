export const onboardingMessages = {
	tagline: 'One number: how much you may spend today.',
	privacy: 'No account and no ads. Your records stay on this phone.',
	start: 'Start fresh',
	restore: 'Restore from backup',
	progress: 'Step {{step}} of {{total}}',
	salary: 'Salary',
	skip: 'Skip',
	income: {
		title: 'Your income',
		description: 'What reaches your account each pay day, after tax?',
		label: 'Take-home pay',
		nextPayDay: 'Next pay day',
		monthlyHint: 'Your budget month starts on pay day, or on the 28th at the latest.',
		weeklyHint: 'Your budget month starts on the 1st and counts every pay day in it.',
		none: 'I have no regular income',
	},
	bills: {
		title: 'Your bills',
		description:
			'Rent, insurance, subscriptions: one total is enough. It is set aside first, and you can split it up later.',
		label: 'Bills per month',
	},
	savings: {
		title: 'Your savings',
		description:
			'Money you have already saved goes into your vault. It doesn’t touch this month’s budget.',
		label: 'Existing savings',
	},
	balance: {
		title: 'What is left',
		description: 'With bills set aside, how much do you have left to spend through {{date}}?',
		label: 'Left to spend',
		hint: 'Filled in with the remaining days’ share. Change it if you know better.',
	},
	result: {
		title: 'You’re set',
		description: 'Spend less than this and the following days rise. Spend more and they fall.',
		label: 'You may spend today',
		basis_one: '{{pool}} for {{count}} day',
		basis_other: '{{pool}} over {{count}} days',
		finish: 'Start my first day',
	},
} as const;
