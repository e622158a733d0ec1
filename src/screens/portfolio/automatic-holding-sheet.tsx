import ChartLine from 'lucide-react-native/icons/chart-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormFooter } from '@/components/forms/form-footer';
import { SwitchRow } from '@/components/forms/switch-row';
import { closeScreen } from '@/components/ui/close-screen';
import { Footnote } from '@/components/ui/footnote';
import { Sheet } from '@/components/ui/sheet';
import { setNetWorthInclusion, setRunwayInclusion } from '@/core/portfolio/changes';
import type { Holding, Inclusion } from '@/core/portfolio/holdings';
import { useApp } from '@/hooks/use-app';
import { useAppForm } from '@/hooks/use-app-form';
import { useI18n } from '@/i18n/use-i18n';

import { getHoldingName } from './holding-labels';

/** The switches of the vault or a wallet, whose balance is edited on its own screen. */
export function AutomaticHoldingSheet({ holding }: { holding: Holding }): ReactElement {
	const { t } = useI18n();
	const { applyChange } = useApp().ledger;
	const { id } = holding;
	const form = useAppForm<Inclusion, Inclusion>({
		defaultValues: { isInNetWorth: holding.isInNetWorth, isInRunway: holding.isInRunway },
		parseValues: (values) => values,
		async onSubmit({ isInNetWorth, isInRunway }) {
			await applyChange((ledger) =>
				setRunwayInclusion(setNetWorthInclusion(ledger, id, isInNetWorth), id, isInRunway)
			);
			closeScreen();
		},
	});
	return (
		<Sheet
			title={getHoldingName(holding, t)}
			isDirty={form.isDirty}
			footer={
				<FormFooter
					label={t('common.save')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<View className="mt-2 border-t border-rule">
				<SwitchRow
					{...form.getFieldProps('isInNetWorth')}
					icon={ChartLine}
					title={t('portfolio.includeInNetWorth')}
				/>
				<SwitchRow
					{...form.getFieldProps('isInRunway')}
					icon={Hourglass}
					title={t('portfolio.includeInRunway')}
				/>
			</View>
			<Footnote>{t('portfolio.automaticHint')}</Footnote>
		</Sheet>
	);
}
