import axios from 'axios';

import type { OpenAuthSession } from '@/services/cloud/drive/drive-session';

import type { GoogleFault } from './faults';

type AccountState = { fault: GoogleFault; fileNames: string[] };

export type AccountClient = {
	getState(): Promise<AccountState>;
	setFault(fault: GoogleFault): Promise<void>;
	expireAccessTokens(): Promise<void>;
	revokeGrants(): Promise<void>;
	openAuthSession: OpenAuthSession;
};

/** Controls one stand-in account from the dev panel or a test. */
export function createAccountClient(googleUrl: string, accountName = 'default'): AccountClient {
	const http = axios.create({
		baseURL: `${googleUrl}/accounts/${encodeURIComponent(accountName)}`,
	});

	return {
		getState: async () => (await http.get<AccountState>('')).data,
		setFault: (fault) => http.put('/fault', { fault }),
		expireAccessTokens: () => http.delete('/access-tokens'),
		revokeGrants: () => http.delete('/grants'),
		openAuthSession: async (url, appLink) =>
			(await http.post<{ url: string }>('/auth-sessions', { url, appLink })).data.url,
	};
}
