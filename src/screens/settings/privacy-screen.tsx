import { Fragment, type ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useI18n } from '@/i18n/use-i18n';

const TOPICS = ['device', 'backup', 'market', 'surfaces', 'purchases', 'deletion'] as const;

export function PrivacyScreen(): ReactElement {
	const { t } = useI18n();
	return (
		<Screen title={t('settings.privacy.title')}>
			<Text variant="medium" className="px-5 pb-5 pt-2">
				{t('settings.privacy.summary')}
			</Text>
			{TOPICS.map((topic) => (
				<Fragment key={topic}>
					<Band label={t(`settings.privacy.${topic}.title`)} />
					<Text className="px-5 pb-5 pt-3">{t(`settings.privacy.${topic}.body`)}</Text>
				</Fragment>
			))}
		</Screen>
	);
}
