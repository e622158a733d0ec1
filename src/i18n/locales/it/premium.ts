import type { Translation } from '../../translation';
import type { premiumMessages as english } from '../en/premium';

export const premiumMessages: Translation<typeof english> = {
	title: 'Premium',
	headline: 'Paghi una volta, resta tuo',
	pitch: 'Niente abbonamento, account o pubblicità.',
	ownedHeadline: 'Hai Premium',
	owned: 'Grazie. Qui sotto è tutto sbloccato.',
	reasons: {
		recurringItems:
			'La versione gratuita include {{recurringItems}} voci ricorrenti. La tua resta in attesa e si salva dopo l’acquisto.',
		categories:
			'La versione gratuita include {{categories}} categorie. La tua resta in attesa e si salva dopo l’acquisto.',
		history:
			'La versione gratuita mostra gli ultimi {{historyMonths}} mesi. Quelli precedenti sono ancora tutti qui.',
		prices: 'Le quotazioni automatiche sono incluse in Premium. Senza, inserisci tu il valore di ogni attività.',
		export: 'L’esportazione è inclusa in Premium. Backup e ripristino sono sempre gratuiti.',
		widgets:
			'I widget sono gratuiti per i primi {{trialDays}} giorni. Con Premium restano per sempre.',
	},
	included: 'Cosa include',
	features: {
		recurringItems: {
			title: 'Voci ricorrenti illimitate',
			detail: 'Ogni entrata e spesa fissa a sé',
		},
		categories: {
			title: 'Categorie illimitate',
			detail: 'Organizza le spese a modo tuo',
		},
		history: {
			title: 'Storico illimitato',
			detail: 'Consulta e cerca in tutti i mesi',
		},
		prices: {
			title: 'Quotazioni automatiche',
			detail: 'Per le tue azioni e cripto',
		},
		export: {
			title: 'Esportazione',
			detail: 'I tuoi dati in JSON o CSV',
		},
		widgets: {
			title: 'Widget',
			detail: 'Nella schermata Home e in quella di blocco',
		},
	},
	purchase: 'Acquista Premium',
	restore: 'Ripristina acquisto',
	status: {
		waiting: 'In attesa dello store…',
		cancelled: 'Acquisto annullato. Nessun addebito.',
		unconfirmed:
			'Lo store non ha ancora confermato l’acquisto. Premium si sblocca appena arriva la conferma.',
		nothingToRestore:
			'Nessun acquisto trovato. Controlla di usare l’account con cui l’hai fatto.',
	},
	storeFailed: 'Lo store non ha completato l’operazione. Controlla la connessione e riprova.',
	unavailable: 'Gli acquisti non sono disponibili in questa versione di Evenday.',
	footnote:
		'Lo store mostra il prezzo prima del pagamento. Budget di oggi, cassaforte, portafogli e backup sono sempre gratuiti.',
};
