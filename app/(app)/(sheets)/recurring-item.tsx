import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecurringItemSheet } from '@/screens/recurring/recurring-item-sheet';

export default function RecurringItemRoute(): ReactElement {
	const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
	return <RecurringItemSheet key={id} id={id} kind={kind === 'income' ? 'income' : 'expense'} />;
}
