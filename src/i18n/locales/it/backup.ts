import type { Translation } from '../../translation';
import type { backupMessages as english } from '../en/backup';

export const backupMessages: Translation<typeof english> = {
	title: 'Backup',
	status: {
		current: 'Backup aggiornato',
		uploading: 'Backup in corso…',
		waiting: 'Ancora nessun backup',
		paused: 'Backup in pausa',
		notConnected: 'Backup non collegato',
		off: 'Backup disattivati',
	},
	activeDetail: 'Dopo ogni modifica viene salvata una copia sul tuo {{provider}}.',
	offDetail: 'Le nuove modifiche restano solo su questo telefono. Se lo perdi, andranno perse.',
	automatic: 'Backup automatico',
	lastBackup: 'Ultimo backup',
	noneYet: 'Ancora nessuno',
	retention:
		'Evenday conserva l’ultima copia, una al giorno per due settimane e una al mese per un anno.',
	connect: 'Collega {{provider}}',
	disconnect: 'Scollega {{provider}}',
	connected: '{{provider}} è collegato',
	offer: 'Backup automatico e gratuito, se perdi il telefono.',
	pausedSince: 'Le modifiche dal giorno {{date}} sono senza backup.',
	usePhoneData: 'Usa i dati di questo telefono',
	usePhoneDataDetail: 'Diventano il backup più recente',
	phoneDataKept: 'Dati del telefono mantenuti',
	deleteAll: 'Elimina tutte le copie nel cloud',
	deleteAllQuestion:
		'Eliminare tutti i backup di Evenday su {{provider}}, anche quelli di altri telefoni? Non si può annullare. Questo telefono mantiene i suoi dati e i backup vengono disattivati.',
	copiesDeleted: 'Copie eliminate',
	problems: {
		iCloudOff:
			'iCloud non è disponibile. Nelle Impostazioni del telefono, accedi a iCloud e attiva iCloud Drive per Evenday.',
		notConnected:
			'I backup vanno in una cartella nascosta del tuo {{provider}}. Evenday non vede gli altri tuoi file.',
		signInExpired: 'Evenday non ha più accesso a {{provider}}. Collegalo di nuovo.',
		signInFailed: 'L’accesso a {{provider}} non è riuscito. Riprova più tardi.',
		offline: '{{provider}} non è raggiungibile. Controlla la connessione.',
		storageFull: 'Il tuo {{provider}} è pieno. Libera spazio e riprova.',
		phoneFull: 'Impossibile salvare la copia. Libera spazio sul telefono e riprova.',
		serviceUnavailable: '{{provider}} non risponde. Riprova tra qualche minuto.',
		fileNotFound: 'Questa copia non è più su {{provider}}. Scegline un’altra.',
		downloadPending:
			'{{provider}} sta ancora scaricando questa copia. Resta online e riprova tra un minuto.',
		recordsDamaged: 'I dati danneggiati non sostituiscono mai l’ultimo backup.',
		recordsUnreadable: 'Impossibile leggere i dati su questo telefono. Riprova o riavvialo.',
		recordsTooLarge:
			'I tuoi dati superano il limite di {{maxSize}} per un backup. Esportali in CSV per tenerne una copia.',
	},
	restore: {
		band: 'Ripristina',
		title: 'Ripristina da un backup',
		olderCopy: 'Ripristina una copia precedente',
		fromFile: 'Ripristina da un file',
		fromFileDetail: 'Un’esportazione JSON da iPhone o Android',
		file: 'File',
		safetyCopy: 'Torna ai dati precedenti',
		safetyCopyDetail: 'Copia di sicurezza: {{time}}',
		safetyCopyRestored: 'Dati precedenti ripristinati',
		restored: 'Backup ripristinato',
		failed: 'Il ripristino non è riuscito e nulla è cambiato. Controlla lo spazio libero e riprova.',
		checking: 'Verifica del backup…',
		restoring: 'Ripristino in corso…',
		noCopies: 'Nessun backup trovato',
		noCopiesDetail: 'Controlla che sia l’account {{provider}} che usavi prima.',
		otherAccount: 'Usa un altro account',
		thisPhone: 'Questo telefono',
		otherInstall: 'Dati precedenti o altro telefono',
		latest: 'Backup più recente',
		copyDetail_one: '{{entries}} voce · {{size}}',
		copyDetail_other: '{{entries}} voci · {{size}}',
		showOlder_one: 'Mostra {{count}} copia precedente',
		showOlder_other: 'Mostra {{count}} copie precedenti',
		deleteGroup_one: 'Elimina questa copia',
		deleteGroup_other: 'Elimina queste copie',
		deleteGroupQuestion_one: 'Eliminare {{count}} copia da {{provider}}? Non si può annullare.',
		deleteGroupQuestion_other:
			'Eliminare {{count}} copie da {{provider}}? Non si può annullare.',
		listTitle: 'I tuoi backup',
		safetyCopyQuestion:
			'Tutto ciò che hai aggiunto o modificato dopo la copia di sicurezza ({{time}}) sparirà dall’app. I dati attuali diventano la nuova copia di sicurezza.',
		safetyCopyConfirm: 'Torna indietro',
	},
	size: {
		kilobytes: '{{value}} kB',
		megabytes: '{{value}} MB',
	},
	conflict: {
		found: 'Trovato un altro backup',
		foundDetail: '{{time}} · Confrontalo con questo telefono.',
		title: 'Scegli i dati',
		intro: 'Su questo telefono ci sono già dei dati. Il backup li sostituirebbe tutti.',
		entries: 'Voci',
		latestEntry: 'Ultima voce',
		noEntry: 'Nessuna',
		useBackup: 'Usa il backup',
		footnote:
			'In ogni caso non perdi nulla: il backup resta dov’è e il ripristino si può annullare.',
	},
	refusals: {
		empty: 'Questo file è vuoto.',
		tooLarge: 'Questo file supera il limite di {{maxSize}}.',
		tooDeep: 'Questo file ha troppi livelli per essere un backup di Evenday.',
		truncated: 'Questo backup è incompleto: manca la fine.',
		foreign: 'Questo file non è un backup di Evenday.',
		newerVersion:
			'Questo backup viene da una versione più recente di Evenday. Aggiorna prima l’app.',
		malformed: 'Questo backup contiene un valore non valido.',
		brokenReference:
			'Questo backup rimanda a una categoria, un portafoglio o un altro elemento mancante.',
		duplicateId: 'Questo backup contiene due volte lo stesso elemento.',
		periodsNotContiguous: 'I mesi di questo backup si sovrappongono o non sono consecutivi.',
	},
	nothingChanged: 'Su questo telefono non è cambiato nulla.',
	refusalLocation: 'Posizione: {{path}}',
	damage: {
		title: 'Alcuni dati sono danneggiati',
		months: 'Le voci di {{months}} non sono leggibili.',
		rolledBack: 'Le ultime modifiche sono andate perse. Ultimo salvataggio integro: {{time}}.',
		repair: 'Ripara dal backup',
		repaired: 'Dati riparati',
		repairUnavailable:
			'Nessun backup corrisponde alle voci danneggiate. Ripristina una copia intera o continua senza.',
		accept: 'Continua senza questi dati',
		acceptQuestion:
			'Continuare senza i dati danneggiati? I backup esistenti restano e ne verranno creati di nuovi.',
		restoreAll: 'Ripristina una copia intera',
	},
	recovery: {
		unreadable: {
			title: 'Impossibile aprire i tuoi dati',
			detail: 'La memoria del telefono non ha risposto. Non è stato eliminato nulla. Riprova o riavvia il telefono.',
		},
		damaged: {
			title: 'I tuoi dati sono danneggiati',
			detail: 'Evenday non riesce a leggere i suoi file su questo telefono e non li ha modificati. Con un backup o un file esportato recuperi i tuoi dati.',
		},
		newerVersion: {
			title: 'Aggiorna Evenday',
			detail: 'I tuoi dati vengono da una versione più recente di Evenday. Sono intatti e si apriranno dopo l’aggiornamento.',
		},
		erase: 'Cancella e ricomincia',
		eraseQuestion:
			'Cancellare i dati di Evenday da questo telefono? Non si può annullare. I backup nel cloud restano.',
		eraseConfirm: 'Cancella',
	},
	export: {
		title: 'Esporta',
		json: {
			band: 'Tutto',
			detail: 'Voci, ricorrenti, portafogli, cassaforte, attività e impostazioni in un solo file. “Ripristina da un file” lo rilegge su iPhone o Android.',
			action: 'Esporta in JSON',
		},
		csv: {
			band: 'Per un foglio di calcolo',
			detail: 'Una riga per ogni voce, con data, importo, categoria e nota. Si apre in Excel, Numbers o Fogli Google.',
			action: 'Esporta in CSV',
		},
		preparing: 'Preparazione del file…',
		unlock: 'L’esportazione fa parte di Premium',
		unlockDetail: 'Backup nel cloud e ripristino sono sempre gratuiti.',
		footnote: 'I file esportati non sono cifrati. Chi ne riceve uno può leggerlo.',
		failed: 'Impossibile creare il file. Controlla lo spazio libero e riprova.',
		damaged:
			'Alcune voci non sono leggibili e il file sarebbe incompleto. Riparale prima in Backup.',
	},
};
