import type { Translation } from '../../translation';
import type { notificationsMessages as english } from '../en/notifications';

export const notificationsMessages: Translation<typeof english> = {
	previewCaption: 'Anteprima: domani, se oggi non spendi altro',
	footnote:
		'Le notifiche sono create su questo telefono, senza server. Possono mostrare importi sulla schermata di blocco.',
	permission: {
		missing: 'Non riceverai nulla finché non consenti le notifiche di Evenday.',
		openSettings: 'Apri le impostazioni di sistema',
		allow: 'Consenti le notifiche',
		failed: 'Non ha funzionato. Consenti le notifiche di Evenday nelle impostazioni del telefono.',
	},
	morning: {
		name: 'Avviso del mattino',
		hint: 'Quanto puoi spendere, ogni giorno alle {{time}}',
	},
	weekly: {
		name: 'Riepilogo settimanale',
		hint: 'Giorni entro e oltre il budget e la tua autonomia, il lunedì alle {{time}}',
		title: 'La tua settimana: {{range}}',
		allUnder_one: '{{count}} giorno nel budget, nessuno oltre.',
		allUnder_other: '{{count}} giorni nel budget, nessuno oltre.',
		allOver_one: '{{count}} giorno oltre il budget.',
		allOver_other: '{{count}} giorni oltre il budget.',
		mixed_one: '{{count}} giorno nel budget, {{overDayCount}} oltre.',
		mixed_other: '{{count}} giorni nel budget, {{overDayCount}} oltre.',
	},
	over: {
		name: 'Avviso di sforamento',
		hint: 'Quando superi il budget di oggi, al massimo una volta al giorno',
		title: '{{amount}} oltre il budget di oggi',
		short: 'Questo mese mancano {{amount}}.',
	},
	runway: {
		shorter: 'Autonomia: {{days}}, {{difference}} in meno.',
		longer: 'Autonomia: {{days}}, {{difference}} in più.',
		unchanged: 'Autonomia: {{days}}, invariata.',
		noBaseline: 'Autonomia: ora {{days}}.',
		notEnoughData: 'Autonomia: dati ancora insufficienti.',
		noAssets: 'Autonomia: nessuna attività inclusa.',
		unlimited: 'Autonomia: nessuna fine in vista.',
	},
};
