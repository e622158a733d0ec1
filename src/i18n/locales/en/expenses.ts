export const expensesMessages = {
	links: {
		recurring: 'Recurring',
		categories: 'Categories',
		wallets: 'Wallets',
	},
	search: 'Note, category or amount',
	filter: 'Filter by category',
	allCategories: 'All',
	upcoming: 'Upcoming · {{date}}',
	empty: 'Nothing logged yet.',
	logFirst: 'Log your first expense',
	noMatch: 'No entry matches your search.',
	showAll: 'Show all entries',
	locked: {
		action: 'See older entries with Premium',
		message: 'Entries before {{date}} are kept, but not listed or searched.',
	},
} as const;
