import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEntrySheet } from '@/screens/log/edit-entry-sheet';

export default function EntryRoute(): ReactElement {
	const { id, day } = useLocalSearchParams();
	return <EditEntrySheet key={String(id)} id={String(id)} day={String(day)} />;
}
