import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CurrencyRow } from '@/components/forms/currency-picker';
import { FormFooter } from '@/components/forms/form-footer';
import { TextField } from '@/components/forms/text-field';
import { MissingRecordSheet } from '@/components/missing-record-sheet';
import { closeScreen } from '@/components/ui/close-screen';
import { Footnote } from '@/components/ui/footnote';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { listUsedCurrencies } from '@/core/conversion';
import type { Currency } from '@/core/money';
import type { Head } from '@/core/records/head';
import type { Wallet } from '@/core/records/holdings';
import {
	isWalletCurrencyFixed,
	saveWallet,
	setWalletArchived,
	type WalletInput,
} from '@/core/wallets/wallets';
import { useApp } from '@/hooks/use-app';
import { useAppForm } from '@/hooks/use-app-form';
import { useHead } from '@/hooks/use-ledger';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useI18n } from '@/i18n/use-i18n';

/** Most wallets are foreign, so a new one starts in a currency other than the main one. */
function getDefaultCurrency({ recentCurrencies, settings }: Head): Currency {
	return recentCurrencies[0] ?? (settings.mainCurrency === 'USD' ? 'EUR' : 'USD');
}

function WalletForm({ head, stored }: { head: Head; stored: Wallet | undefined }): ReactElement {
	const { t } = useI18n();
	const app = useApp();
	const saveAndClose = useSaveAndClose();
	const [newId] = useState(app.services.createId);

	async function addWallet(input: WalletInput): Promise<void> {
		await app.ledger.applyChange((ledger) => saveWallet(ledger, input));
		closeScreen();
		router.navigate({ pathname: '/wallet', params: { id: input.id } });
	}

	function editWallet(wallet: Wallet, input: WalletInput): Promise<void> {
		return saveAndClose({
			change: (ledger) => saveWallet(ledger, input),
			undoChange: (ledger) => saveWallet(ledger, wallet),
			message: t('vault.changesSaved'),
		});
	}

	function archiveWallet({ id, name }: Wallet): Promise<void> {
		return saveAndClose({
			change: (ledger) => setWalletArchived(ledger, id, true),
			undoChange: (ledger) => setWalletArchived(ledger, id, false),
			message: t('wallets.archive.done', { name }),
		});
	}

	const form = useAppForm<WalletInput, WalletInput>({
		defaultValues: stored ?? { id: newId, name: '', currency: getDefaultCurrency(head) },
		parseValues: (values) => values,
		onSubmit: (input) => (stored ? editWallet(stored, input) : addWallet(input)),
	});
	const isCurrencyFixed = isWalletCurrencyFixed(head, form.values.id);

	return (
		<Sheet
			title={t(stored ? 'wallets.edit' : 'wallets.new')}
			isDirty={form.isDirty}
			footer={
				<FormFooter
					testID="wallet-save"
					label={t(stored ? 'common.save' : 'common.add')}
					error={form.submitError}
					onPress={form.submit}
				/>
			}
		>
			<TextField
				{...form.getFieldProps('name')}
				autoFocus={!stored}
				testID="wallet-name"
				label={t('common.name')}
				placeholder={t('wallets.namePlaceholder')}
			/>
			<View className="mt-2 border-t border-rule">
				{isCurrencyFixed ? (
					<Row icon={Coins} title={t('common.currency')} value={form.values.currency} />
				) : (
					<CurrencyRow
						{...form.getFieldProps('currency')}
						label={t('common.currency')}
						usedCurrencies={listUsedCurrencies(head)}
					/>
				)}
				{stored && !stored.archived && (
					<Row
						icon={Archive}
						title={t('wallets.archive.action')}
						onPress={() => form.runAction(() => archiveWallet(stored))}
					/>
				)}
			</View>
			<Footnote>{t('wallets.currencyFixed')}</Footnote>
		</Sheet>
	);
}

/** Adds a wallet or, given an `id`, edits it. */
export function WalletSheet({ id }: { id: string | undefined }): ReactElement {
	const { t } = useI18n();
	const head = useHead();
	// The wallet as it was on opening, which Undo restores.
	const [stored] = useState(() => head.wallets.find((wallet) => wallet.id === id));
	if (id === undefined || stored) return <WalletForm head={head} stored={stored} />;
	return <MissingRecordSheet title={t('wallets.edit')} />;
}
