import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';

import type { surfacesMessages } from '@/i18n/locales/en/surfaces';
import type { AddableSurface, SurfacePlatform } from '@/services/surfaces/surface-service';

export type Guide = {
	name: keyof typeof surfacesMessages.guides;
	icon: LucideIcon;
	addableSurface?: AddableSurface;
};

export const GUIDES: Record<SurfacePlatform, { widgets: Guide[]; free: Guide[] }> = {
	ios: {
		widgets: [
			{ name: 'iosHome', icon: LayoutGrid },
			{ name: 'lockScreen', icon: Smartphone },
			{ name: 'watchFace', icon: Clock },
		],
		free: [
			{ name: 'siri', icon: Mic },
			{ name: 'control', icon: SlidersHorizontal },
			{ name: 'actionButton', icon: Pointer },
			{ name: 'watchApp', icon: Watch },
		],
	},
	android: {
		widgets: [{ name: 'androidHome', icon: LayoutGrid, addableSurface: 'widget' }],
		free: [
			{ name: 'tile', icon: SlidersHorizontal, addableSurface: 'tile' },
			{ name: 'launcher', icon: Pointer },
			{ name: 'assistant', icon: Mic },
		],
	},
};
