import type { Translation } from '../../translation';
import type { historyMessages as english } from '../en/history';

export const historyMessages: Translation<typeof english> = {
	budget: 'Budget',
	spent: 'Uitgegeven',
	saved: 'Gespaard',
	overspent: 'Tekort',
	leftover: 'Overschot',
	shortfall: 'Tekort',
	left: 'Nog {{amount}}',
	states: {
		running: 'Deze maand',
		ended: 'Nog niet afgesloten',
		closed: 'Afgesloten',
		beforeSetup: 'Voordat je begon',
	},
	dayCounts: {
		under_one: '{{count}} dag binnen budget',
		under_other: '{{count}} dagen binnen budget',
		over_one: '{{count}} dag erboven',
		over_other: '{{count}} dagen erboven',
		notLogged_one: '{{count}} niet bijgehouden',
		notLogged_other: '{{count}} niet bijgehouden',
	},
	day: {
		under: '{{amount}} onder budget',
		over: '{{amount}} boven budget',
	},
	firstMonth: 'Dit is je eerste maand. De volgende begint op {{date}}.',
	locked_one: '{{count}} eerdere maand staat nog op deze telefoon.',
	locked_other: '{{count}} eerdere maanden staan nog op deze telefoon.',
	unlock: 'Bekijk elke maand met Premium',
	unavailableMonth: 'Die maand is niet beschikbaar.',
	open: 'Bekijk je maanden',
	previousMonth: 'Vorige maand',
	nextMonth: 'Volgende maand',
	summary: 'Overzicht',
	adjustmentsHint: 'Saldo’s, overschotten en portemonnees',
	beforeSetup: 'Deze maand is van voordat je met Evenday begon en heeft dus geen budget.',
	destinations: {
		surplus: {
			vault: 'In de kluis gestort',
			carry: 'Doorgeschoven',
			none: 'Niet meegenomen',
		},
		deficit: {
			vault: 'Aangevuld uit de kluis',
			carry: 'Doorgeschoven',
			none: 'Niet meegenomen',
		},
	},
	eachDay: 'Dag voor dag',
	byCategory: 'Uitgaven per categorie',
	previousAmount: '{{month}}: {{amount}}',
	noCategory: 'Geen categorie',
	categoriesHint:
		'Inclusief boekingen uit portemonnees, gespreide aankopen en boekingen die alleen in de geschiedenis staan. Die tellen niet als daguitgaven.',
	noEntries: 'Geen boekingen in deze maand',
	effect: {
		today: 'Je dagbudget wordt {{amount}}',
		tomorrow: 'Vanaf morgen: {{amount}} per dag',
	},
	close: {
		title: 'Maand afsluiten',
		done: '{{month}} is afgesloten.',
		remaining_one: 'Er staat nog {{count}} maand open.',
		remaining_other: 'Er staan nog {{count}} maanden open.',
		notLogged_one: '{{count}} dag is niet bijgehouden.',
		notLogged_other: '{{count}} dagen zijn niet bijgehouden.',
		actualQuestion: 'Wat was er echt over na {{date}}?',
		actualLabel: 'Wat er echt over was',
		recorded: 'Je boekingen komen uit op {{amount}}. Een schatting is prima.',
		surplus: {
			question: 'Waar gaat het heen?',
			vault: 'In de kluis storten',
			carry: 'Optellen bij de lopende maand',
		},
		deficit: {
			question: 'Hoe vul je het aan?',
			vault: 'Aanvullen uit de kluis',
			carry: 'Aftrekken van de lopende maand',
		},
		none: 'Niet meenemen',
		noneEffect: 'De kluis en je budget blijven gelijk',
		vaultEffect: 'Die gaat van {{before}} naar {{after}}',
		vaultBalance: 'Daar zit {{amount}} in',
		footnote:
			'Een afgesloten maand kun je niet meer wijzigen. Voeg ontbrekende boekingen eerst toe.',
	},
	balance: {
		sign: 'Over of tekort',
		left: 'Over',
		short: 'Tekort',
		recorded: 'Volgens je boekingen',
		difference: 'Correctie',
		footnote:
			'In dit bedrag zijn alle eerdere uitgaven al verwerkt. Wat je later boekt op een dag vóór vandaag, komt alleen in je geschiedenis.',
		saved: 'Saldo ingesteld op {{amount}}',
		closeFirst_one: 'Sluit eerst de afgelopen maand af, zodat het overschot niet dubbel telt.',
		closeFirst_other:
			'Sluit eerst de {{count}} afgelopen maanden af, zodat hun overschot niet dubbel telt.',
	},
};
