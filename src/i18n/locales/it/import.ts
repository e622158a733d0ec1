import type { Translation } from '../../translation';
import type { importMessages as english } from '../en/import';

export const importMessages: Translation<typeof english> = {
	title: 'Importa',
	chooseFile: 'Scegli un file CSV',
	intro: {
		source: {
			title: 'Porta con te lo storico',
			detail: 'Usa un file CSV della tua banca, di un’altra app di budget o di Evenday.',
		},
		preview: {
			title: 'Prima controlla',
			detail: 'Vedi ogni riga e i totali prima di salvare.',
		},
		duplicates: {
			title: 'Niente conta due volte',
			detail: 'Le righe che corrispondono a voci, stipendio o spese fisse sono deselezionate.',
		},
		limits: 'Il file viene letto su questo telefono e non viene mai inviato. Può avere fino a {{maxRows}} righe e {{maxMegabytes}} MB.',
	},
	progress: {
		reading: 'Lettura del file',
		saving: 'Importazione in corso',
	},
	readFailed: 'Impossibile leggere il file. Salvalo su questo telefono e riprova.',
	refusals: {
		fileTooLarge: 'Questo file supera i {{maxMegabytes}} MB. Esporta un periodo più breve.',
		tooManyRows: 'Questo file ha più di {{maxRows}} righe. Esporta un periodo più breve.',
		rowTooLong:
			'La riga {{row}} è troppo lunga per essere un movimento. Controlla che sia un file CSV.',
		encodingUnsupported:
			'Questo file non è un testo leggibile. Salvalo come CSV (UTF-8) e riprova.',
		quoteUnclosed:
			'Non è un file CSV valido: nella riga {{row}} ci sono virgolette non chiuse. Esportalo di nuovo come CSV.',
		noRows: 'Questo file non contiene movimenti. Scegline un altro.',
		noTable:
			'Nessuna tabella con date e importi trovata. Scegli un file CSV, non un PDF o un file Excel.',
	},
	rowNumber: 'Riga {{row}}',
	moneyOut: 'Uscite',
	moneyIn: 'Entrate',
	questions: {
		title_one: 'Una domanda',
		title_other: 'Qualche domanda',
		dateOrder: 'Che data è “{{value}}”?',
		decimalMark: 'Quanto vale “{{value}}”?',
		sign: 'Gli importi come “{{value}}” sono uscite o entrate?',
		hint: 'Il file si può leggere in più modi. La tua risposta vale per tutte le righe.',
	},
	dateOrders: {
		dayFirst: 'Prima il giorno',
		monthFirst: 'Prima il mese',
		yearFirst: 'Prima l’anno',
	},
	decimalMarks: {
		dot: 'Punto decimale',
		comma: 'Virgola decimale',
	},
	format: {
		band: 'Formato',
		dateOrder: 'Date',
		decimalMark: 'Numeri',
		sign: 'Importi positivi',
		currency: 'Valuta del file',
	},
	columns: {
		title: 'Colonne e formato',
		band: 'Colonne',
		unnamed: 'Colonna {{number}}',
		none: 'Nessuna',
		hint: 'Scegli una colonna per l’importo, oppure una per le uscite e una per le entrate.',
		apply: 'Aggiorna l’anteprima',
	},
	roles: {
		date: 'Data',
		amount: 'Importo',
		debit: 'Uscite',
		credit: 'Entrate',
		direction: 'Dare o avere',
		note: 'Nota',
		memo: 'Seconda nota',
		category: 'Categoria',
		currency: 'Valuta',
	},
	preview: {
		title: 'Anteprima',
		groups: 'Righe da mostrare',
		selectAll: 'Seleziona tutto',
		empty: 'Nessuna riga è leggibile. Controlla le righe saltate o cambia le colonne.',
		nothingSelected: 'Niente da importare',
		submit_one: 'Importa {{total}} voce',
		submit_other: 'Importa {{total}} voci',
		addCategories_one: 'Aggiungi {{count}} categoria',
		addCategories_other: 'Aggiungi {{count}} categorie',
		excessCategories_one:
			'{{count}} categoria supera il tuo limite. Le sue voci restano senza categoria.',
		excessCategories_other:
			'{{count}} categorie superano il tuo limite. Le loro voci restano senza categoria.',
		selected: 'Selezionate',
		possibleBillPart: 'Deseleziona se è già inclusa in “{{name}}”',
	},
	groups: {
		counted: {
			label: 'Nuove',
			detail: 'Contano nel tuo budget, ognuna alla propria data.',
		},
		historyOnly: {
			label: 'Solo nello storico',
			detail: 'Non cambiano nessuna cifra. Precedono la configurazione o l’ultimo saldo indicato, oppure sono di un mese chiuso.',
		},
		matched: {
			label: 'Già presenti',
			detail: 'Evenday sembra averle già. Seleziona quelle che sono pagamenti distinti.',
		},
	},
	matches: {
		imported: 'Già importata',
		entry: 'Registrata ({{date}}): {{amount}}',
		recurring: 'Ricorrente: {{name}}, {{amount}}',
		vault: 'Movimento in cassaforte ({{date}})',
		wallet: 'Trasferimento del portafoglio ({{date}})',
		billPart: 'Probabilmente inclusa in “{{name}}” ({{amount}})',
	},
	skippedRows: 'Righe saltate',
	skipReasons: {
		dateMissing: 'Nessuna data',
		dateInvalid: 'Data non riconosciuta',
		dateOutOfRange: 'Data troppo lontana',
		amountMissing: 'Nessun importo',
		amountInvalid: 'Importo non riconosciuto',
		amountZero: 'Importo pari a zero',
		amountTooLarge: 'Importo troppo alto',
		currencyUnknown: 'Valuta sconosciuta',
		directionUnknown: 'Non è chiaro se uscita o entrata',
		transfer: 'Trasferimento tra conti',
		unsettled: 'In sospeso o annullata',
		balance: 'Saldo o totale',
	},
	rates: {
		title_one: 'Cambio',
		title_other: 'Cambi',
		message:
			'Le righe in un’altra valuta vengono convertite in {{currency}} una sola volta, al cambio che confermi qui.',
	},
	result: {
		headline_one: '{{total}} voce importata',
		headline_other: '{{total}} voci importate',
		counted: 'Contate nel budget',
		unselected: 'Non selezionate',
		categories: 'Nuove categorie',
		historyLimit:
			'Anche le voci precedenti al giorno {{date}} sono salvate. Puoi vederle con Premium.',
		done: 'Fine',
		toast: 'File importato',
	},
	share: '{{part}} di {{total}}',
};
