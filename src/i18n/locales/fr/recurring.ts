import type { Translation } from '../../translation';
import type { recurringMessages as english } from '../en/recurring';

export const recurringMessages: Translation<typeof english> = {
	title: 'Récurrents',
	add: 'Ajouter une charge ou un revenu',
	empty: 'Ajoutez vos revenus et vos charges une fois : ils seront ensuite comptés automatiquement.',
	thisMonth: 'Ce mois-ci',
	total: 'Reste après charges',
	paused: 'En pause',
	schedule: '{{frequency}} · échéance le {{date}}',
	needsRate: 'Taux manquant',
	freeLimit:
		'La version gratuite comprend {{limit}} éléments récurrents, revenus inclus. Premium est sans limite.',
	kinds: {
		expense: 'Charge',
		income: 'Revenu',
	},
	new: {
		expense: 'Nouvelle charge',
		income: 'Nouveau revenu',
	},
	amountHint: {
		expense: 'Ce que vous payez à chaque échéance',
		income: 'Ce que vous recevez à chaque échéance',
	},
	namePlaceholder: {
		expense: 'Loyer, forfait, assurance…',
		income: 'Salaire, retraite…',
	},
	dayOfMonth: 'Jour du mois',
	nextDue: 'Prochaine échéance',
	shortMonths: 'Les mois plus courts, l’échéance tombe le dernier jour.',
	noCategory: 'Aucune',
	start: {
		question: 'À partir de quand ?',
		thisMonth: 'Dès ce mois-ci',
		nextMonth: 'Le mois prochain',
		nextDate: 'À la prochaine échéance',
		passed: 'Compte depuis le {{date}}, déjà passé',
		firstDue: 'Première échéance le {{date}}',
		required: 'Choisissez à partir de quand compter.',
	},
	reserve: {
		thisPeriod: 'Met de côté {{amount}} par mois',
		nextPeriod: 'Met de côté {{amount}} par mois dès le mois prochain',
		due: 'Prélève {{amount}} ce mois-ci',
		shareHint: 'À parts égales jusqu’à l’échéance.',
		dueHint: 'L’échéance tombe ce mois-ci et rien n’a encore été mis de côté.',
		soFar: 'Déjà mis de côté les mois précédents : {{amount}}.',
	},
	pause: 'Mettre en pause',
	pauseHint: 'Les échéances sont ignorées jusqu’à la reprise.',
	pauseReserveHint: 'Les échéances sont ignorées et la somme mise de côté revient à ce mois.',
	rateFollowsMarket:
		'Le taux suit le marché et il est figé pour chaque opération à son échéance.',
	rateOptional:
		'Vous pouvez enregistrer sans taux. L’élément attend alors dans l’onglet Jour et compte dès qu’il en a un.',
	editHint:
		'Les modifications s’appliquent dès demain. Les opérations passées se modifient dans Dépenses.',
	saved: 'Élément « {{name}} » enregistré',
	deleted: 'Élément « {{name}} » supprimé',
	totalIncomplete: 'Hors éléments en attente d’un taux',
	posted: 'Déjà échus ce mois-ci',
	postedHint:
		'Ces opérations comptent toujours si vous modifiez ou supprimez leur élément. Ouvrez-en une pour la modifier ou la supprimer aussi.',
};
