import type { Translation } from '../../translation';
import type { notificationsMessages as english } from '../en/notifications';

export const notificationsMessages: Translation<typeof english> = {
	previewCaption: 'Voorbeeld: morgen, als je vandaag niets meer uitgeeft',
	footnote:
		'Meldingen worden op deze telefoon gemaakt, zonder server. Ze kunnen bedragen op het vergrendelscherm tonen.',
	permission: {
		missing: 'Evenday stuurt niets totdat je meldingen toestaat.',
		openSettings: 'Instellingen openen',
		allow: 'Meldingen toestaan',
		failed: 'Dat is niet gelukt. Sta meldingen van Evenday toe in de instellingen van je telefoon.',
	},
	morning: {
		name: 'Dagbudget in de ochtend',
		hint: 'Wat je kunt uitgeven, elke dag om {{time}}',
	},
	weekly: {
		name: 'Weekoverzicht',
		hint: 'Dagen binnen en boven budget en je reikwijdte, elke maandag om {{time}}',
		title: 'Je week: {{range}}',
		allUnder_one: '{{count}} dag binnen budget, geen erboven.',
		allUnder_other: '{{count}} dagen binnen budget, geen erboven.',
		allOver_one: '{{count}} dag boven budget.',
		allOver_other: '{{count}} dagen boven budget.',
		mixed_one: '{{count}} dag binnen budget, {{overDayCount}} erboven.',
		mixed_other: '{{count}} dagen binnen budget, {{overDayCount}} erboven.',
	},
	over: {
		name: 'Melding bij overschrijding',
		hint: 'Als je je dagbudget overschrijdt, hoogstens één keer per dag',
		title: '{{amount}} boven je dagbudget',
		short: 'Je komt deze maand {{amount}} tekort.',
	},
	runway: {
		shorter: 'Reikwijdte: {{days}}, {{difference}} korter.',
		longer: 'Reikwijdte: {{days}}, {{difference}} langer.',
		unchanged: 'Reikwijdte: {{days}}, onveranderd.',
		noBaseline: 'Reikwijdte: nu {{days}}.',
		notEnoughData: 'Reikwijdte: nog te weinig gegevens.',
		noAssets: 'Reikwijdte: geen bezittingen meegeteld.',
		unlimited: 'Reikwijdte: geen einde in zicht.',
	},
};
