import type { Translation } from '../../translation';
import type { walletsMessages as english } from '../en/wallets';

export const walletsMessages: Translation<typeof english> = {
	title: 'Portafogli',
	empty: 'Tieni il denaro estero in un portafoglio e spendilo al tuo cambio, senza toccare il budget di oggi.',
	add: 'Aggiungi un portafoglio',
	new: 'Nuovo portafoglio',
	edit: 'Modifica portafoglio',
	namePlaceholder: 'Contanti per le vacanze',
	currencyFixed: 'La valuta di un portafoglio è fissa dopo il primo movimento.',
	totalCost: 'Totale ai tuoi cambi',
	howToPay:
		'Per spendere da un portafoglio, sceglilo in “{{paidFrom}}” quando registri la spesa. Il budget di oggi non cambia.',
	balance: 'Saldo',
	cost: 'Al tuo cambio',
	averageRate: 'Cambio medio',
	noMovements: 'Ancora niente. Fai una ricarica per iniziare.',
	actions: {
		transferIn: 'Ricarica',
		extra: 'Denaro extra',
		transferOut: 'Preleva',
	},
	types: {
		transferIn: 'Ricarica',
		extra: 'Denaro extra',
		transferOut: 'Prelievo',
	},
	sent: 'Importo inviato',
	received: 'Importo ricevuto',
	hints: {
		transferIn: 'Includi le commissioni nell’importo inviato per avere il cambio reale.',
		extra: 'Contanti trovati o un regalo.',
		transferOut: 'Il denaro non usato esce al prezzo che ti è costato.',
	},
	yourRate: 'Il tuo cambio: {{rate}}',
	countsAs: 'Vale {{amount}}',
	wholeBalance: 'Tutto: {{amount}}',
	movedOut: 'Prelevato: {{amount}}',
	source: {
		transferIn: 'Da',
		transferOut: 'A',
		other: 'Altro denaro',
		budget: 'Budget del mese',
	},
	budgetEffect: {
		transferIn: 'Riduce il budget giornaliero da domani.',
		transferOut: 'Aumenta il budget giornaliero da domani.',
	},
	archive: {
		section: 'Archiviati',
		action: 'Archivia questo portafoglio',
		done: 'Portafoglio “{{name}}” archiviato',
		notice: 'Questo portafoglio è archiviato. Lo storico resta.',
		bringBack: 'Riattiva',
	},
};
