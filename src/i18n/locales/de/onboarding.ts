import type { Translation } from '../../translation';
import type { onboardingMessages as english } from '../en/onboarding';

export const onboardingMessages: Translation<typeof english> = {
	tagline: 'Eine Zahl: wie viel du heute ausgeben kannst.',
	privacy: 'Kein Konto, keine Werbung. Deine Daten bleiben auf diesem Handy.',
	start: 'Neu beginnen',
	restore: 'Backup wiederherstellen',
	progress: 'Schritt {{step}} von {{total}}',
	salary: 'Gehalt',
	skip: 'Überspringen',
	income: {
		title: 'Dein Einkommen',
		description: 'Was landet an jedem Zahltag netto auf deinem Konto?',
		label: 'Nettoeinkommen',
		nextPayDay: 'Nächster Zahltag',
		monthlyHint: 'Dein Budgetmonat beginnt am Zahltag, spätestens am 28.',
		weeklyHint: 'Dein Budgetmonat beginnt am 1. und zählt jeden Zahltag darin.',
		none: 'Ich habe kein festes Einkommen',
	},
	bills: {
		title: 'Deine Fixkosten',
		description:
			'Miete, Versicherungen, Abos: Eine Summe genügt. Sie wird zuerst zurückgelegt, aufteilen kannst du sie später.',
		label: 'Fixkosten pro Monat',
	},
	savings: {
		title: 'Dein Erspartes',
		description:
			'Was du schon gespart hast, kommt in deinen Tresor. Das Budget dieses Monats bleibt unberührt.',
		label: 'Vorhandenes Erspartes',
	},
	balance: {
		title: 'Was noch übrig ist',
		description:
			'Wie viel kannst du nach Abzug der Fixkosten bis einschließlich {{date}} noch ausgeben?',
		label: 'Noch verfügbar',
		hint: 'Vorausgefüllt mit dem Anteil der restlichen Tage. Ändere ihn, wenn du es genauer weißt.',
	},
	result: {
		title: 'Alles bereit',
		description:
			'Gibst du weniger aus, steigt dein Budget für die nächsten Tage. Gibst du mehr aus, sinkt es.',
		label: 'Heute verfügbar',
		basis_one: '{{pool}} für {{count}} Tag',
		basis_other: '{{pool}} für {{count}} Tage',
		finish: 'Ersten Tag beginnen',
	},
};
