import type { Translation } from '../../translation';
import type { dailyMessages as english } from '../en/daily';

export const dailyMessages: Translation<typeof english> = {
	history: 'Geschiedenis',
	settings: 'Instellingen',
	status: {
		under: 'Vandaag nog te besteden',
		near: 'Bijna aan je daglimiet',
		over: 'Vandaag boven budget',
	},
	spent: '{{amount}} uitgegeven',
	ofFund: 'van {{amount}}',
	fundUsed: 'Uitgegeven deel van het dagbudget',
	daysLeft_one: 'Nog {{count}} dag',
	daysLeft_other: 'Nog {{count}} dagen',
	nothingSpent: 'Vandaag nog niets uitgegeven',
	noIncome: 'Voeg je inkomsten toe om te zien wat je per dag kunt uitgeven.',
	addIncome: 'Inkomsten toevoegen',
	stateBalance: 'Of vul in wat je overhebt',
	note: {
		onPlan: 'Precies volgens plan. Wat je niet uitgeeft, blijft over voor de komende dagen.',
		short: 'Je komt {{amount}} tekort tot en met {{date}}',
		closingUnder: 'Je houdt vandaag {{amount}} over.',
		closingOver: 'Je eindigt {{amount}} boven budget.',
		closingEven: 'Je eindigt precies op budget.',
		tomorrowStarts: 'Morgen begin je met {{amount}}.',
		monthEnds: 'De maand eindigt op {{amount}}.',
		fromTomorrow: 'Vanaf morgen: {{amount}}',
		billSetAside: '{{name}}: vandaag {{amount}}, al opzijgezet.',
		abovePlan: {
			spending: '{{amount}} boven plan: je gaf eerder minder uit.',
			bills: '{{amount}} boven plan: je vaste lasten zijn gedaald.',
			income: '{{amount}} boven plan: er kwamen extra inkomsten binnen.',
			deposit: '{{amount}} boven plan: er ging minder naar de kluis.',
			adjustment: '{{amount}} boven plan: je saldo is naar boven bijgesteld.',
			notLogged: '{{amount}} boven plan: sommige dagen zijn niet bijgehouden.',
			payDay: '{{amount}} boven plan: je betaaldag is gewijzigd.',
		},
		belowPlan: {
			spending: '{{amount}} onder plan: je gaf eerder meer uit.',
			bills: '{{amount}} onder plan: je vaste lasten zijn gestegen.',
			income: '{{amount}} onder plan: je inkomsten zijn gedaald.',
			deposit: '{{amount}} onder plan: je stortte in de kluis.',
			adjustment: '{{amount}} onder plan: je saldo is naar beneden bijgesteld.',
			notLogged: '{{amount}} onder plan: sommige dagen zijn niet bijgehouden.',
			payDay: '{{amount}} onder plan: je betaaldag is gewijzigd.',
		},
		lowBalance: 'Na de wijzigingen van vandaag is er nog maar {{amount}} tot en met {{date}}',
	},
	closeMonth: {
		action: 'Maand {{month}} afsluiten',
		surplus: 'Er bleef {{amount}} over.',
		deficit: 'Je kwam {{amount}} tekort.',
	},
	gap: {
		action: 'Mijn saldo corrigeren',
		message: 'Er is een tijd niets bijgehouden, dus het bedrag kan te hoog zijn.',
	},
	missingRate: {
		action: 'Koers invullen',
		message: '{{name}} ({{amount}}) telt pas mee met een koers.',
		none: 'Er wacht niets op een koers.',
	},
	allEntries: 'Alle {{count}} boekingen bekijken',
	beforeSetup: {
		action: 'Controleer de datum van je telefoon',
		message:
			'Die staat op {{date}}, maar Evenday is ingesteld op {{setupDate}}, dus het bedrag staat stil. Klopt de datum? Wis dan alle gegevens bij Instellingen en begin opnieuw.',
	},
};
