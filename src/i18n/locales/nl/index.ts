import { backupMessages } from './backup';
import { breakdownMessages } from './breakdown';
import { categoriesMessages } from './categories';
import { commonMessages } from './common';
import { currencyMessages } from './currency';
import { dailyMessages } from './daily';
import { errorsMessages } from './errors';
import { expensesMessages } from './expenses';
import { historyMessages } from './history';
import { importMessages } from './import';
import { logMessages } from './log';
import { notificationsMessages } from './notifications';
import { onboardingMessages } from './onboarding';
import { portfolioMessages } from './portfolio';
import { premiumMessages } from './premium';
import { recurringMessages } from './recurring';
import { runwayMessages } from './runway';
import { settingsMessages } from './settings';
import { surfacesMessages } from './surfaces';
import { vaultMessages } from './vault';
import { walletsMessages } from './wallets';

export const nl = {
	backup: backupMessages,
	breakdown: breakdownMessages,
	categories: categoriesMessages,
	common: commonMessages,
	currency: currencyMessages,
	daily: dailyMessages,
	errors: errorsMessages,
	expenses: expensesMessages,
	history: historyMessages,
	import: importMessages,
	log: logMessages,
	notifications: notificationsMessages,
	onboarding: onboardingMessages,
	portfolio: portfolioMessages,
	premium: premiumMessages,
	recurring: recurringMessages,
	runway: runwayMessages,
	settings: settingsMessages,
	surfaces: surfacesMessages,
	vault: vaultMessages,
	wallets: walletsMessages,
};
