import type { Translation } from '../../translation';
import type { runwayMessages as english } from '../en/runway';

export const runwayMessages: Translation<typeof english> = {
	title: 'Autonomia',
	label: 'Senza nuove entrate',
	lastsUntil: 'Fine autonomia: {{date}}',
	days_one: '{{days}} giorno',
	days_other: '{{days}} giorni',
	status: {
		notEnoughData: 'Dati insufficienti',
		noAssets: 'Nessuna attività inclusa',
		unlimited: 'Nessuna fine in vista',
	},
	missingDays_one:
		'Registra le spese ancora per {{count}} giorno per vedere quanto dura il tuo denaro.',
	missingDays_other:
		'Registra le spese ancora per {{count}} giorni per vedere quanto dura il tuo denaro.',
	progress: 'Giorni registrati',
	hints: {
		noAssets: 'Includi un’attività qui sotto per vedere quanto dura il tuo denaro.',
		unlimited: 'Con le tue spese recenti, il denaro dura più di 100 anni.',
	},
	average: {
		title: 'Come si calcola la media',
		everyday: 'Spese quotidiane',
		everydayHint: '{{amount}} in {{days}} giorni registrati',
		billsHint: '{{amount}} nei {{days}} giorni del mese',
		total: 'Media al giorno',
		note: 'Copre fino a 30 giorni prima di oggi, con le spese dai portafogli e al netto dei rimborsi.',
	},
	target: {
		title: 'Far durare il denaro',
		date: 'Fino al',
		placeholder: 'Scegli una data',
		required: 'Spesa massima al giorno',
		requiredHint: 'Spese fisse incluse',
		afterBills: 'Al giorno dopo le spese fisse',
		billsExceed: 'Le sole spese fisse superano questa cifra di {{amount}} al giorno.',
	},
	included: 'Attività incluse',
	empty: 'Aggiungi i risparmi o gli investimenti di cui potresti vivere.',
};
