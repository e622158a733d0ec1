import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { addDays, createLocalDate, getLocalTime, type Day } from '@/core/calendar';
import { getWidgetState } from '@/core/outlook/widget-state';
import {
	readPublishedOutlook,
	scheduleWidgetRefresh,
} from '@/services/surfaces/android-surface-service';
import type { AppCore } from '@/store/app-core';
import { PALETTES } from '@/theme/palette';

import { TodayWidget } from './today-widget';
import { APP_LINKS, getWidgetContent, type WidgetContent } from './widget-content';

async function readWidgetContent(app: AppCore, today: Day): Promise<WidgetContent> {
	const outlook = await readPublishedOutlook();
	if (outlook) return getWidgetContent(outlook, getWidgetState(outlook, [], today));
	const { t } = app.getLocalizer();
	return {
		type: 'notice',
		title: t('surfaces.notSetUp.title'),
		message: t('surfaces.notSetUp.message'),
		link: APP_LINKS.today,
	};
}

/** Call at the entry's module scope: Android runs the task with no screen, and no ledger is opened. */
export function registerAndroidWidget(app: AppCore): void {
	if (Platform.OS !== 'android') return;
	registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
		if (widgetAction === 'WIDGET_DELETED') return;
		const { today } = getLocalTime(app.services.clock.getNow());
		const { width, height } = widgetInfo;
		const props = { width, height, content: await readWidgetContent(app, today) };
		renderWidget({
			light: <TodayWidget {...props} palette={PALETTES.light} />,
			dark: <TodayWidget {...props} palette={PALETTES.dark} />,
		});
		await scheduleWidgetRefresh(createLocalDate(addDays(today, 1)));
	});
}
