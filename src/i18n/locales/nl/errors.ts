import type { Translation } from '../../translation';
import type { errorsMessages as english } from '../en/errors';

export const errorsMessages: Translation<typeof english> = {
	saveFailed:
		'Opslaan is mislukt en er is niets gewijzigd. Controleer de vrije ruimte op je telefoon en probeer het opnieuw.',
	readFailed: 'Deze gegevens konden niet worden gelezen.',
	unexpected: 'Er ging iets mis op dit scherm. Je gegevens zijn veilig.',
	amount: {
		empty: 'Vul een bedrag in.',
		malformed: 'Dat is geen bedrag. Gebruik cijfers en één decimaalteken.',
		zero: 'Het bedrag moet hoger zijn dan nul.',
		negative: 'Het bedrag mag niet negatief zijn.',
		tooLarge: 'Het bedrag mag hoogstens {{limit}} zijn.',
		tooPrecise: 'Gebruik hoogstens twee decimalen.',
		notWhole: 'Bedragen in {{currency}} hebben geen decimalen.',
		divisionByZero: 'Je kunt niet delen door nul.',
	},
	decimal: {
		empty: 'Vul een getal in.',
		malformed: 'Dat is geen getal. Gebruik cijfers en één decimaalteken.',
		zero: 'Het getal moet hoger zijn dan nul.',
		negative: 'Het getal mag niet negatief zijn.',
		tooLarge: 'Dat getal is te groot.',
		tooPrecise: 'Dat getal heeft te veel decimalen.',
	},
	recordNotFound: 'Dit item bestaat niet meer.',
	nameBlank: 'Vul een naam in.',
	nameTooLong: 'Een naam mag hoogstens {{maxNameLength}} tekens hebben.',
	nameDuplicate: 'Die naam is al in gebruik.',
	noteTooLong: 'Een notitie mag hoogstens {{maxNoteLength}} tekens hebben.',
	dateInvalid: 'Kies een geldige datum, vanaf 1990.',
	dateTooFarAhead: 'Kies een datum binnen de komende twee jaar.',
	dayOfMonthInvalid: 'Kies een dag van 1 tot en met 31.',
	rateRequired: 'Vul de koers in.',
	periodClosed: 'Die maand is afgesloten en kan niet meer worden gewijzigd.',
	periodNotEnded: 'Je kunt een maand pas na de laatste dag afsluiten.',
	periodAlreadyClosed: 'Die maand is al afgesloten.',
	earlierPeriodOpen: 'Sluit eerst de eerdere maanden af.',
	postingOutsidePeriod:
		'Een terugkerende boeking moet in de eigen maand blijven en mag niet na vandaag vallen.',
	spreadInvalid:
		'Alleen uitgaven en inkomsten in het hoofdbudget kun je spreiden, over 2 tot 24 maanden.',
	lastCategory: 'Houd minstens één categorie over.',
	walletOverdrawn: 'Dan komt de portemonnee onder nul. Er zit {{available}} in.',
	walletFundsSpent:
		'Latere uitgaven uit deze portemonnee zijn met dit geld berekend. Verwijder die eerst.',
	walletNotEmpty: 'Neem het resterende geld op voordat je deze portemonnee archiveert.',
	walletArchived: 'Die portemonnee is gearchiveerd. Zet hem eerst terug.',
	vaultOverdrawn: 'Dan komt de kluis onder nul. Er zit {{available}} in.',
	vaultCurrencyFixed: 'De valuta van de kluis ligt vast na de eerste mutatie.',
	targetDatePast: 'Kies een datum na vandaag.',
	convertedAmountZero: 'Tegen deze koers is het bedrag nul.',
	convertedAmountTooLarge: 'Tegen deze koers is het bedrag te hoog. Controleer de koers.',
	currencyUnchanged: 'Dat is al je hoofdvaluta.',
	monthDamaged:
		'De gegevens van die maand zijn beschadigd. Herstel een back-up om ze te wijzigen.',
};
