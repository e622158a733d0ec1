import type { GoogleFault } from './faults';

type DriveFile = { id: string; name: string; content: Buffer };

export type Account = {
	fault: GoogleFault;
	files: DriveFile[];
	accessTokens: Set<string>;
	refreshTokens: Set<string>;
};

/** In-memory accounts, created on first use so that parallel tests can each have their own. */
export class Accounts {
	private readonly accountsByName = new Map<string, Account>();

	getByName(name: string): Account {
		const account: Account = this.accountsByName.get(name) ?? {
			fault: 'none',
			files: [],
			accessTokens: new Set(),
			refreshTokens: new Set(),
		};
		this.accountsByName.set(name, account);
		return account;
	}

	findByToken(kind: 'accessTokens' | 'refreshTokens', token: string): Account | undefined {
		return [...this.accountsByName.values()].find((account) => account[kind].has(token));
	}
}

/** Returns whether `fault` is set, and resets it if so. */
export function consumeFault(account: Account, fault: GoogleFault): boolean {
	if (account.fault !== fault) return false;
	account.fault = 'none';
	return true;
}
