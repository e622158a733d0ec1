import type { Translation } from '../../translation';
import type { currencyMessages as english } from '../en/currency';

export const currencyMessages: Translation<typeof english> = {
	intro: 'Je budget, geschiedenis en nettovermogen staan in deze valuta. Kies een andere om te zien wat het bedrag van vandaag wordt.',
	newCurrency: 'Nieuwe valuta',
	rate: 'Bevestig de koers',
	preview: {
		title: 'Vandaag nog te besteden',
		before: 'in plaats van {{amount}}',
	},
	explanation:
		'Deze ene koers rekent je budget en de hele geschiedenis om. Boekingen in {{currency}} houden hun eigen bedrag. Terugkerende posten, portemonnees en je spaargeld in de kluis houden hun valuta. Eerst wordt een veiligheidskopie bewaard.',
	confirm: 'Overstappen op {{currency}}',
	converting: 'Omrekenen…',
	changed: 'Je hoofdvaluta is nu {{currency}}',
	cannotUndo:
		'Je gegevens zijn intussen gewijzigd, dus dit kan niet meer ongedaan worden gemaakt.',
};
