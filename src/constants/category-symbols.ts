import type { CategoryIconName } from './category-icons';

/** The SF Symbol for each category icon in widgets, Siri and the watch. */
const CATEGORY_SYMBOLS: Record<CategoryIconName, string> = {
	'shopping-basket': 'basket',
	'bus-front': 'bus',
	coffee: 'cup.and.saucer',
	utensils: 'fork.knife',
	'shopping-bag': 'bag',
	ticket: 'ticket',
	'heart-pulse': 'heart',
	shapes: 'square.on.circle',
	house: 'house',
	zap: 'bolt',
	wifi: 'wifi',
	smartphone: 'phone',
	car: 'car',
	fuel: 'fuelpump',
	bike: 'bicycle',
	'train-front': 'tram',
	plane: 'airplane',
	'bed-double': 'bed.double',
	beer: 'mug',
	wine: 'wineglass',
	pizza: 'takeoutbag.and.cup.and.straw',
	shirt: 'tshirt',
	scissors: 'scissors',
	dumbbell: 'dumbbell',
	pill: 'pills',
	baby: 'stroller',
	'paw-print': 'pawprint',
	'graduation-cap': 'graduationcap',
	'book-open': 'book',
	music: 'music.note',
	'gamepad-2': 'gamecontroller',
	clapperboard: 'film',
	gift: 'gift',
	'heart-handshake': 'heart.circle',
	wrench: 'wrench.adjustable',
	sprout: 'leaf',
	briefcase: 'briefcase',
	shield: 'shield',
	landmark: 'building.columns',
	'credit-card': 'creditcard',
};

export function getCategorySymbol(iconName: string): string {
	return Object.hasOwn(CATEGORY_SYMBOLS, iconName)
		? CATEGORY_SYMBOLS[iconName as CategoryIconName]
		: CATEGORY_SYMBOLS.shapes;
}
