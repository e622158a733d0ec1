import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CloseMonthSheet } from '@/screens/close-month/close-month-sheet';

export default function CloseMonthRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id?: string }>();
	return <CloseMonthSheet key={id} periodId={id} />;
}
