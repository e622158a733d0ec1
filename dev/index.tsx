/** The preview's entry: the same app as the release, with browser stand-ins for the device. */
import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/screens/shell/app-root';
import { createApp } from '@/store/app';

import { createDevServices } from './dev-services';
import { createDevTools } from './dev-tools';
import { DevFrame } from './panel/dev-frame';

const WRITER_LOCK = 'evenday-records';

const services = createDevServices();
const app = createApp(services);
globalThis.evendayDev = createDevTools(app, services);

/** Holds the lock until the tab closes. */
function runApp(): Promise<never> {
	registerRootComponent(() => (
		<DevFrame tools={globalThis.evendayDev}>
			<AppRoot app={app} />
		</DevFrame>
	));
	return new Promise(() => {});
}

// The records have one writer, so a second tab waits for the first to close.
void navigator.locks.request(WRITER_LOCK, { ifAvailable: true }, (lock) => {
	if (lock) return runApp();
	document
		.querySelector('#root')
		?.append('Evenday is open in another tab. Close it to continue here.');
	return navigator.locks.request(WRITER_LOCK, runApp);
});
