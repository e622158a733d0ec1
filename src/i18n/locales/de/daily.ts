import type { Translation } from '../../translation';
import type { dailyMessages as english } from '../en/daily';

export const dailyMessages: Translation<typeof english> = {
	history: 'Verlauf',
	settings: 'Einstellungen',
	status: {
		under: 'Heute noch verfügbar',
		near: 'Nah am Tageslimit',
		over: 'Heute überzogen',
	},
	spent: '{{amount}} ausgegeben',
	ofFund: 'von {{amount}}',
	fundUsed: 'Ausgegebener Anteil des Tagesbudgets',
	daysLeft_one: 'Noch {{count}} Tag',
	daysLeft_other: 'Noch {{count}} Tage',
	nothingSpent: 'Heute noch nichts ausgegeben',
	noIncome: 'Trage deine Einnahmen ein, um dein Tagesbudget zu sehen.',
	addIncome: 'Einnahme hinzufügen',
	stateBalance: 'Oder gib ein, was übrig ist',
	note: {
		onPlan: 'Genau im Plan. Was du nicht ausgibst, bleibt für die nächsten Tage.',
		short: 'Dir fehlen {{amount}} bis {{date}}',
		closingUnder: 'Der Tag endet {{amount}} im Plus.',
		closingOver: 'Der Tag endet {{amount}} im Minus.',
		closingEven: 'Der Tag endet genau im Budget.',
		tomorrowStarts: 'Morgen startest du mit {{amount}}.',
		monthEnds: 'Der Monat endet mit {{amount}}.',
		fromTomorrow: 'Ab morgen: {{amount}}',
		billSetAside: '{{name}}: {{amount}} heute fällig, schon zurückgelegt.',
		abovePlan: {
			spending: '{{amount}} über Plan: Du hast bisher weniger ausgegeben.',
			bills: '{{amount}} über Plan: Deine Fixkosten sind gesunken.',
			income: '{{amount}} über Plan: Du hattest zusätzliche Einnahmen.',
			deposit: '{{amount}} über Plan: Es ging weniger in den Tresor.',
			adjustment: '{{amount}} über Plan: Dein Saldo wurde nach oben angepasst.',
			notLogged: '{{amount}} über Plan: Einige Tage wurden nicht erfasst.',
			payDay: '{{amount}} über Plan: Dein Zahltag hat sich geändert.',
		},
		belowPlan: {
			spending: '{{amount}} unter Plan: Du hast bisher mehr ausgegeben.',
			bills: '{{amount}} unter Plan: Deine Fixkosten sind gestiegen.',
			income: '{{amount}} unter Plan: Deine Einnahmen sind gesunken.',
			deposit: '{{amount}} unter Plan: Du hast in den Tresor eingezahlt.',
			adjustment: '{{amount}} unter Plan: Dein Saldo wurde nach unten angepasst.',
			notLogged: '{{amount}} unter Plan: Einige Tage wurden nicht erfasst.',
			payDay: '{{amount}} unter Plan: Dein Zahltag hat sich geändert.',
		},
		lowBalance: 'Nach den heutigen Änderungen bleiben nur {{amount}} bis {{date}}',
	},
	closeMonth: {
		action: '{{month}} abschließen',
		surplus: '{{amount}} sind übrig geblieben.',
		deficit: 'Am Ende fehlten {{amount}}.',
	},
	gap: {
		action: 'Saldo korrigieren',
		message: 'Eine Weile wurde nichts erfasst, daher ist der Betrag vielleicht zu hoch.',
	},
	missingRate: {
		action: 'Kurs eingeben',
		message: '{{name}} ({{amount}}) zählt erst mit einem Kurs.',
		none: 'Nichts wartet auf einen Kurs.',
	},
	allEntries: 'Alle {{count}} Einträge ansehen',
	beforeSetup: {
		action: 'Datum des Handys prüfen',
		message:
			'Es zeigt den {{date}}, aber Evenday wurde am {{setupDate}} eingerichtet, deshalb steht der Betrag still. Wenn das Datum stimmt, lösche in den Einstellungen alle Daten und fang neu an.',
	},
};
