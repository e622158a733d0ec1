import type { Translation } from '../../translation';
import type { historyMessages as english } from '../en/history';

export const historyMessages: Translation<typeof english> = {
	budget: 'Budget',
	spent: 'Dépensé',
	saved: 'Épargné',
	overspent: 'Dépassement',
	leftover: 'Reliquat',
	shortfall: 'Déficit',
	left: 'Reste {{amount}}',
	states: {
		running: 'Ce mois-ci',
		ended: 'À clôturer',
		closed: 'Clôturé',
		beforeSetup: 'Avant le démarrage',
	},
	dayCounts: {
		under_one: '{{count}} jour dans le budget',
		under_other: '{{count}} jours dans le budget',
		over_one: '{{count}} jour au-dessus',
		over_other: '{{count}} jours au-dessus',
		notLogged_one: '{{count}} sans saisie',
		notLogged_other: '{{count}} sans saisie',
	},
	day: {
		under: '{{amount}} sous le budget',
		over: '{{amount}} de dépassement',
	},
	firstMonth: 'C’est votre premier mois. Le suivant commence le {{date}}.',
	locked_one: '{{count}} mois plus ancien est conservé sur ce téléphone.',
	locked_other: '{{count}} mois plus anciens sont conservés sur ce téléphone.',
	unlock: 'Voir tous les mois avec Premium',
	unavailableMonth: 'Ce mois n’est pas disponible.',
	open: 'Voir vos mois',
	previousMonth: 'Mois précédent',
	nextMonth: 'Mois suivant',
	summary: 'Bilan',
	adjustmentsHint: 'Soldes, reports et porte-monnaie',
	beforeSetup: 'Ce mois précède vos débuts avec Evenday : il n’a donc pas de budget.',
	destinations: {
		surplus: {
			vault: 'Déposé au coffre',
			carry: 'Reporté',
			none: 'Laissé de côté',
		},
		deficit: {
			vault: 'Couvert par le coffre',
			carry: 'Reporté',
			none: 'Laissé de côté',
		},
	},
	eachDay: 'Jour par jour',
	byCategory: 'Dépenses par catégorie',
	previousAmount: '{{month}} : {{amount}}',
	noCategory: 'Sans catégorie',
	categoriesHint:
		'Inclut les opérations des porte-monnaie, celles étalées et celles qui ne figurent que dans l’historique. Elles ne comptent pas comme dépenses du jour.',
	noEntries: 'Aucune opération pour ce mois',
	close: {
		title: 'Clôturer le mois',
		done: '{{month}} est clôturé.',
		remaining_one: 'Il reste {{count}} mois à clôturer.',
		remaining_other: 'Il reste {{count}} mois à clôturer.',
		notLogged_one: '{{count}} jour est resté sans saisie.',
		notLogged_other: '{{count}} jours sont restés sans saisie.',
		actualQuestion: 'Que restait-il vraiment au soir du {{date}} ?',
		actualLabel: 'Ce qu’il restait vraiment',
		recorded: 'Vos opérations donnent {{amount}}. Une estimation suffit.',
		surplus: {
			question: 'Qu’en faire ?',
			vault: 'Déposer au coffre',
			carry: 'Ajouter au mois en cours',
		},
		deficit: {
			question: 'Comment le couvrir ?',
			vault: 'Couvrir avec le coffre',
			carry: 'Déduire du mois en cours',
		},
		none: 'Le laisser de côté',
		noneEffect: 'Le coffre et le budget ne changent pas',
		vaultEffect: 'Il passe de {{before}} à {{after}}',
		vaultBalance: 'Il contient {{amount}}',
		footnote:
			'Un mois clôturé ne peut plus être modifié. Ajoutez d’abord les opérations manquantes.',
	},
	balance: {
		sign: 'En positif ou en négatif',
		left: 'En positif',
		short: 'En négatif',
		recorded: 'D’après vos opérations',
		difference: 'Correction',
		footnote:
			'Ce montant tient déjà compte de toutes vos dépenses passées. Une opération ajoutée ensuite pour un jour antérieur à aujourd’hui ne figure que dans l’historique.',
		saved: 'Solde fixé à {{amount}}',
		closeFirst_one:
			'Clôturez d’abord le mois terminé, pour que son reliquat ne compte pas deux fois.',
		closeFirst_other:
			'Clôturez d’abord les {{count}} mois terminés, pour que leurs reliquats ne comptent pas deux fois.',
	},
	unknown: 'Inconnu',
	notLoggedSpent: 'Dont {{amount}} sans saisie',
};
