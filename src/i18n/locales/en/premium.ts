export const premiumMessages = {
	title: 'Premium',
	headline: 'Pay once, keep it',
	pitch: 'No subscription, no account and no ads.',
	ownedHeadline: 'You have Premium',
	owned: 'Thank you. Everything below is unlocked.',
	reasons: {
		recurringItems:
			'The free version holds {{recurringItems}} recurring items. Yours is kept, and saves after the purchase.',
		categories:
			'The free version holds {{categories}} categories. Yours is kept, and saves after the purchase.',
		history:
			'The free version shows the last {{historyMonths}} months. Your earlier months are all still here.',
		prices: 'Live prices come with Premium. Without it, you type each asset’s value yourself.',
		export: 'Export comes with Premium. Backup and restore are always free.',
		widgets: 'Widgets are free for your first {{trialDays}} days. Premium keeps them for good.',
	},
	included: 'What’s included',
	features: {
		recurringItems: {
			title: 'Unlimited recurring items',
			detail: 'Each income and bill by name',
		},
		categories: {
			title: 'Unlimited categories',
			detail: 'Sort spending your own way',
		},
		history: {
			title: 'Unlimited history',
			detail: 'See and search every month',
		},
		prices: {
			title: 'Live prices',
			detail: 'For your stocks and crypto',
		},
		export: {
			title: 'Export',
			detail: 'Your records as JSON or CSV',
		},
		widgets: {
			title: 'Widgets',
			detail: 'On your home and lock screen',
		},
	},
	purchase: 'Get Premium',
	restore: 'Restore purchase',
	status: {
		waiting: 'Waiting for the store…',
		cancelled: 'Purchase cancelled. You weren’t charged.',
		unconfirmed:
			'The store hasn’t confirmed the purchase yet. Premium unlocks as soon as it does.',
		nothingToRestore:
			'No purchase was found. Check that you use the store account you bought it with.',
	},
	storeFailed: 'The store couldn’t complete that. Check your connection and try again.',
	unavailable: 'Purchases are unavailable in this version of Evenday.',
	footnote:
		'The store shows the price before you pay. Today’s figure, the vault, wallets and backup are always free.',
} as const;
