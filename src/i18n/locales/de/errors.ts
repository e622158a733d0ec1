import type { Translation } from '../../translation';
import type { errorsMessages as english } from '../en/errors';

export const errorsMessages: Translation<typeof english> = {
	saveFailed:
		'Speichern hat nicht geklappt, es wurde nichts geändert. Prüfe den freien Speicher und versuche es erneut.',
	readFailed: 'Diese Daten konnten nicht gelesen werden.',
	unexpected: 'Hier ist etwas schiefgelaufen. Deine Daten sind sicher.',
	amount: {
		empty: 'Gib einen Betrag ein.',
		malformed: 'Das ist kein Betrag. Verwende Ziffern und ein Dezimalzeichen.',
		zero: 'Der Betrag muss größer als null sein.',
		negative: 'Der Betrag darf nicht negativ sein.',
		tooLarge: 'Der Betrag darf höchstens {{limit}} sein.',
		tooPrecise: 'Verwende höchstens zwei Nachkommastellen.',
		notWhole: 'Beträge in {{currency}} haben keine Nachkommastellen.',
		divisionByZero: 'Durch null lässt sich nicht teilen.',
	},
	decimal: {
		empty: 'Gib eine Zahl ein.',
		malformed: 'Das ist keine Zahl. Verwende Ziffern und ein Dezimalzeichen.',
		zero: 'Die Zahl muss größer als null sein.',
		negative: 'Die Zahl darf nicht negativ sein.',
		tooLarge: 'Diese Zahl ist zu groß.',
		tooPrecise: 'Diese Zahl hat zu viele Nachkommastellen.',
	},
	recordNotFound: 'Diesen Eintrag gibt es nicht mehr.',
	nameBlank: 'Gib einen Namen ein.',
	nameTooLong: 'Ein Name darf höchstens {{maxNameLength}} Zeichen haben.',
	nameDuplicate: 'Dieser Name ist schon vergeben.',
	noteTooLong: 'Eine Notiz darf höchstens {{maxNoteLength}} Zeichen haben.',
	dateInvalid: 'Wähle ein gültiges Datum ab 1990.',
	dateTooFarAhead: 'Wähle ein Datum in den nächsten zwei Jahren.',
	dayOfMonthInvalid: 'Wähle einen Tag von 1 bis 31.',
	rateRequired: 'Gib den Kurs ein.',
	periodClosed: 'Dieser Monat ist abgeschlossen und lässt sich nicht mehr ändern.',
	periodNotEnded: 'Ein Monat lässt sich erst nach seinem letzten Tag abschließen.',
	periodAlreadyClosed: 'Dieser Monat ist schon abgeschlossen.',
	earlierPeriodOpen: 'Schließe zuerst die früheren Monate ab.',
	postingOutsidePeriod:
		'Ein wiederkehrender Eintrag muss in seinem Monat bleiben und darf nicht in der Zukunft liegen.',
	spreadInvalid:
		'Nur Ausgaben und Einnahmen im Hauptbudget lassen sich verteilen, auf 2 bis 24 Monate.',
	lastCategory: 'Mindestens eine Kategorie muss bleiben.',
	walletOverdrawn: 'Damit fiele die Geldbörse unter null. Sie enthält {{available}}.',
	walletFundsSpent:
		'Spätere Ausgaben aus dieser Geldbörse wurden mit diesem Geld bewertet. Lösche zuerst diese Ausgaben.',
	walletNotEmpty: 'Entnimm das restliche Geld, bevor du die Geldbörse archivierst.',
	walletArchived: 'Diese Geldbörse ist archiviert. Hole sie zuerst zurück.',
	vaultOverdrawn: 'Damit fiele der Tresor unter null. Er enthält {{available}}.',
	vaultCurrencyFixed: 'Die Währung des Tresors steht nach der ersten Bewegung fest.',
	targetDatePast: 'Wähle ein Datum nach heute.',
	convertedAmountZero: 'Zu diesem Kurs ergibt der Betrag null.',
	convertedAmountTooLarge: 'Zu diesem Kurs ist der Betrag zu groß. Prüfe den Kurs.',
	currencyUnchanged: 'Das ist schon deine Hauptwährung.',
	monthDamaged:
		'Die Daten dieses Monats sind beschädigt. Stelle ein Backup wieder her, um ihn zu ändern.',
};
