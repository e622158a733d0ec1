/** The space-separated field names that an export must contain, by top-level key. */
export const DATA_MODEL_FIELDS = {
	settings:
		'mainCurrency language periodStartDay notifyMorning notifyWeekly notifyOver backupEnabled firstInstallVersion installDate',
	categories: 'id name icon archived lastUsedAt',
	transactions:
		'id kind amount currency rateToMain amountMain categoryId walletId note occurredAt recurringId createdAt',
	recurring: 'id kind amount currency categoryId dayOfMonth active lastAppliedPeriod',
	wallets: 'id name currency balance costBasisMain',
	walletMovements: 'id walletId type sentMain received occurredAt',
	vault: 'currency balance goalAmount targetDate',
	vaultMovements: 'id type amountVault amountMain rate occurredAt',
	assets: 'id type symbol name quantity manualValue currency includeInRunway lastPrice lastPriceAt',
	snapshots: 'date assetId valueMain',
	dayRecords: 'date fundFrozen spent status',
	periods: 'id income fixed savedToVault state leftover',
	entitlement: 'premium source trialEndsAt checkedAt',
	portfolioPrefs: 'displayCurrency',
};
