import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on a phone whenever it changes. Browsers use the element's live region. */
export function useAnnouncement(message: string | undefined): void {
	useEffect(() => {
		if (message)
			AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true });
	}, [message]);
}
