import type { Translation } from '../../translation';
import type { dailyMessages as english } from '../en/daily';

export const dailyMessages: Translation<typeof english> = {
	history: 'Storico',
	settings: 'Impostazioni',
	status: {
		under: 'Resta per oggi',
		near: 'Vicino al limite di oggi',
		over: 'Oltre il limite di oggi',
	},
	spent: '{{amount}} spesi',
	ofFund: 'su {{amount}}',
	fundUsed: 'Quota spesa del budget di oggi',
	daysLeft_one: 'Manca {{count}} giorno',
	daysLeft_other: 'Mancano {{count}} giorni',
	nothingSpent: 'Nessuna spesa oggi',
	noIncome: 'Aggiungi le tue entrate per vedere quanto puoi spendere ogni giorno.',
	addIncome: 'Aggiungi un’entrata',
	stateBalance: 'Oppure indica quanto ti resta',
	note: {
		onPlan: 'In linea con il piano. Ciò che non spendi resta per i prossimi giorni.',
		short: 'Ti mancano {{amount}} per arrivare a fine mese ({{date}})',
		closingUnder: 'Chiudi con {{amount}} di margine.',
		closingOver: 'Chiudi con {{amount}} di troppo.',
		closingEven: 'Chiudi esattamente nel budget.',
		tomorrowStarts: 'Domani parti da {{amount}}.',
		monthEnds: 'Il mese si chiude a {{amount}}.',
		fromTomorrow: 'Da domani: {{amount}}',
		billSetAside: '{{name}}: {{amount}} in scadenza oggi, già accantonati.',
		abovePlan: {
			spending: '{{amount}} sopra il piano: finora hai speso meno.',
			bills: '{{amount}} sopra il piano: le spese fisse sono scese.',
			income: '{{amount}} sopra il piano: è arrivata un’entrata extra.',
			deposit: '{{amount}} sopra il piano: hai versato meno in cassaforte.',
			adjustment: '{{amount}} sopra il piano: il saldo è stato rettificato al rialzo.',
			notLogged: '{{amount}} sopra il piano: alcuni giorni non sono stati registrati.',
			payDay: '{{amount}} sopra il piano: il giorno di paga è cambiato.',
		},
		belowPlan: {
			spending: '{{amount}} sotto il piano: finora hai speso di più.',
			bills: '{{amount}} sotto il piano: le spese fisse sono salite.',
			income: '{{amount}} sotto il piano: le entrate sono scese.',
			deposit: '{{amount}} sotto il piano: hai versato in cassaforte.',
			adjustment: '{{amount}} sotto il piano: il saldo è stato rettificato al ribasso.',
			notLogged: '{{amount}} sotto il piano: alcuni giorni non sono stati registrati.',
			payDay: '{{amount}} sotto il piano: il giorno di paga è cambiato.',
		},
		lowBalance: 'Dopo le modifiche di oggi restano solo {{amount}} fino a fine mese ({{date}})',
	},
	closeMonth: {
		action: 'Chiudi {{month}}',
		surplus: 'È finito con un avanzo di {{amount}}.',
		deficit: 'Alla fine mancavano {{amount}}.',
	},
	gap: {
		action: 'Correggi il mio saldo',
		message: 'Per un po’ non hai registrato nulla: la cifra potrebbe essere troppo alta.',
	},
	missingRate: {
		action: 'Inserisci il cambio',
		message: '{{name}} ({{amount}}) non conta finché manca il cambio.',
		none: 'Niente è in attesa di un cambio.',
	},
	allEntries: 'Vedi tutte le voci ({{count}})',
	beforeSetup: {
		action: 'Controlla la data del telefono',
		message:
			'Indica {{date}}, ma Evenday è stata configurata in data {{setupDate}}, quindi la cifra è ferma. Se la data è giusta, cancella tutti i dati in Impostazioni e ricomincia.',
	},
};
