/** Runs the headless task and the widget library's tree builder over mocks of the native modules. */
import { AppRegistry, NativeModules } from 'react-native';

import { createAndroidSurfaceService } from '@/services/surfaces/android-surface-service';
import { createAppCore } from '@/store/app-core';

import { Scenario } from '../../../test/scenario';
import { buildTestOutlook, PURCHASE } from '../../../test/surfaces/outlook-fixtures';
import { createTestServices } from '../../../test/test-services';
import { registerAndroidWidget } from '../register-android-widget';

const mockSurfacesModule = {
	refreshWidgets: jest.fn(),
	scheduleWidgetRefresh: jest.fn(),
	setCategoryShortcuts: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockSurfacesModule }));
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native', () => ({
	AppRegistry: { registerHeadlessTask: jest.fn() },
	NativeModules: { AndroidWidget: { drawWidgetById: jest.fn() } },
	Platform: { OS: 'android', select: ({ android }) => android },
	StyleSheet: { create: (styles) => styles },
}));

const services = createTestServices({ surfaces: createAndroidSurfaceService() });
registerAndroidWidget(createAppCore(services));

function publishSpending(amount, options) {
	const scenario = new Scenario();
	scenario.saveEntry(amount);
	return services.surfaces.publishOutlook(buildTestOutlook(scenario.ledger, options));
}

function listProps(node) {
	return [node.props, ...node.children.flatMap(listProps)];
}

async function drawWidget(dateTime, height = 96) {
	services.setNow(dateTime);
	const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
	await getTask()({
		widgetAction: 'WIDGET_UPDATE',
		widgetName: 'Today',
		widgetId: 1,
		width: 320,
		height,
	});
	const props = listProps(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0].light);
	return {
		texts: props.flatMap(({ text }) => text ?? []),
		links: props.flatMap(({ clickActionData }) => clickActionData?.uri ?? []),
		spokenLabels: props.flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []),
	};
}

beforeEach(() => publishSpending(40_00));

it('shows the figure and a link to the Log sheet', async () => {
	expect(await drawWidget('2027-06-01T23:59')).toMatchObject({
		texts: ['LEFT TODAY', '€30.00'],
		links: ['evenday://log'],
	});
});

it('shows the next fund after midnight without a new outlook', async () => {
	expect((await drawWidget('2027-06-02T00:00')).texts).toContain('€71.03');
});

it('schedules its next redraw for midnight', async () => {
	await drawWidget('2027-06-01T15:00');

	expect(mockSurfacesModule.scheduleWidgetRefresh).toHaveBeenLastCalledWith(
		new Date('2027-06-02T00:00').getTime()
	);
});

it('adds spending and tomorrow when it is tall', async () => {
	expect((await drawWidget('2027-06-01T15:00', 200)).texts.slice(2)).toEqual([
		'€40.00 of €70.00 spent',
		'Tomorrow €71.03',
	]);
});

it.each([
	[60_00, ['NEAR THE LIMIT', '€10.00']],
	[80_00, ['OVER TODAY', '−€10.00']],
])('names the status after spending %d', async (amount, texts) => {
	await publishSpending(amount);

	expect((await drawWidget('2027-06-01T15:00')).texts).toEqual(texts);
});

it('labels the figure and the button for TalkBack', async () => {
	expect((await drawWidget('2027-06-01T15:00')).spokenLabels).toEqual([
		'Left today: €30.00. €40.00 of €70.00 spent. Tomorrow €71.03',
		'New expense',
	]);
});

it('links to Premium instead of showing a figure after the trial', async () => {
	expect(await drawWidget('2027-06-15T00:00')).toMatchObject({
		texts: ['Widget locked', 'Unlock it with Evenday Premium.'],
		links: ['evenday://premium'],
	});
});

it('asks to open the app after the last published day', async () => {
	await publishSpending(40_00, { entitlement: PURCHASE });

	expect((await drawWidget('2027-06-16T00:00')).texts[0]).toBe('Open Evenday');
});

it('asks for set-up when no outlook is published', async () => {
	await services.surfaces.clearOutlook();

	expect((await drawWidget('2027-06-01T15:00')).texts[0]).toBe('No budget yet');
});
