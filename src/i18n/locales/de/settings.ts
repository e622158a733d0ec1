import type { Translation } from '../../translation';
import type { settingsMessages as english } from '../en/settings';

export const settingsMessages: Translation<typeof english> = {
	groups: {
		app: 'App',
		data: 'Deine Daten',
		about: 'Über Evenday',
	},
	notifications: 'Mitteilungen',
	premiumActive: 'Aktiv',
	freeVersion: 'Gratisversion',
	backup: {
		off: 'Aus',
		notConnected: 'Nicht verbunden',
		paused: 'Pausiert',
		waiting: 'Noch keins',
		current: 'An',
	},
	import: 'Aus CSV importieren',
	export: 'Exportieren',
	version: 'Version',
	erase: {
		title: 'Alle Daten löschen',
		question:
			'Alle Daten auf diesem Handy löschen? Das lässt sich nicht rückgängig machen. Deine Cloud-Kopien bleiben erhalten; du kannst sie vorher unter Backup löschen.',
		confirm: 'Löschen',
		failed: 'Deine Daten konnten nicht gelöscht werden. Versuche es erneut.',
	},
	payDay: {
		longer_one: '{{count}} Tag länger',
		longer_other: '{{count}} Tage länger',
		shorter_one: '{{count}} Tag kürzer',
		shorter_other: '{{count}} Tage kürzer',
		nextStart: 'Nächster Monat ab',
		lateDay: 'Ein Monat beginnt spätestens am 28.',
		footnote:
			'Dein Monatsgehalt wandert auf den neuen Tag. Dieser Monat wird dafür länger oder kürzer und trägt alle Fixkosten, die darin fällig sind. Frühere Monate bleiben, wie sie waren.',
	},
	privacy: {
		title: 'Datenschutz',
		summary: 'Evenday hat kein Konto, keine Werbung und keine Nutzungsanalyse.',
		device: {
			title: 'Deine Daten',
			body: 'Einträge, Budget, Tresor und Anlagen liegen auf diesem Handy; ein iPhone nimmt sie in sein eigenes Backup auf. Der Server von Evenday erhält sie nie. Importierte Dateien werden auf dem Handy gelesen, und ein Export geht nur dorthin, wohin du ihn schickst.',
		},
		backup: {
			title: 'Backup',
			body: 'Ist das Backup an, gehen Kopien direkt von diesem Handy in deine iCloud oder dein Google Drive, geschützt durch dieses Konto; Evenday setzt kein eigenes Passwort. Für Drive reicht der Server von Evenday die Anmelde-Token zwischen App und Google weiter, ohne sie zu speichern.',
		},
		market: {
			title: 'Kurse',
			body: 'Sobald du eine zweite Währung nutzt, fragt die App beim Server von Evenday Wechselkurse ab, für alle mit derselben Anfrage. Mit Premium sendet sie auch die Kürzel deiner Aktien und Kryptowerte, nie die Mengen. Wie jeder Server sieht er die IP-Adresse deines Handys.',
		},
		surfaces: {
			title: 'Außerhalb der App',
			body: 'Mitteilungen, Widgets und die Uhr bekommen ihre Zahlen von diesem Handy und können sie auch zeigen, wenn es gesperrt ist. Was du einem Sprachassistenten sagst, verarbeitet dessen Anbieter.',
		},
		purchases: {
			title: 'Käufe',
			body: 'Die Zahlung läuft über deinen App-Store. Evenday erfährt nur, ob du Premium hast.',
		},
		deletion: {
			title: 'Daten löschen',
			body: '„Alle Daten löschen“ in den Einstellungen entfernt deine Daten von diesem Handy. Cloud-Kopien bleiben, bis du sie unter Backup löschst.',
		},
	},
};
