import { SIGN_IN_APP_LINK } from '@/core/backup/relay-contract';

/** Android also hands the sign-in redirect to the router, which must stay on its current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
	return path.startsWith(SIGN_IN_APP_LINK) ? null : path;
}
