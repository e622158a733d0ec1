import type { Translation } from '../../translation';
import type { backupMessages as english } from '../en/backup';

export const backupMessages: Translation<typeof english> = {
	title: 'Backup',
	status: {
		current: 'Alles gesichert',
		uploading: 'Backup läuft …',
		waiting: 'Noch kein Backup',
		paused: 'Backups pausiert',
		notConnected: 'Backup nicht verbunden',
		off: 'Backups sind aus',
	},
	activeDetail: 'Nach jeder Änderung wird eine Kopie in {{provider}} gespeichert.',
	offDetail: 'Neue Änderungen sind nur auf diesem Handy. Geht es verloren, sind sie weg.',
	automatic: 'Automatisches Backup',
	lastBackup: 'Letztes Backup',
	noneYet: 'Noch keins',
	retention:
		'Evenday behält die neueste Kopie, zwei Wochen lang eine pro Tag und ein Jahr lang eine pro Monat.',
	connect: '{{provider}} verbinden',
	disconnect: '{{provider}} trennen',
	connected: '{{provider}} ist verbunden',
	offer: 'Kostenloses automatisches Backup, falls du dein Handy verlierst.',
	pausedSince: 'Änderungen seit dem {{date}} sind nicht gesichert.',
	usePhoneData: 'Daten dieses Handys verwenden',
	usePhoneDataDetail: 'Macht sie zum neuesten Backup',
	phoneDataKept: 'Die Daten dieses Handys bleiben',
	deleteAll: 'Alle Cloud-Kopien löschen',
	deleteAllQuestion:
		'Alle Evenday-Backups in {{provider}} löschen, auch die anderer Handys? Das lässt sich nicht rückgängig machen. Dieses Handy behält seine Daten, Backups werden ausgeschaltet.',
	copiesDeleted: 'Kopien gelöscht',
	problems: {
		iCloudOff:
			'iCloud ist nicht verfügbar. Melde dich in den Einstellungen deines Handys bei iCloud an und aktiviere iCloud Drive für Evenday.',
		notConnected:
			'Backups liegen in einem versteckten Ordner in deinem {{provider}}. Deine anderen Dateien sieht Evenday nicht.',
		signInExpired: 'Evenday hat keinen Zugriff mehr auf {{provider}}. Verbinde es erneut.',
		signInFailed:
			'Die Anmeldung bei {{provider}} hat nicht geklappt. Versuche es später erneut.',
		offline: '{{provider}} ist nicht erreichbar. Prüfe deine Internetverbindung.',
		storageFull:
			'In {{provider}} ist kein Platz mehr. Gib Speicher frei und versuche es erneut.',
		phoneFull:
			'Die Kopie wurde nicht gespeichert. Gib Speicher auf diesem Handy frei und versuche es erneut.',
		serviceUnavailable: '{{provider}} antwortet nicht. Versuche es in ein paar Minuten erneut.',
		fileNotFound: 'Diese Kopie ist nicht mehr in {{provider}}. Wähle eine andere.',
		downloadPending:
			'{{provider}} lädt diese Kopie noch. Bleibe online und versuche es in einer Minute erneut.',
		recordsDamaged: 'Beschädigte Daten ersetzen nie dein letztes Backup.',
		recordsUnreadable:
			'Die Daten auf diesem Handy ließen sich nicht lesen. Versuche es erneut oder starte das Handy neu.',
		recordsTooLarge:
			'Deine Daten sind größer als die {{maxSize}}, die in ein Backup passen. Exportiere sie als CSV, um eine Kopie zu haben.',
	},
	restore: {
		band: 'Wiederherstellen',
		title: 'Backup wiederherstellen',
		olderCopy: 'Ältere Kopie wiederherstellen',
		fromFile: 'Aus Datei wiederherstellen',
		fromFileDetail: 'Ein JSON-Export von iPhone oder Android',
		file: 'Datei',
		safetyCopy: 'Zurück zu den vorherigen Daten',
		safetyCopyDetail: 'Sicherheitskopie: {{time}}',
		safetyCopyRestored: 'Vorherige Daten wiederhergestellt',
		restored: 'Backup wiederhergestellt',
		failed: 'Das Backup wurde nicht wiederhergestellt, nichts hat sich geändert. Prüfe den freien Speicher und versuche es erneut.',
		checking: 'Backup wird geprüft …',
		restoring: 'Wird wiederhergestellt …',
		noCopies: 'Keine Backups gefunden',
		noCopiesDetail: 'Prüfe, ob du bei {{provider}} dasselbe Konto wie zuvor nutzt.',
		otherAccount: 'Anderes Konto verwenden',
		thisPhone: 'Dieses Handy',
		otherInstall: 'Frühere Daten oder anderes Handy',
		latest: 'Neuestes Backup',
		copyDetail_one: '{{entries}} Eintrag · {{size}}',
		copyDetail_other: '{{entries}} Einträge · {{size}}',
		showOlder_one: '{{count}} ältere Kopie anzeigen',
		showOlder_other: '{{count}} ältere Kopien anzeigen',
		deleteGroup_one: 'Diese Kopie löschen',
		deleteGroup_other: 'Diese Kopien löschen',
		deleteGroupQuestion_one:
			'{{count}} Kopie aus {{provider}} löschen? Das lässt sich nicht rückgängig machen.',
		deleteGroupQuestion_other:
			'{{count}} Kopien aus {{provider}} löschen? Das lässt sich nicht rückgängig machen.',
		listTitle: 'Deine Backups',
		safetyCopyQuestion:
			'Alles, was du nach der Sicherheitskopie ({{time}}) hinzugefügt oder geändert hast, verschwindet aus der App. Deine jetzigen Daten werden zur neuen Sicherheitskopie.',
		safetyCopyConfirm: 'Zurückgehen',
	},
	size: {
		kilobytes: '{{value}} kB',
		megabytes: '{{value}} MB',
	},
	conflict: {
		found: 'Weiteres Backup gefunden',
		foundDetail: '{{time}} · Vergleiche es mit diesem Handy.',
		title: 'Daten wählen',
		intro: 'Auf diesem Handy gibt es schon Daten. Das Backup würde sie ganz ersetzen.',
		entries: 'Einträge',
		latestEntry: 'Letzter Eintrag',
		noEntry: 'Keiner',
		useBackup: 'Backup verwenden',
		footnote:
			'So oder so geht nichts verloren: Das Backup bleibt erhalten, und du kannst die Wiederherstellung rückgängig machen.',
	},
	refusals: {
		empty: 'Diese Datei ist leer.',
		tooLarge: 'Diese Datei ist größer als die erlaubten {{maxSize}}.',
		tooDeep: 'Diese Datei ist für ein Evenday-Backup zu tief verschachtelt.',
		truncated: 'Dieses Backup ist unvollständig: Das Ende fehlt.',
		foreign: 'Diese Datei ist kein Evenday-Backup.',
		newerVersion:
			'Dieses Backup stammt aus einer neueren Evenday-Version. Aktualisiere zuerst die App.',
		malformed: 'Dieses Backup enthält einen ungültigen Wert.',
		brokenReference:
			'Dieses Backup verweist auf etwas, das darin fehlt, etwa eine Kategorie oder Geldbörse.',
		duplicateId: 'Dieses Backup enthält dasselbe Element doppelt.',
		periodsNotContiguous: 'Die Monate in diesem Backup überschneiden sich oder haben Lücken.',
	},
	nothingChanged: 'Auf diesem Handy hat sich nichts geändert.',
	refusalLocation: 'Fundstelle: {{path}}',
	damage: {
		title: 'Einige Daten sind beschädigt',
		months: 'Die Einträge für {{months}} sind nicht lesbar.',
		rolledBack: 'Die letzten Änderungen gingen verloren. Letzter intakter Stand: {{time}}.',
		repair: 'Aus Backup reparieren',
		repaired: 'Daten repariert',
		repairUnavailable:
			'Kein Backup passt zu den beschädigten Einträgen. Stelle eine ganze Kopie wieder her oder mache ohne sie weiter.',
		accept: 'Ohne diese Daten weitermachen',
		acceptQuestion:
			'Ohne die beschädigten Daten weitermachen? Deine bisherigen Backups bleiben, und neue werden erstellt.',
		restoreAll: 'Ganze Kopie wiederherstellen',
	},
	recovery: {
		unreadable: {
			title: 'Deine Daten lassen sich nicht öffnen',
			detail: 'Der Speicher dieses Handys hat nicht geantwortet. Nichts wurde gelöscht. Versuche es erneut oder starte das Handy neu.',
		},
		damaged: {
			title: 'Deine Daten sind beschädigt',
			detail: 'Evenday kann seine Dateien auf diesem Handy nicht lesen und hat sie nicht verändert. Ein Backup oder eine exportierte Datei bringt deine Daten zurück.',
		},
		newerVersion: {
			title: 'Aktualisiere Evenday',
			detail: 'Deine Daten stammen aus einer neueren Evenday-Version. Sie sind unverändert und öffnen sich nach dem Update.',
		},
		erase: 'Löschen und neu beginnen',
		eraseQuestion:
			'Die Evenday-Daten auf diesem Handy löschen? Das lässt sich nicht rückgängig machen. Deine Cloud-Backups bleiben.',
		eraseConfirm: 'Löschen',
	},
	export: {
		title: 'Export',
		json: {
			band: 'Alles',
			detail: 'Einträge, Wiederkehrendes, Geldbörsen, Tresor, Anlagen und Einstellungen in einer Datei. „Aus Datei wiederherstellen“ liest sie auf iPhone oder Android wieder ein.',
			action: 'Als JSON exportieren',
		},
		csv: {
			band: 'Für Tabellen',
			detail: 'Eine Zeile pro Eintrag, mit Datum, Betrag, Kategorie und Notiz. Für Excel, Numbers oder Google Tabellen.',
			action: 'Als CSV exportieren',
		},
		preparing: 'Datei wird erstellt …',
		unlock: 'Der Export gehört zu Premium',
		unlockDetail: 'Cloud-Backup und Wiederherstellung sind immer kostenlos.',
		footnote: 'Exportierte Dateien sind nicht verschlüsselt. Wer eine bekommt, kann sie lesen.',
		failed: 'Die Datei wurde nicht erstellt. Prüfe den freien Speicher und versuche es erneut.',
		damaged:
			'Einige Einträge sind nicht lesbar, die Datei wäre unvollständig. Repariere sie zuerst unter Backup.',
	},
};
