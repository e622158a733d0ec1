import type { Translation } from '../../translation';
import type { currencyMessages as english } from '../en/currency';

export const currencyMessages: Translation<typeof english> = {
	intro: 'Budget, Verlauf und Nettovermögen werden in dieser Währung geführt. Wähle eine andere, um zu sehen, was aus dem heutigen Betrag wird.',
	newCurrency: 'Neue Währung',
	rate: 'Kurs bestätigen',
	preview: {
		title: 'Heute noch verfügbar',
		before: 'statt {{amount}}',
	},
	explanation:
		'Dieser eine Kurs rechnet dein Budget und den ganzen Verlauf um. Einträge in {{currency}} behalten ihren eigenen Betrag. Wiederkehrendes, Geldbörsen und dein Erspartes im Tresor behalten ihre Währung. Vorher wird eine Sicherheitskopie angelegt.',
	confirm: 'Zu {{currency}} wechseln',
	converting: 'Wird umgerechnet …',
	changed: 'Deine Hauptwährung ist jetzt {{currency}}',
	cannotUndo:
		'Deine Daten haben sich seitdem geändert. Das lässt sich nicht mehr rückgängig machen.',
};
