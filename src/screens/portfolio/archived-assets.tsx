import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExpandableRow } from '@/components/forms/expandable-row';
import { IconButton } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { unarchiveAsset } from '@/core/portfolio/changes';
import type { Asset } from '@/core/records/holdings';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useI18n } from '@/i18n/use-i18n';

function ArchivedAssetRow({ asset }: { asset: Asset }): ReactElement {
	const { t, formatDay } = useI18n();
	const { applyChange } = useApp().ledger;
	const { runAction, errorMessage } = useAction();
	const restoreButton = (
		<IconButton
			icon={ArchiveRestore}
			label={t('portfolio.archive.restore', { name: asset.name })}
			onPress={() =>
				runAction(() => applyChange((ledger) => unarchiveAsset(ledger, asset.id)))
			}
		/>
	);
	return (
		<>
			<Row
				title={asset.name}
				subtitle={asset.archivedOnDay && formatDay(asset.archivedOnDay, 'medium')}
				trailing={<View className="-mr-3">{restoreButton}</View>}
			/>
			<ErrorText message={errorMessage} className="px-5 py-2" />
		</>
	);
}

export function ArchivedAssets({ assets }: { assets: readonly Asset[] }): ReactElement | null {
	const { t, formatInteger } = useI18n();
	const archivedAssets = assets.filter(({ archivedOnDay }) => archivedOnDay);
	if (archivedAssets.length === 0) return null;
	return (
		<View className="-mt-px border-t border-rule">
			<ExpandableRow
				icon={Archive}
				label={t('portfolio.archive.title')}
				value={formatInteger(archivedAssets.length)}
				renderPicker={() =>
					archivedAssets.map((asset) => <ArchivedAssetRow key={asset.id} asset={asset} />)
				}
			/>
		</View>
	);
}
