import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LogSheet } from '@/screens/log/log-sheet';

export default function LogRoute(): ReactElement {
	const parameters = useLocalSearchParams();
	// A link that arrives while the sheet is open starts a new form.
	return <LogSheet key={JSON.stringify(parameters)} parameters={parameters} />;
}
