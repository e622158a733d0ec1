import type { Translation } from '../../translation';
import type { surfacesMessages as english } from '../en/surfaces';

export const surfacesMessages: Translation<typeof english> = {
	labels: {
		leftToday: 'Heute übrig',
		nearLimit: 'Nah am Limit',
		overToday: 'Heute überzogen',
		spentOfFund: '{spent} von {fund} ausgegeben',
		tomorrow: 'Morgen {amount}',
		leftSentence: 'Heute noch {amount}.',
		overSentence: 'Heute um {amount} überzogen.',
		loggedSentence: '{amount} für {category} erfasst.',
		saveFailed: 'Die Ausgabe konnte nicht gespeichert werden. Versuche es erneut.',
		logExpense: 'Neue Ausgabe',
		next: 'Kategorie wählen',
		deleteDigit: 'Letzte Ziffer löschen',
		waitingForPhone: 'Hier gespeichert. Geht ans iPhone, sobald es in der Nähe ist.',
		lockedTitle: 'Widget gesperrt',
		lockedMessage: 'Schalte es mit Evenday Premium frei.',
		staleTitle: 'Öffne Evenday',
		staleMessage: 'Dein Tagesbudget siehst du in der App auf dem Handy.',
		morningTitle: 'Guten Morgen',
	},
	amountRefused:
		'Nichts erfasst. Nenne einen Betrag von {{min}} bis {{max}}, ohne zusätzliche Nachkommastellen.',
	notSetUp: {
		title: 'Noch kein Budget',
		message: 'Tippe, um Evenday einzurichten.',
	},
	title: 'Widgets und mehr',
	widgetsBand: 'Widgets',
	freeBand: 'Immer kostenlos',
	access: {
		trial_one: 'Du testest noch {{count}} Tag kostenlos.',
		trial_other: 'Du testest noch {{count}} Tage kostenlos.',
		trialAction: 'Widgets mit Premium behalten',
		locked: 'Deine Testphase ist vorbei.',
		lockedAction: 'Widgets mit Premium freischalten',
		premium: 'Widgets sind mit Premium freigeschaltet.',
		legacy: 'Du warst früh dabei, deshalb bleiben Widgets für dich kostenlos.',
	},
	add: {
		widget: 'Widget hinzufügen',
		tile: 'Kachel hinzufügen',
		noPrompt: 'Falls noch nicht vorhanden, folge den Schritten oben.',
	},
	guides: {
		iosHome: {
			title: 'Home-Bildschirm',
			summary: 'Was heute übrig ist, mit + zum Erfassen',
			step1: 'Halte den Home-Bildschirm gedrückt und tippe auf „Bearbeiten“ und „Widget hinzufügen“.',
			step2: 'Wähle Evenday und eine Größe. Das breite Widget zeigt auch morgen und deine letzten Kategorien.',
		},
		lockScreen: {
			title: 'Sperr­bildschirm',
			summary: 'Im Blick, ohne zu entsperren',
			step1: 'Halte den Sperrbildschirm gedrückt, tippe auf „Anpassen“ und dann auf den Widget-Bereich.',
			step2: 'Wähle Evenday und füge „Heute übrig“, die Taste + oder beides hinzu.',
		},
		watchFace: {
			title: 'Zifferblatt',
			summary: 'Was übrig ist, am Handgelenk',
			step1: 'Halte das Zifferblatt gedrückt, tippe auf „Bearbeiten“ und streiche zu den Komplikationen.',
			step2: 'Tippe auf eine und wähle Evenday.',
		},
		siri: {
			title: 'Siri',
			summary: '„In Evenday zu Lebensmittel hinzufügen“',
			step1: 'Das geht mit jeder deiner Kategorien. Siri fragt nach dem Betrag, erfasst ihn und sagt, was übrig ist.',
			step2: 'Willst du nur nachsehen, frage „Was ist in Evenday übrig?“',
		},
		control: {
			title: 'Kontroll­zentrum',
			summary: 'Aus jeder App heraus erfassen',
			step1: 'Öffne ab iOS 18 das Kontrollzentrum und tippe auf + und „Steuerelement hinzufügen“.',
			step2: 'Suche nach Evenday und wähle „Neue Ausgabe“.',
		},
		actionButton: {
			title: 'Aktionstaste',
			summary: 'Erfassen, ohne die App zu öffnen',
			step1: 'Öffne in den iPhone-Einstellungen „Aktionstaste“ und streiche zu „Kurzbefehl“.',
			step2: 'Wähle Evenday und „Ausgabe erfassen“. Die Aktion gibt es auch in der App Kurzbefehle.',
		},
		watchApp: {
			title: 'Apple Watch',
			summary: 'Erfassen, auch ohne iPhone in der Nähe',
			step1: 'Öffne die App Watch auf dem iPhone und installiere Evenday.',
			step2: 'Tippe auf der Uhr auf +, gib den Betrag ein und wähle eine Kategorie. Er kommt von selbst aufs iPhone.',
		},
		androidHome: {
			title: 'Start­bildschirm',
			summary: 'Was heute übrig ist, mit + zum Erfassen',
			step1: 'Halte den Startbildschirm gedrückt und tippe auf „Widgets“.',
			step2: 'Ziehe Evenday an seinen Platz. Vergrößere das Widget, um auch morgen zu sehen.',
		},
		tile: {
			title: 'Schnell­einstellungen',
			summary: 'Aus jeder App oder vom Sperr­bildschirm erfassen',
			step1: 'Wische zweimal von oben nach unten und tippe auf den Stift.',
			step2: 'Ziehe „Neue Ausgabe“ zu deinen Kacheln. Ist das Handy gesperrt, entsperrst du es zuerst.',
		},
		launcher: {
			title: 'App-Verknüpfungen',
			summary: 'Direkt zu einer deiner letzten Kategorien',
			step1: 'Halte das Evenday-Symbol gedrückt.',
			step2: 'Tippe auf eine Verknüpfung oder ziehe sie auf den Startbildschirm.',
		},
		assistant: {
			title: 'Assistent und Seitentaste',
			summary: 'Auf Handys, die das unterstützen',
			step1: 'Bitte den Assistenten, „Neue Ausgabe“ in Evenday zu öffnen, und gib den Betrag ein.',
			step2: 'Für die Seitentaste oder das Tippen auf die Rückseite wählst du Evenday in den Gesten-Einstellungen.',
		},
	},
	linkHint:
		'In einer Automation füllt dieser Link eine Ausgabe aus. Du bestätigst sie weiterhin selbst.',
};
