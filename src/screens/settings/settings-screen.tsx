import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cloud from 'lucide-react-native/icons/cloud';
import Coins from 'lucide-react-native/icons/coins';
import FileDown from 'lucide-react-native/icons/file-down';
import Gem from 'lucide-react-native/icons/gem';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Band } from '@/components/ui/band';
import { LinkRow, Row, type RowProps } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useAllowances } from '@/hooks/use-allowances';
import { useApp } from '@/hooks/use-app';
import { useHead } from '@/hooks/use-ledger';
import { useI18n } from '@/i18n/use-i18n';

import { useBackupStatus } from '../backup/use-backup-status';
import { LanguageRow } from '../welcome/language-row';
import { EraseDataRow } from './erase-data-row';

function RouteRow({ route, ...props }: RowProps & { route: string }): ReactElement {
	return (
		<LinkRow
			{...props}
			testID={`settings-${route}`}
			onPress={() => router.navigate(`/${route}`)}
		/>
	);
}

export function SettingsScreen(): ReactElement {
	const { t } = useI18n();
	const { appVersion } = useApp().services;
	const { mainCurrency, payDay } = useHead().settings;
	const { isPremium } = useAllowances();
	const backupStatus = useBackupStatus();
	return (
		<Screen title={t('daily.settings')}>
			<Band label={t('history.budget')} />
			<RouteRow
				route="main-currency"
				icon={Coins}
				title={t('common.mainCurrency')}
				value={mainCurrency}
			/>
			<RouteRow
				route="pay-day"
				icon={CalendarDays}
				title={t('common.payDay')}
				value={t('common.dayOfMonth', { count: payDay, ordinal: true })}
			/>
			<RouteRow route="correct-balance" icon={Scale} title={t('daily.gap.action')} />

			<Band label={t('settings.groups.app')} />
			<LanguageRow variant="hint" />
			<RouteRow route="notifications" icon={Bell} title={t('settings.notifications')} />
			<RouteRow route="widgets" icon={LayoutGrid} title={t('surfaces.title')} />
			<RouteRow
				route="premium"
				icon={Gem}
				title={t('premium.title')}
				value={t(isPremium ? 'settings.premiumActive' : 'settings.freeVersion')}
			/>

			<Band label={t('settings.groups.data')} />
			<RouteRow
				route="backup"
				icon={Cloud}
				title={t('backup.title')}
				value={t(`settings.backup.${backupStatus}`)}
			/>
			<RouteRow route="import" icon={FileDown} title={t('settings.import')} />
			<RouteRow route="export" icon={Share} title={t('settings.export')} />
			<EraseDataRow />

			<Band label={t('settings.groups.about')} />
			<RouteRow route="privacy" icon={ShieldCheck} title={t('settings.privacy.title')} />
			<Row variant="hint" icon={Info} title={t('settings.version')} value={appVersion} />
		</Screen>
	);
}
