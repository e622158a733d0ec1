import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChipGroup } from '@/components/forms/chip-group';
import { Footnote } from '@/components/ui/footnote';

import { PURCHASE_EVENTS, PURCHASE_OUTCOMES } from '../stand-ins/local-purchase-service';
import { PanelSection, type SectionProps } from './panel-section';

const EVENT_LABELS = {
	purchase: 'Simulate purchase',
	purchaseElsewhere: 'Purchase to restore',
	refund: 'Simulate refund',
	trial: 'Start trial',
	trialEnded: 'End trial',
	legacy: 'Legacy install',
};

const OUTCOME_LABEL = 'The store answers the next purchase or restore with';

export function PurchaseSection({ tools }: SectionProps): ReactElement {
	const { store, simulateEvent } = tools.services.purchases;
	const { grant, outcome } = useStore(store);
	return (
		<PanelSection
			title="Purchases"
			status={grant.premium ? 'Purchased' : `Free (${grant.source})`}
			actions={Object.fromEntries(
				PURCHASE_EVENTS.map((event) => [EVENT_LABELS[event], () => simulateEvent(event)])
			)}
		>
			<Footnote>{OUTCOME_LABEL}</Footnote>
			<ChipGroup
				label={OUTCOME_LABEL}
				options={PURCHASE_OUTCOMES.map((value) => ({ value, label: value }))}
				value={outcome}
				onChange={(value) => store.setState({ outcome: value })}
			/>
		</PanelSection>
	);
}
