import type { Translation } from '../../translation';
import type { dailyMessages as english } from '../en/daily';

export const dailyMessages: Translation<typeof english> = {
	history: 'Historique',
	settings: 'Réglages',
	status: {
		under: 'Reste pour aujourd’hui',
		near: 'Proche de la limite du jour',
		over: 'Budget du jour dépassé',
	},
	spent: '{{amount}} dépensés',
	ofFund: 'sur {{amount}}',
	fundUsed: 'Part dépensée du budget du jour',
	daysLeft_one: '{{count}} jour restant',
	daysLeft_other: '{{count}} jours restants',
	nothingSpent: 'Aucune dépense aujourd’hui',
	noIncome: 'Ajoutez vos revenus pour voir ce que vous pouvez dépenser chaque jour.',
	addIncome: 'Ajouter un revenu',
	stateBalance: 'Ou indiquez ce qu’il vous reste',
	note: {
		onPlan: 'Pile dans le plan. Ce que vous ne dépensez pas augmente les jours suivants.',
		short: 'Il vous manque {{amount}} jusqu’au {{date}}',
		closingUnder: 'La journée finit avec {{amount}} d’avance.',
		closingOver: 'La journée finit avec {{amount}} de trop.',
		closingEven: 'La journée finit pile dans le budget.',
		tomorrowStarts: 'Demain commence à {{amount}}.',
		monthEnds: 'Le mois se termine à {{amount}}.',
		fromTomorrow: 'À partir de demain : {{amount}}',
		billSetAside: '{{name}} : {{amount}} dus aujourd’hui, déjà mis de côté.',
		abovePlan: {
			spending: '{{amount}} de plus que prévu : vous avez moins dépensé.',
			bills: '{{amount}} de plus que prévu : vos charges ont baissé.',
			income: '{{amount}} de plus que prévu : un revenu s’est ajouté.',
			deposit: '{{amount}} de plus que prévu : moins est allé au coffre.',
			adjustment: '{{amount}} de plus que prévu : votre solde a été ajusté à la hausse.',
		},
		belowPlan: {
			spending: '{{amount}} de moins que prévu : vous avez plus dépensé.',
			bills: '{{amount}} de moins que prévu : vos charges ont augmenté.',
			income: '{{amount}} de moins que prévu : vos revenus ont baissé.',
			deposit: '{{amount}} de moins que prévu : vous avez déposé au coffre.',
			adjustment: '{{amount}} de moins que prévu : votre solde a été ajusté à la baisse.',
		},
		lowBalance: 'Après les changements du jour, il ne reste que {{amount}} jusqu’au {{date}}',
	},
	closeMonth: {
		action: 'Clôturer {{month}}',
		surplus: 'Il reste un reliquat de {{amount}}.',
		deficit: 'Il a manqué {{amount}}.',
	},
	gap: {
		action: 'Corriger mon solde',
		message: 'Rien n’a été saisi pendant un moment : le chiffre est peut-être trop élevé.',
	},
	missingRate: {
		action: 'Saisir le taux',
		message: '{{name}} ({{amount}}) a besoin d’un taux pour compter.',
		none: 'Tous les éléments récurrents ont un taux.',
	},
	allEntries: 'Voir les {{count}} opérations',
};
