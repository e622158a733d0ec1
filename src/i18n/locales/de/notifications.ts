import type { Translation } from '../../translation';
import type { notificationsMessages as english } from '../en/notifications';

export const notificationsMessages: Translation<typeof english> = {
	previewCaption: 'Vorschau: morgen, wenn du heute nichts mehr ausgibst',
	footnote:
		'Mitteilungen entstehen auf diesem Handy, ohne Server. Sie können Beträge auf dem Sperrbildschirm zeigen.',
	permission: {
		missing: 'Evenday sendet nichts, bis du Mitteilungen erlaubst.',
		openSettings: 'Einstellungen öffnen',
		allow: 'Mitteilungen erlauben',
		failed: 'Das hat nicht geklappt. Erlaube Mitteilungen für Evenday in den Einstellungen deines Handys.',
	},
	morning: {
		name: 'Tagesbudget am Morgen',
		hint: 'Was du ausgeben kannst, täglich um {{time}}',
	},
	weekly: {
		name: 'Bilanz der Woche',
		hint: 'Tage im und über Budget und deine Reichweite, montags um {{time}}',
		title: 'Deine Woche: {{range}}',
		allUnder_one: '{{count}} Tag im Budget, keiner darüber.',
		allUnder_other: '{{count}} Tage im Budget, keiner darüber.',
		allOver_one: '{{count}} Tag über Budget.',
		allOver_other: '{{count}} Tage über Budget.',
		mixed_one: '{{count}} Tag im Budget, {{overDayCount}} darüber.',
		mixed_other: '{{count}} Tage im Budget, {{overDayCount}} darüber.',
	},
	over: {
		name: 'Budget-Warnung',
		hint: 'Wenn du dein Tagesbudget überziehst, höchstens einmal am Tag',
		title: '{{amount}} über dem Tagesbudget',
		short: 'Diesen Monat fehlen {{amount}}.',
	},
	runway: {
		shorter: 'Reichweite: {{days}}, {{difference}} weniger.',
		longer: 'Reichweite: {{days}}, {{difference}} mehr.',
		unchanged: 'Reichweite: {{days}}, unverändert.',
		noBaseline: 'Reichweite: jetzt {{days}}.',
		notEnoughData: 'Reichweite: noch zu wenig Daten.',
		noAssets: 'Reichweite: keine Anlagen gezählt.',
		unlimited: 'Reichweite: kein Ende in Sicht.',
	},
};
