import type { Translation } from '../../translation';
import type { walletsMessages as english } from '../en/wallets';

export const walletsMessages: Translation<typeof english> = {
	title: 'Geldbörsen',
	empty: 'Leg Geld fürs Ausland in eine Geldbörse und gib es zu deinem Kurs aus, ohne dein Tagesbudget zu ändern.',
	add: 'Geldbörse hinzufügen',
	new: 'Neue Geldbörse',
	edit: 'Geldbörse bearbeiten',
	namePlaceholder: 'Urlaubskasse',
	currencyFixed: 'Die Währung einer Geldbörse steht nach der ersten Bewegung fest.',
	totalCost: 'Zu deinen Kursen',
	howToPay:
		'Wähle die Geldbörse beim Erfassen einer Ausgabe unter „{{paidFrom}}“. Dein Tagesbudget bleibt gleich.',
	balance: 'Saldo',
	cost: 'Zu deinem Kurs',
	averageRate: 'Mittlerer Kurs',
	noMovements: 'Noch nichts da. Lade die Geldbörse auf, um zu starten.',
	actions: {
		transferIn: 'Aufladen',
		extra: 'Extrageld',
		transferOut: 'Entnehmen',
	},
	types: {
		transferIn: 'Aufladung',
		extra: 'Extrageld',
		transferOut: 'Entnahme',
	},
	sent: 'Gesendet',
	received: 'Erhalten',
	hints: {
		transferIn: 'Zähle Gebühren zum gesendeten Betrag, dann stimmt dein Kurs.',
		extra: 'Gefundenes Geld oder ein Geschenk.',
		transferOut: 'Übriges Geld verlässt die Geldbörse zu dem, was es dich gekostet hat.',
	},
	yourRate: 'Dein Kurs: {{rate}}',
	countsAs: 'Zählt als {{amount}}',
	wholeBalance: 'Alles: {{amount}}',
	movedOut: '{{amount}} entnommen',
	source: {
		transferIn: 'Von',
		transferOut: 'An',
		other: 'Anderes Geld',
		budget: 'Monatsbudget',
	},
	budgetEffect: {
		transferIn: 'Senkt dein Tagesbudget ab morgen.',
		transferOut: 'Erhöht dein Tagesbudget ab morgen.',
	},
	archive: {
		section: 'Archiviert',
		action: 'Geldbörse archivieren',
		done: '„{{name}}“ archiviert',
		notice: 'Diese Geldbörse ist archiviert. Ihr Verlauf bleibt erhalten.',
		bringBack: 'Zurückholen',
	},
};
