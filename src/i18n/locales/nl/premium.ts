import type { Translation } from '../../translation';
import type { premiumMessages as english } from '../en/premium';

export const premiumMessages: Translation<typeof english> = {
	title: 'Premium',
	headline: 'Eén keer betalen, altijd van jou',
	pitch: 'Geen abonnement, geen account en geen advertenties.',
	ownedHeadline: 'Je hebt Premium',
	owned: 'Bedankt. Alles hieronder is ontgrendeld.',
	reasons: {
		recurringItems:
			'De gratis versie biedt {{recurringItems}} terugkerende posten. Je invoer blijft staan en wordt na de aankoop opgeslagen.',
		categories:
			'De gratis versie biedt {{categories}} categorieën. Je invoer blijft staan en wordt na de aankoop opgeslagen.',
		history:
			'De gratis versie toont de laatste {{historyMonths}} maanden. Je eerdere maanden zijn er allemaal nog.',
		prices: 'Actuele koersen horen bij Premium. Zonder Premium vul je de waarde van elke bezitting zelf in.',
		export: 'Exporteren hoort bij Premium. Back-up en herstellen zijn altijd gratis.',
		widgets:
			'Widgets zijn de eerste {{trialDays}} dagen gratis. Met Premium houd je ze voorgoed.',
	},
	included: 'Dit zit erin',
	features: {
		recurringItems: {
			title: 'Onbeperkt aantal terugkerende posten',
			detail: 'Alle inkomsten en vaste lasten apart',
		},
		categories: {
			title: 'Onbeperkt aantal categorieën',
			detail: 'Deel uitgaven in zoals jij wilt',
		},
		history: {
			title: 'Onbeperkte geschiedenis',
			detail: 'Bekijk en doorzoek elke maand',
		},
		prices: {
			title: 'Actuele koersen',
			detail: 'Voor je aandelen en crypto',
		},
		export: {
			title: 'Exporteren',
			detail: 'Je gegevens als JSON of CSV',
		},
		widgets: {
			title: 'Widgets',
			detail: 'Op je begin- en toegangsscherm',
		},
	},
	purchase: 'Premium kopen',
	restore: 'Aankoop herstellen',
	status: {
		waiting: 'Wachten op de store…',
		cancelled: 'Aankoop geannuleerd. Er is niets afgeschreven.',
		unconfirmed:
			'De store heeft de aankoop nog niet bevestigd. Daarna wordt Premium meteen ontgrendeld.',
		nothingToRestore:
			'Geen aankoop gevonden. Controleer of je het account gebruikt waarmee je het kocht.',
	},
	storeFailed: 'De store kon dit niet afronden. Controleer je verbinding en probeer het opnieuw.',
	unavailable: 'Aankopen zijn niet beschikbaar in deze versie van Evenday.',
	footnote:
		'De store toont de prijs voordat je betaalt. Dagbudget, kluis, portemonnees en back-up zijn altijd gratis.',
};
