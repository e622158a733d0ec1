import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MonthScreen } from '@/screens/history/month-screen';

export default function MonthRoute(): ReactElement {
	const { id } = useLocalSearchParams();
	return <MonthScreen periodId={String(id)} />;
}
