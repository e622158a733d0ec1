import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BusFront from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

/** Categories store these keys, so a key must never be renamed. */
export const CATEGORY_ICONS = {
	'shopping-basket': ShoppingBasket,
	'bus-front': BusFront,
	coffee: Coffee,
	utensils: Utensils,
	'shopping-bag': ShoppingBag,
	ticket: Ticket,
	'heart-pulse': HeartPulse,
	shapes: Shapes,
	house: House,
	zap: Zap,
	wifi: Wifi,
	smartphone: Smartphone,
	car: Car,
	fuel: Fuel,
	bike: Bike,
	'train-front': TrainFront,
	plane: Plane,
	'bed-double': BedDouble,
	beer: Beer,
	wine: Wine,
	pizza: Pizza,
	shirt: Shirt,
	scissors: Scissors,
	dumbbell: Dumbbell,
	pill: Pill,
	baby: Baby,
	'paw-print': PawPrint,
	'graduation-cap': GraduationCap,
	'book-open': BookOpen,
	music: Music,
	'gamepad-2': Gamepad2,
	clapperboard: Clapperboard,
	gift: Gift,
	'heart-handshake': HeartHandshake,
	wrench: Wrench,
	sprout: Sprout,
	briefcase: Briefcase,
	shield: Shield,
	landmark: Landmark,
	'credit-card': CreditCard,
};

export type CategoryIconName = keyof typeof CATEGORY_ICONS;

/** A restored backup may name an icon that this version lacks. */
export function getCategoryIcon(name: string | undefined): LucideIcon {
	return name && Object.hasOwn(CATEGORY_ICONS, name)
		? CATEGORY_ICONS[name as CategoryIconName]
		: Shapes;
}
