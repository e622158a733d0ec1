import type { Translation } from '../../translation';
import type { settingsMessages as english } from '../en/settings';

export const settingsMessages: Translation<typeof english> = {
	groups: {
		app: 'App',
		data: 'I tuoi dati',
		about: 'Informazioni su Evenday',
	},
	notifications: 'Notifiche',
	premiumActive: 'Attivo',
	freeVersion: 'Versione gratuita',
	backup: {
		off: 'Disattivato',
		notConnected: 'Non collegato',
		paused: 'In pausa',
		waiting: 'Ancora nessuno',
		current: 'Attivo',
	},
	import: 'Importa da CSV',
	export: 'Esporta',
	version: 'Versione',
	erase: {
		title: 'Cancella tutti i dati',
		question:
			'Cancellare tutti i dati su questo telefono? Non si può annullare. Le copie nel cloud restano; per eliminare anche quelle, apri prima Backup.',
		confirm: 'Cancella',
		failed: 'Impossibile cancellare i dati. Riprova.',
	},
	payDay: {
		longer_one: '{{count}} giorno in più',
		longer_other: '{{count}} giorni in più',
		shorter_one: '{{count}} giorno in meno',
		shorter_other: '{{count}} giorni in meno',
		nextStart: 'Il prossimo mese inizia',
		lateDay: 'Un mese inizia al più tardi il 28',
		footnote:
			'Lo stipendio mensile passa al nuovo giorno. Questo mese si allunga o si accorcia di conseguenza e copre tutte le spese fisse in scadenza. I mesi passati non cambiano.',
	},
	privacy: {
		title: 'Privacy',
		summary: 'Evenday non ha account, pubblicità né statistiche d’uso.',
		device: {
			title: 'I tuoi dati',
			body: 'Voci, budget, cassaforte e attività sono salvati su questo telefono, e un iPhone li include nel proprio backup. Il server di Evenday non li riceve mai. Un file importato viene letto sul telefono e un’esportazione va solo dove la invii tu.',
		},
		backup: {
			title: 'Backup',
			body: 'Con il backup attivo, le copie vanno direttamente da questo telefono al tuo iCloud o Google Drive, protette da quell’account; Evenday non aggiunge una propria password. Per Drive, il server di Evenday inoltra i token di accesso tra l’app e Google senza conservarli.',
		},
		market: {
			title: 'Cambi e quotazioni',
			body: 'Quando usi una seconda valuta, l’app chiede i cambi al server di Evenday, con una richiesta uguale per tutti. Con Premium invia anche i simboli delle tue azioni e cripto, mai le quantità. Come ogni server, vede l’indirizzo IP del telefono.',
		},
		surfaces: {
			title: 'Fuori dall’app',
			body: 'Notifiche, widget e orologio ricevono le cifre da questo telefono e possono mostrarle anche quando è bloccato. Ciò che dici a un assistente vocale è trattato dal suo produttore.',
		},
		purchases: {
			title: 'Acquisti',
			body: 'Il pagamento è gestito dallo store. Evenday sa solo se hai Premium.',
		},
		deletion: {
			title: 'Eliminare i dati',
			body: '“Cancella tutti i dati” in Impostazioni rimuove i dati da questo telefono. Le copie nel cloud restano finché non le elimini in Backup.',
		},
	},
};
