import type { Translation } from '../../translation';
import type { runwayMessages as english } from '../en/runway';

export const runwayMessages: Translation<typeof english> = {
	title: 'Autonomie',
	label: 'Sans nouveau revenu',
	lastsUntil: 'De quoi tenir jusqu’au {{date}}',
	days_one: '{{days}} jour',
	days_other: '{{days}} jours',
	status: {
		notEnoughData: 'Données insuffisantes',
		noAssets: 'Aucun actif inclus',
		unlimited: 'Pas de fin en vue',
	},
	missingDays_one:
		'Saisissez vos dépenses encore {{count}} jour pour savoir combien de temps votre argent durera.',
	missingDays_other:
		'Saisissez vos dépenses encore {{count}} jours pour savoir combien de temps votre argent durera.',
	progress: 'Jours de saisie',
	hints: {
		noAssets: 'Incluez un actif ci-dessous pour savoir combien de temps votre argent durera.',
		unlimited: 'À votre rythme récent, l’argent durerait plus de 100 ans.',
	},
	average: {
		title: 'Calcul de la moyenne',
		everyday: 'Dépenses courantes',
		everydayHint: '{{amount}} sur {{days}} jours de saisie',
		billsHint: '{{amount}} sur les {{days}} jours du mois',
		total: 'Moyenne par jour',
		note: 'Porte sur les 30 derniers jours complets au plus, porte-monnaie compris et remboursements déduits.',
	},
	target: {
		title: 'Faire durer',
		date: 'Jusqu’au',
		placeholder: 'Choisir une date',
		required: 'Maximum par jour',
		requiredHint: 'Charges comprises',
		afterBills: 'Par jour après charges',
		billsExceed: 'À elles seules, vos charges dépassent ce montant de {{amount}} par jour.',
	},
	included: 'Actifs inclus',
	empty: 'Ajoutez l’épargne ou les placements dont vous pourriez vivre.',
};
