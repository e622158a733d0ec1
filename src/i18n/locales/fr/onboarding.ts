import type { Translation } from '../../translation';
import type { onboardingMessages as english } from '../en/onboarding';

export const onboardingMessages: Translation<typeof english> = {
	tagline: 'Un seul chiffre : ce que vous pouvez dépenser aujourd’hui.',
	privacy: 'Sans compte ni publicité. Vos données restent sur ce téléphone.',
	start: 'Commencer',
	restore: 'Restaurer une sauvegarde',
	progress: 'Étape {{step}} sur {{total}}',
	salary: 'Salaire',
	skip: 'Passer',
	income: {
		title: 'Vos revenus',
		description: 'Combien arrive sur votre compte à chaque paie, en net ?',
		label: 'Revenu net',
		nextPayDay: 'Prochaine paie',
		monthlyHint: 'Votre mois commence le jour de paie, ou le 28 au plus tard.',
		weeklyHint: 'Votre mois commence le 1er et compte toutes les paies qui y tombent.',
		none: 'Je n’ai pas de revenu régulier',
	},
	bills: {
		title: 'Vos charges',
		description:
			'Loyer, assurances, abonnements : un total suffit. Il est mis de côté en premier, et vous pourrez le détailler plus tard.',
		label: 'Charges par mois',
	},
	savings: {
		title: 'Votre épargne',
		description:
			'Ce que vous avez déjà épargné va dans votre coffre, sans toucher au budget du mois.',
		label: 'Épargne existante',
	},
	balance: {
		title: 'Ce qu’il reste',
		description:
			'Une fois les charges mises de côté, combien vous reste-t-il à dépenser jusqu’au {{date}} ?',
		label: 'Reste à dépenser',
		hint: 'Prérempli avec la part des jours restants. Modifiez-le si vous connaissez le vrai montant.',
	},
	result: {
		title: 'Tout est prêt',
		description:
			'Si vous dépensez moins, le budget des jours suivants augmente. Si vous dépensez plus, il baisse.',
		label: 'À dépenser aujourd’hui',
		basis_one: '{{pool}} pour {{count}} jour',
		basis_other: '{{pool}} sur {{count}} jours',
		finish: 'Commencer ma journée',
	},
};
