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
		onPlan: 'Tout va comme prévu. Ce que vous ne dépensez pas profite aux jours suivants.',
		short: 'Il vous manque {{amount}} jusqu’au {{date}}',
		closingUnder: 'La journée finit avec {{amount}} de marge.',
		closingOver: 'La journée finit avec {{amount}} de trop.',
		closingEven: 'La journée finit pile dans le budget.',
		tomorrowStarts: 'Demain, vous aurez {{amount}}.',
		monthEnds: 'Solde en fin de mois : {{amount}}.',
		fromTomorrow: 'À partir de demain : {{amount}}',
		billSetAside: '{{name}} : {{amount}} dus aujourd’hui, déjà mis de côté.',
		abovePlan: {
			spending: '{{amount}} de plus que prévu : vous avez moins dépensé.',
			bills: '{{amount}} de plus que prévu : vos charges ont baissé.',
			income: '{{amount}} de plus que prévu : un revenu s’est ajouté.',
			deposit: '{{amount}} de plus que prévu : vous avez moins déposé au coffre.',
			adjustment: '{{amount}} de plus que prévu : votre solde a été ajusté à la hausse.',
			notLogged: '{{amount}} de plus que prévu : des jours sont restés sans saisie.',
			payDay: '{{amount}} de plus que prévu : votre jour de paie a changé.',
		},
		belowPlan: {
			spending: '{{amount}} de moins que prévu : vous avez dépensé davantage.',
			bills: '{{amount}} de moins que prévu : vos charges ont augmenté.',
			income: '{{amount}} de moins que prévu : vos revenus ont baissé.',
			deposit: '{{amount}} de moins que prévu : vous avez déposé au coffre.',
			adjustment: '{{amount}} de moins que prévu : votre solde a été ajusté à la baisse.',
			notLogged: '{{amount}} de moins que prévu : des jours sont restés sans saisie.',
			payDay: '{{amount}} de moins que prévu : votre jour de paie a changé.',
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
		message: 'Rien n’a été saisi pendant un moment : le montant est peut-être trop élevé.',
	},
	missingRate: {
		action: 'Saisir le taux',
		message: '{{name}} ({{amount}}) ne comptera qu’avec un taux.',
		none: 'Rien n’attend de taux.',
	},
	allEntries: 'Voir les {{count}} opérations',
	beforeSetup: {
		action: 'Vérifiez la date du téléphone',
		message:
			'Il indique le {{date}}, mais Evenday a été configuré le {{setupDate}}, donc le montant est figé. Si la date est juste, effacez toutes les données dans Réglages et recommencez.',
	},
};
