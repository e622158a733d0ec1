import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CategorySheet } from '@/screens/categories/category-sheet';

export default function CategoryRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id?: string }>();
	return <CategorySheet key={id} id={id} />;
}
