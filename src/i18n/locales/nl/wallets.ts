import type { Translation } from '../../translation';
import type { walletsMessages as english } from '../en/wallets';

export const walletsMessages: Translation<typeof english> = {
	title: 'Portemonnees',
	empty: 'Bewaar buitenlands geld in een portemonnee en geef het uit tegen je eigen koers, zonder dat je dagbudget verandert.',
	add: 'Portemonnee toevoegen',
	new: 'Nieuwe portemonnee',
	edit: 'Portemonnee bewerken',
	namePlaceholder: 'Vakantiepot',
	currencyFixed: 'De valuta van een portemonnee ligt vast na de eerste mutatie.',
	totalCost: 'Tegen jouw koersen',
	howToPay:
		'Kies de portemonnee bij ‘{{paidFrom}}’ als je een uitgave invoert. Je dagbudget blijft gelijk.',
	balance: 'Saldo',
	cost: 'Tegen jouw koers',
	averageRate: 'Gemiddelde koers',
	noMovements: 'Nog niets te zien. Waardeer de portemonnee op om te beginnen.',
	actions: {
		transferIn: 'Opwaarderen',
		extra: 'Extra geld',
		transferOut: 'Opnemen',
	},
	types: {
		transferIn: 'Opwaardering',
		extra: 'Extra geld',
		transferOut: 'Opname',
	},
	sent: 'Verstuurd bedrag',
	received: 'Ontvangen bedrag',
	hints: {
		transferIn: 'Tel kosten mee als verstuurd, dan klopt je koers.',
		extra: 'Gevonden geld of een cadeau.',
		transferOut: 'Ongebruikt geld gaat eruit voor wat het je kostte.',
	},
	yourRate: 'Jouw koers: {{rate}}',
	countsAs: 'Telt als {{amount}}',
	wholeBalance: 'Alles: {{amount}}',
	movedOut: '{{amount}} opgenomen',
	source: {
		transferIn: 'Van',
		transferOut: 'Naar',
		other: 'Ander geld',
		budget: 'Maandbudget',
	},
	budgetEffect: {
		transferIn: 'Verlaagt je dagbudget vanaf morgen.',
		transferOut: 'Verhoogt je dagbudget vanaf morgen.',
	},
	archive: {
		section: 'Gearchiveerd',
		action: 'Portemonnee archiveren',
		done: '‘{{name}}’ gearchiveerd',
		notice: 'Deze portemonnee is gearchiveerd. De geschiedenis blijft bewaard.',
		bringBack: 'Terugzetten',
	},
};
