import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { Footnote } from '@/components/ui/footnote';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

import { AccessNotice } from './access-notice';
import { GuideRow } from './guide-row';
import { GUIDES } from './guides';
import { WidgetPreview } from './widget-preview';

const EXAMPLE_LINK = 'evenday://log?amount=12&category=groceries';

export function WidgetsScreen(): ReactElement {
	const { t } = useI18n();
	const guides = GUIDES[useApp().services.surfaces.platform];
	return (
		<Screen title={t('surfaces.title')}>
			<WidgetPreview />
			<AccessNotice />
			<Band label={t('surfaces.widgetsBand')} />
			{guides.widgets.map((guide) => (
				<GuideRow key={guide.name} {...guide} />
			))}
			<Band label={t('surfaces.freeBand')} />
			{guides.free.map((guide) => (
				<GuideRow key={guide.name} {...guide} />
			))}
			<Footnote>{t('surfaces.linkHint')}</Footnote>
			<Text selectable variant="note" className="px-5 pb-6">
				{EXAMPLE_LINK}
			</Text>
		</Screen>
	);
}
