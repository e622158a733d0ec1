export const notificationsMessages = {
	previewCaption: 'Preview: tomorrow, if you spend nothing more today',
	footnote:
		'Notifications are made on this phone, with no server. They can show amounts on the lock screen.',
	permission: {
		missing: 'Nothing is sent until you allow Evenday’s notifications.',
		openSettings: 'Open system settings',
		allow: 'Allow notifications',
		failed: 'That didn’t work. Allow notifications for Evenday in your phone’s settings.',
	},
	morning: {
		name: 'Morning figure',
		hint: 'What you may spend, every day at {{time}}',
	},
	weekly: {
		name: 'Weekly summary',
		hint: 'Days under and over budget and your runway, Mondays at {{time}}',
		title: 'Your week: {{range}}',
		allUnder_one: '{{count}} day under budget, none over.',
		allUnder_other: '{{count}} days under budget, none over.',
		allOver_one: '{{count}} day over budget.',
		allOver_other: '{{count}} days over budget.',
		mixed_one: '{{count}} day under budget, {{overDayCount}} over.',
		mixed_other: '{{count}} days under budget, {{overDayCount}} over.',
	},
	over: {
		name: 'Over-budget alert',
		hint: 'When you spend more than today’s fund, once a day at most',
		title: '{{amount}} over today’s fund',
		short: 'The month is {{amount}} short.',
	},
	runway: {
		shorter: 'Runway: {{days}}, {{difference}} shorter.',
		longer: 'Runway: {{days}}, {{difference}} longer.',
		unchanged: 'Runway: {{days}}, unchanged.',
		noBaseline: 'Runway: now {{days}}.',
		notEnoughData: 'Runway: not enough data yet.',
		noAssets: 'Runway: no assets included.',
		unlimited: 'Runway: no end in sight.',
	},
} as const;
