import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import type { ImportPreview, ImportSession } from '@/store/import/import-session';

export type StepProps = { session: ImportSession; preview: ImportPreview };

/** A step within the import route: back leads to the step before it, not out of the route. */
export function StepScreen(
	props: ComponentProps<typeof Screen> & { onBack: () => void }
): ReactElement {
	useHardwareBack(props.onBack);
	return <Screen {...props} />;
}
