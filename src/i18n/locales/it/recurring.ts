import type { Translation } from '../../translation';
import type { recurringMessages as english } from '../en/recurring';

export const recurringMessages: Translation<typeof english> = {
	title: 'Ricorrenti',
	add: 'Aggiungi una spesa fissa o un’entrata',
	empty: 'Aggiungi entrate e spese fisse una volta sola: poi vengono conteggiate in automatico.',
	thisMonth: 'Questo mese',
	total: 'Resta dopo le spese fisse',
	paused: 'In pausa',
	schedule: '{{frequency}} · prossima: {{date}}',
	needsRate: 'Manca il cambio',
	freeLimit:
		'La versione gratuita include {{limit}} voci ricorrenti, entrate comprese. Con Premium non ci sono limiti.',
	kinds: {
		expense: 'Spesa fissa',
		income: 'Entrata',
	},
	new: {
		expense: 'Nuova spesa fissa',
		income: 'Nuova entrata',
	},
	amountHint: {
		expense: 'Quanto paghi ogni volta',
		income: 'Quanto ricevi ogni volta',
	},
	namePlaceholder: {
		expense: 'Affitto, telefono, polizza…',
		income: 'Stipendio, pensione…',
	},
	dayOfMonth: 'Giorno del mese',
	nextDue: 'Prossima scadenza',
	shortMonths: 'Nei mesi più corti cade l’ultimo giorno.',
	noCategory: 'Nessuna',
	start: {
		question: 'Da quando deve contare?',
		thisMonth: 'Da questo mese',
		nextMonth: 'Dal mese prossimo',
		nextDate: 'Dalla prossima scadenza',
		passed: 'Conta anche la data già passata: {{date}}',
		firstDue: 'Prima scadenza: {{date}}',
		required: 'Scegli da quando deve contare.',
	},
	reserve: {
		thisPeriod: 'Accantona {{amount}} al mese',
		nextPeriod: 'Accantona {{amount}} al mese dal prossimo',
		due: 'Toglie {{amount}} da questo mese',
		shareHint: 'In quote uguali fino alla scadenza.',
		dueHint: 'Scade questo mese e non c’è ancora nulla di accantonato.',
		soFar: 'Già accantonati nei mesi precedenti: {{amount}}.',
	},
	pause: 'Metti in pausa',
	pauseHint: 'Le scadenze vengono saltate finché non riprendi.',
	pauseReserveHint: 'Le scadenze vengono saltate e quanto accantonato torna a questo mese.',
	rateFollowsMarket: 'Il cambio segue il mercato e viene fissato per ogni voce alla scadenza.',
	rateOptional:
		'Puoi salvare senza cambio. La voce resta in attesa in Oggi e conta appena ne ha uno.',
	editHint: 'Le modifiche valgono da domani. Le voci passate si modificano in Spese.',
	saved: 'Voce “{{name}}” salvata',
	deleted: 'Voce “{{name}}” eliminata',
	totalIncomplete: 'Escluse le voci senza cambio',
	posted: 'Già scadute questo mese',
	postedHint:
		'Queste voci contano anche se modifichi o elimini la ricorrenza. Aprine una per modificarla o eliminarla.',
};
