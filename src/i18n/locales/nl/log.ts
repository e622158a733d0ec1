import type { Translation } from '../../translation';
import type { logMessages as english } from '../en/log';

export const logMessages: Translation<typeof english> = {
	kind: 'Soort boeking',
	entry: 'Boeking',
	paidFrom: 'Betaald uit',
	refundedTo: 'Terug naar',
	mainBudget: 'Hoofdbudget',
	spread: {
		label: 'Spreiden over',
		none: 'Niet gespreid',
		months: '{{count}} maanden',
		start: 'Eerste deel',
		thisMonth: 'Deze maand',
		nextMonth: 'Volgende maand',
	},
	preview: {
		current: 'Vandaag nog {{amount}}',
		tomorrow: 'Vandaag blijft {{remaining}} over · morgen {{next}}',
		leftover: 'Vandaag blijft {{remaining}} over · overschot {{next}}',
		share: '{{amount}} per maand',
		wallet: 'Je dagbudget blijft gelijk',
		future: 'Telt mee op {{date}}',
		historyOnly: 'Alleen in geschiedenis: deze datum zit al in je saldo',
	},
	useToday: 'Datum van vandaag gebruiken',
	habit: '{{entry}} invoeren',
	operators: {
		plus: 'Plus',
		minus: 'Min',
		times: 'Keer',
		divide: 'Gedeeld door',
	},
	added: '{{amount}} toegevoegd',
	saved: 'Boeking opgeslagen',
	deleted: '{{amount}} verwijderd',
	link: {
		amount: 'Het bedrag in de link is niet leesbaar.',
		category: 'De categorie in de link bestaat hier niet. Kies er een.',
		note: 'De notitie in de link was te lang en is weggelaten.',
	},
};
