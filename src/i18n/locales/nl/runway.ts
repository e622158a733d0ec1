import type { Translation } from '../../translation';
import type { runwayMessages as english } from '../en/runway';

export const runwayMessages: Translation<typeof english> = {
	title: 'Reikwijdte',
	label: 'Zonder nieuwe inkomsten',
	lastsUntil: 'Genoeg tot {{date}}',
	days_one: '{{days}} dag',
	days_other: '{{days}} dagen',
	status: {
		notEnoughData: 'Te weinig gegevens',
		noAssets: 'Niets meegeteld',
		unlimited: 'Geen einde in zicht',
	},
	missingDays_one: 'Houd je uitgaven nog {{count}} dag bij om te zien hoelang je geld meegaat.',
	missingDays_other:
		'Houd je uitgaven nog {{count}} dagen bij om te zien hoelang je geld meegaat.',
	progress: 'Bijgehouden dagen',
	hints: {
		noAssets: 'Tel hieronder een bezitting mee om te zien hoelang je geld meegaat.',
		unlimited: 'Met je recente uitgaven gaat het geld meer dan 100 jaar mee.',
	},
	average: {
		title: 'Opbouw van het gemiddelde',
		everyday: 'Dagelijkse uitgaven',
		everydayHint: '{{amount}} in {{days}} bijgehouden dagen',
		billsHint: '{{amount}} over de {{days}} dagen van deze maand',
		total: 'Gemiddeld per dag',
		note: 'Omvat maximaal 30 dagen vóór vandaag, inclusief uitgaven uit portemonnees en na aftrek van terugbetalingen.',
	},
	target: {
		title: 'Langer rondkomen',
		date: 'Tot',
		placeholder: 'Kies een datum',
		required: 'Maximaal per dag',
		requiredHint: 'Inclusief vaste lasten',
		afterBills: 'Per dag na vaste lasten',
		billsExceed: 'Alleen je vaste lasten liggen daar al {{amount}} per dag boven.',
	},
	included: 'Meegetelde bezittingen',
	empty: 'Voeg het spaargeld of de beleggingen toe waarvan je zou kunnen leven.',
};
