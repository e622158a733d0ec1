import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** The one way to leave a screen or sheet. After a cold link there may be nothing to go back to. */
export function closeScreen(): void {
	Keyboard.dismiss();
	if (router.canGoBack()) router.back();
	else router.replace('/');
}
