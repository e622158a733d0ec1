import { useEffect, useState, type ReactElement } from 'react';

import { ChipGroup } from '@/components/forms/chip-group';

import { GOOGLE_FAULTS, type GoogleFault } from '../backend/google/faults';
import { googleAccount } from '../stand-ins/browser-cloud-storage';
import { damageHeadFiles, damageOldestMonth } from '../stand-ins/damage-records';
import { PanelSection, type SectionProps } from './panel-section';

const FAULT_LABELS = {
	none: 'Drive works',
	offline: 'Offline',
	quotaExceeded: 'Drive full',
	rateLimited: 'Rate limited',
	serverError: 'Server error',
	consentDenied: 'Consent denied',
};

export function BackupSection({ tools }: SectionProps): ReactElement {
	const { files } = tools.services;
	const [fault, setFault] = useState<GoogleFault>();

	useEffect(() => {
		googleAccount.getState().then(
			(state) => setFault(state.fault),
			() => setFault(undefined)
		);
	}, []);

	return (
		<PanelSection
			title="Google Drive and damage"
			status="Sign-in needs no password. Copies last until the dev backend stops."
			actions={{
				'Expire access token': googleAccount.expireAccessTokens,
				'Revoke sign-in': googleAccount.revokeGrants,
				'Damage oldest month': () => damageOldestMonth(files).then(() => location.reload()),
				'Damage all records': () => damageHeadFiles(files).then(() => location.reload()),
			}}
		>
			<ChipGroup
				label="Drive fault"
				options={GOOGLE_FAULTS.map((value) => ({ value, label: FAULT_LABELS[value] }))}
				value={fault}
				onChange={(value) => void googleAccount.setFault(value).then(() => setFault(value))}
			/>
		</PanelSection>
	);
}
