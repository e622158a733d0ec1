import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HoldingSheet } from '@/screens/portfolio/holding-sheet';

export default function AssetRoute(): ReactElement {
	const id = useLocalSearchParams().id?.toString();
	return <HoldingSheet key={id} id={id} />;
}
