import type { Translation } from '../../translation';
import type { logMessages as english } from '../en/log';

export const logMessages: Translation<typeof english> = {
	kind: 'Art des Eintrags',
	entry: 'Eintrag',
	paidFrom: 'Bezahlt aus',
	refundedTo: 'Zurück in',
	mainBudget: 'Hauptbudget',
	spread: {
		label: 'Verteilen auf',
		none: 'Nicht verteilt',
		months: '{{count}} Monate',
		start: 'Erster Anteil',
		thisMonth: 'Diesen Monat',
		nextMonth: 'Nächsten Monat',
	},
	preview: {
		current: 'Heute noch {{amount}}',
		tomorrow: 'Heute bleiben {{remaining}} · morgen {{next}}',
		leftover: 'Heute bleiben {{remaining}} · Restbetrag {{next}}',
		share: '{{amount}} pro Monat',
		wallet: 'Dein Tagesbudget bleibt gleich',
		future: 'Zählt am {{date}}',
		historyOnly: 'Nur im Verlauf: Dein Saldo enthält dieses Datum schon',
	},
	useToday: 'Heutiges Datum verwenden',
	habit: '{{entry}} erfassen',
	operators: {
		plus: 'Plus',
		minus: 'Minus',
		times: 'Mal',
		divide: 'Geteilt durch',
	},
	added: '{{amount}} hinzugefügt',
	saved: 'Eintrag gespeichert',
	deleted: '{{amount}} gelöscht',
	link: {
		amount: 'Der Betrag im Link ist nicht lesbar.',
		category: 'Die Kategorie im Link gibt es hier nicht. Wähle eine aus.',
		note: 'Die Notiz im Link war zu lang und wurde weggelassen.',
	},
};
