import type { Translation } from '../../translation';
import type { premiumMessages as english } from '../en/premium';

export const premiumMessages: Translation<typeof english> = {
	title: 'Premium',
	headline: 'Einmal zahlen, für immer nutzen',
	pitch: 'Kein Abo, kein Konto und keine Werbung.',
	ownedHeadline: 'Du hast Premium',
	owned: 'Danke. Alles hier ist freigeschaltet.',
	reasons: {
		recurringItems:
			'Die Gratisversion erlaubt {{recurringItems}} wiederkehrende Posten. Deine Eingabe bleibt erhalten und wird nach dem Kauf gespeichert.',
		categories:
			'Die Gratisversion erlaubt {{categories}} Kategorien. Deine Eingabe bleibt erhalten und wird nach dem Kauf gespeichert.',
		history:
			'Die Gratisversion zeigt die letzten {{historyMonths}} Monate. Deine früheren Monate sind alle noch da.',
		prices: 'Aktuelle Kurse gehören zu Premium. Ohne Premium trägst du den Wert jeder Anlage selbst ein.',
		export: 'Der Export gehört zu Premium. Backup und Wiederherstellung sind immer kostenlos.',
		widgets:
			'Widgets sind in den ersten {{trialDays}} Tagen kostenlos. Mit Premium bleiben sie dauerhaft.',
	},
	included: 'Das ist enthalten',
	features: {
		recurringItems: {
			title: 'Beliebig viele wiederkehrende Posten',
			detail: 'Alle Einnahmen und Fixkosten einzeln',
		},
		categories: {
			title: 'Beliebig viele Kategorien',
			detail: 'Ordne Ausgaben, wie du willst',
		},
		history: {
			title: 'Unbegrenzter Verlauf',
			detail: 'Jeden Monat ansehen und durchsuchen',
		},
		prices: {
			title: 'Aktuelle Kurse',
			detail: 'Für deine Aktien und Kryptowerte',
		},
		export: {
			title: 'Export',
			detail: 'Deine Daten als JSON oder CSV',
		},
		widgets: {
			title: 'Widgets',
			detail: 'Auf Home- und Sperrbildschirm',
		},
	},
	purchase: 'Premium kaufen',
	restore: 'Kauf wiederherstellen',
	status: {
		waiting: 'Warten auf den Store …',
		cancelled: 'Kauf abgebrochen. Es wurde nichts berechnet.',
		unconfirmed:
			'Der Store hat den Kauf noch nicht bestätigt. Danach wird Premium sofort freigeschaltet.',
		nothingToRestore:
			'Kein Kauf gefunden. Prüfe, ob du das Store-Konto nutzt, mit dem du gekauft hast.',
	},
	storeFailed:
		'Der Store konnte das nicht abschließen. Prüfe die Verbindung und versuche es erneut.',
	unavailable: 'In dieser Version von Evenday sind keine Käufe möglich.',
	footnote:
		'Der Store zeigt den Preis, bevor du zahlst. Tagesbudget, Tresor, Geldbörsen und Backup sind immer kostenlos.',
};
