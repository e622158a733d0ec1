import type { Translation } from '../../translation';
import type { expensesMessages as english } from '../en/expenses';

export const expensesMessages: Translation<typeof english> = {
	links: {
		recurring: 'Wiederkehrend',
		categories: 'Kategorien',
		wallets: 'Geldbörsen',
	},
	search: 'Notiz, Kategorie, Betrag',
	filter: 'Nach Kategorie filtern',
	allCategories: 'Alle',
	upcoming: 'Geplant · {{date}}',
	empty: 'Noch nichts erfasst.',
	logFirst: 'Erste Ausgabe erfassen',
	noMatch: 'Kein Eintrag passt zu deiner Suche.',
	showAll: 'Alle Einträge anzeigen',
	locked: {
		action: 'Ältere Einträge mit Premium ansehen',
		message:
			'Einträge vor dem {{date}} bleiben erhalten, erscheinen aber nicht in Liste und Suche.',
	},
};
