import type { Money } from './money';

/** Each code has a message under the same key in the `errors` translations. */
export type RuleErrorCode =
	| 'recordNotFound'
	| 'nameBlank'
	| 'nameTooLong'
	| 'nameDuplicate'
	| 'noteTooLong'
	| 'dateInvalid'
	| 'dateTooFarAhead'
	| 'dayOfMonthInvalid'
	| 'rateRequired'
	| 'periodClosed'
	| 'periodNotEnded'
	| 'periodAlreadyClosed'
	| 'earlierPeriodOpen'
	| 'postingOutsidePeriod'
	| 'spreadInvalid'
	| 'lastCategory'
	| 'walletOverdrawn'
	| 'walletFundsSpent'
	| 'walletNotEmpty'
	| 'walletArchived'
	| 'vaultOverdrawn'
	| 'vaultCurrencyFixed'
	| 'targetDatePast'
	| 'convertedAmountZero'
	| 'convertedAmountTooLarge'
	| 'currencyUnchanged'
	| 'monthDamaged';

/** A change that the budget's rules refuse. Nothing has been saved when it is thrown. */
export class RuleError extends Error {
	readonly code: RuleErrorCode;
	/** The balance that an overdraft message states. */
	readonly available: Money | undefined;

	constructor(code: RuleErrorCode, available?: Money) {
		super(`Change refused by rule ${code}`);
		this.code = code;
		this.available = available;
	}
}
