import type { Translation } from '../../translation';
import type { recurringMessages as english } from '../en/recurring';

export const recurringMessages: Translation<typeof english> = {
	title: 'Terugkerend',
	add: 'Vaste last of inkomsten toevoegen',
	empty: 'Voeg je inkomsten en vaste lasten één keer toe, daarna tellen ze vanzelf mee.',
	thisMonth: 'Deze maand',
	total: 'Over na vaste lasten',
	paused: 'Gepauzeerd',
	schedule: '{{frequency}} · volgende op {{date}}',
	needsRate: 'Koers ontbreekt',
	freeLimit:
		'{{limit}} terugkerende posten zijn gratis, inkomsten meegeteld. Met Premium is er geen limiet.',
	kinds: {
		expense: 'Vaste last',
		income: 'Inkomsten',
	},
	new: {
		expense: 'Nieuwe vaste last',
		income: 'Nieuwe inkomsten',
	},
	amountHint: {
		expense: 'Wat je per keer betaalt',
		income: 'Wat je per keer ontvangt',
	},
	namePlaceholder: {
		expense: 'Huur, telefoon, verzekering…',
		income: 'Salaris, pensioen…',
	},
	dayOfMonth: 'Dag van de maand',
	nextDue: 'Volgende datum',
	shortMonths: 'In een kortere maand geldt de laatste dag.',
	noCategory: 'Geen',
	start: {
		question: 'Vanaf wanneer telt het mee?',
		thisMonth: 'Deze maand',
		nextMonth: 'Volgende maand',
		nextDate: 'Vanaf de volgende datum',
		passed: 'Telt met terugwerkende kracht vanaf {{date}}',
		firstDue: 'Eerste keer op {{date}}',
		required: 'Kies vanaf wanneer het meetelt.',
	},
	reserve: {
		thisPeriod: 'Zet {{amount}} per maand opzij',
		nextPeriod: 'Zet vanaf volgende maand {{amount}} per maand opzij',
		due: 'Kost deze maand {{amount}}',
		shareHint: 'In gelijke delen tot de betaaldatum.',
		dueHint: 'De betaling valt in deze maand en er is nog niets opzijgezet.',
		soFar: 'In eerdere maanden is {{amount}} opzijgezet.',
	},
	pause: 'Pauzeren',
	pauseHint: 'Datums worden overgeslagen tot je hervat.',
	pauseReserveHint:
		'Datums worden overgeslagen en wat opzij is gezet, gaat terug naar deze maand.',
	rateFollowsMarket: 'De koers volgt de markt en wordt per boeking op de dag zelf vastgezet.',
	rateOptional:
		'Je kunt zonder koers opslaan. De post wacht dan bij Vandaag en telt mee zodra er een koers is.',
	editHint: 'Wijzigingen gelden vanaf morgen. Eerdere boekingen bewerk je bij Uitgaven.',
	saved: '‘{{name}}’ opgeslagen',
	deleted: '‘{{name}}’ verwijderd',
	totalIncomplete: 'Exclusief posten zonder koers',
	posted: 'Deze maand al geboekt',
	postedHint:
		'Deze boekingen blijven meetellen als je de post wijzigt of verwijdert. Open er een om die ook te wijzigen of te verwijderen.',
};
