import type { Translation } from '../../translation';
import type { onboardingMessages as english } from '../en/onboarding';

export const onboardingMessages: Translation<typeof english> = {
	tagline: 'Eén getal: hoeveel je vandaag kunt uitgeven.',
	privacy: 'Geen account, geen advertenties. Je gegevens blijven op deze telefoon.',
	start: 'Vanaf nul beginnen',
	restore: 'Back-up herstellen',
	progress: 'Stap {{step}} van {{total}}',
	salary: 'Salaris',
	skip: 'Overslaan',
	income: {
		title: 'Je inkomsten',
		description: 'Wat komt er elke betaaldag netto op je rekening?',
		label: 'Netto-inkomen',
		nextPayDay: 'Volgende betaaldag',
		monthlyHint: 'Je budgetmaand begint op je betaaldag, of uiterlijk de 28e.',
		weeklyHint: 'Je budgetmaand begint op de 1e en telt elke betaaldag daarin mee.',
		none: 'Ik heb geen vast inkomen',
	},
	bills: {
		title: 'Je vaste lasten',
		description:
			'Huur, verzekeringen, abonnementen: één totaal is genoeg. Dat wordt eerst opzijgezet en je kunt het later opsplitsen.',
		label: 'Vaste lasten per maand',
	},
	savings: {
		title: 'Je spaargeld',
		description:
			'Wat je al hebt gespaard, gaat in je kluis. Het budget van deze maand verandert er niet door.',
		label: 'Bestaand spaargeld',
	},
	balance: {
		title: 'Wat er over is',
		description: 'Hoeveel heb je na je vaste lasten nog te besteden tot en met {{date}}?',
		label: 'Nog te besteden',
		hint: 'Ingevuld met het deel van de resterende dagen. Pas het aan als je het preciezer weet.',
	},
	result: {
		title: 'Je bent klaar',
		description:
			'Geef je minder uit, dan stijgt je budget voor de volgende dagen. Geef je meer uit, dan daalt het.',
		label: 'Vandaag te besteden',
		basis_one: '{{pool}} voor {{count}} dag',
		basis_other: '{{pool}} voor {{count}} dagen',
		finish: 'Begin mijn eerste dag',
	},
};
