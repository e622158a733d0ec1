import { getPermissionsAsync } from 'expo-notifications';

import { createDeviceNotificationService } from '../device-notification-service';

jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => ({
	PermissionStatus: { GRANTED: 'granted' },
	setNotificationHandler: jest.fn(),
	getPermissionsAsync: jest.fn(),
}));

// The responses follow the library's native permission modules.
it.each([
	['when allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
	[
		'on iOS before the prompt',
		'requestable',
		{ status: 'undetermined', granted: false, canAskAgain: true },
	],
	[
		'on Android 13 before the prompt',
		'requestable',
		{ status: 'denied', granted: false, canAskAgain: true },
	],
	['after a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
	[
		'on Android 13 with the runtime permission but notifications disabled',
		'denied',
		{ status: 'denied', granted: true, canAskAgain: true },
	],
])('%s, the permission is %s', async (_description, expected, response) => {
	getPermissionsAsync.mockResolvedValue(response);

	expect(await createDeviceNotificationService().getPermission()).toBe(expected);
});
