export const settingsMessages = {
	groups: {
		app: 'App',
		data: 'Your data',
		about: 'About Evenday',
	},
	notifications: 'Notifications',
	premiumActive: 'Active',
	freeVersion: 'Free version',
	backup: {
		off: 'Off',
		notConnected: 'Not connected',
		paused: 'Backups paused',
		waiting: 'None yet',
		current: 'On',
	},
	import: 'Import from CSV',
	export: 'Export',
	version: 'Version',
	erase: {
		title: 'Erase all data',
		question:
			'Erase every record on this phone? This can’t be undone. Your cloud copies stay; to delete those too, go to Backup first.',
		confirm: 'Erase',
		failed: 'Your data couldn’t be erased. Try again.',
	},
	payDay: {
		longer_one: '{{count}} day longer',
		longer_other: '{{count}} days longer',
		shorter_one: '{{count}} day shorter',
		shorter_other: '{{count}} days shorter',
		nextStart: 'Next month starts',
		lateDay: 'A month starts on the 28th at the latest',
		footnote:
			'Your monthly pay moves to the new day. This month stretches or shrinks to meet it, and covers every bill due in it. Past months stay as they were.',
	},
	privacy: {
		title: 'Privacy',
		summary: 'Evenday has no account, no ads and no analytics.',
		device: {
			title: 'Your records',
			body: 'Your entries, budget, vault and assets are stored on this phone, and an iPhone includes them in its own backup. Evenday’s server never receives them. A file you import is read on the phone, and an export goes only where you send it.',
		},
		backup: {
			title: 'Backup',
			body: 'With backup on, copies go straight from this phone to your own iCloud or Google Drive, protected by that account; Evenday adds no password of its own. For Drive, Evenday’s server passes the sign-in tokens between the app and Google without storing them.',
		},
		market: {
			title: 'Rates and prices',
			body: 'Once you use a second currency, the app asks Evenday’s server for exchange rates, with the same request for everyone. With Premium it also sends your stock and crypto symbols, never how much you hold. Like any server, it sees your phone’s internet address.',
		},
		surfaces: {
			title: 'Outside the app',
			body: 'Notifications, widgets and the watch get their figures from this phone, and can show them while it is locked. What you say to a voice assistant is handled by its maker.',
		},
		purchases: {
			title: 'Purchases',
			body: 'Your app store handles the payment. Evenday learns only whether you have Premium.',
		},
		deletion: {
			title: 'Deleting your data',
			body: '“Erase all data” in Settings removes your records from this phone. Cloud copies stay until you delete them under Backup.',
		},
	},
} as const;
