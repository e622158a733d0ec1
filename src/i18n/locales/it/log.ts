import type { Translation } from '../../translation';
import type { logMessages as english } from '../en/log';

export const logMessages: Translation<typeof english> = {
	kind: 'Tipo di voce',
	entry: 'Voce',
	paidFrom: 'Pagato con',
	refundedTo: 'Rimborsato su',
	mainBudget: 'Budget principale',
	spread: {
		label: 'Ripartisci su',
		none: 'Non ripartito',
		months: '{{count}} mesi',
		start: 'Prima quota',
		thisMonth: 'Questo mese',
		nextMonth: 'Il mese prossimo',
	},
	preview: {
		current: 'Oggi restano {{amount}}',
		tomorrow: 'Restano {{remaining}} oggi · domani {{next}}',
		leftover: 'Restano {{remaining}} oggi · avanzo {{next}}',
		share: '{{amount}} al mese',
		wallet: 'Il budget di oggi non cambia',
		future: 'Conterà il giorno {{date}}',
		historyOnly: 'Solo nello storico: il saldo include già questa data',
	},
	useToday: 'Usa la data di oggi',
	habit: 'Registra {{entry}}',
	operators: {
		plus: 'Più',
		minus: 'Meno',
		times: 'Per',
		divide: 'Diviso',
	},
	added: 'Aggiunto: {{amount}}',
	saved: 'Voce salvata',
	deleted: 'Eliminato: {{amount}}',
	link: {
		amount: 'Impossibile leggere l’importo del link.',
		category: 'La categoria del link non esiste qui. Scegline una.',
		note: 'La nota del link era troppo lunga ed è stata omessa.',
	},
};
