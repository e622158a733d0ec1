import { isAxiosError, type AxiosResponse } from 'axios';

import { CloudError } from '../cloud-storage';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

/** Returns `error.errors[0].reason`. The error body of a download arrives as unparsed text. */
function getReason({ data }: AxiosResponse): string {
	const body = typeof data === 'string' ? data : JSON.stringify(data);
	return /"reason":\s*"(\w+)"/.exec(body)?.[1] ?? '';
}

export function hasHttpStatus(error: unknown, status: number): boolean {
	return isAxiosError(error) && error.response?.status === status;
}

/** Returns whether the same request can succeed after a backoff. */
export function isTransientError(error: unknown): boolean {
	if (!isAxiosError(error)) return false;
	if (!error.response) return true;
	const { status } = error.response;
	return (
		status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(getReason(error.response))
	);
}

export function convertToCloudError(error: unknown): CloudError {
	if (error instanceof CloudError) return error;
	if (!isAxiosError(error)) return new CloudError('serviceUnavailable');
	if (!error.response) return new CloudError('offline');
	if (error.response.status === 401) return new CloudError('signInExpired');
	if (getReason(error.response) === 'insufficientPermissions')
		return new CloudError('signInExpired');
	if (getReason(error.response) === 'storageQuotaExceeded') return new CloudError('storageFull');
	return new CloudError('serviceUnavailable');
}
