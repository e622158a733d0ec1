export const currencyMessages = {
	intro: 'Your budget, history and net worth are counted in this currency. Choose another to see what today’s figure becomes.',
	newCurrency: 'New currency',
	rate: 'Confirm the rate',
	preview: {
		title: 'Left to spend today',
		before: 'instead of {{amount}}',
	},
	explanation:
		'This one rate converts your budget and all its history. Entries made in {{currency}} take their own amount. Recurring items, wallets and your savings in the vault keep their currencies. A safety copy is kept first.',
	confirm: 'Change to {{currency}}',
	converting: 'Converting…',
	changed: 'Your main currency is now {{currency}}',
	cannotUndo: 'Your records have changed since, so this can’t be undone.',
} as const;
