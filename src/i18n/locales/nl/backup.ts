import type { Translation } from '../../translation';
import type { backupMessages as english } from '../en/backup';

export const backupMessages: Translation<typeof english> = {
	title: 'Back-up',
	status: {
		current: 'Back-up is bijgewerkt',
		uploading: 'Back-up maken…',
		waiting: 'Nog geen back-up',
		paused: 'Back-ups gepauzeerd',
		notConnected: 'Back-up niet gekoppeld',
		off: 'Back-ups staan uit',
	},
	activeDetail: 'Na elke wijziging gaat er een kopie naar je eigen {{provider}}.',
	offDetail:
		'Nieuwe wijzigingen staan alleen op deze telefoon. Raak je hem kwijt, dan zijn ze weg.',
	automatic: 'Automatische back-up',
	lastBackup: 'Laatste back-up',
	noneYet: 'Nog geen',
	retention:
		'Evenday bewaart de nieuwste kopie, twee weken lang één per dag en een jaar lang één per maand.',
	connect: '{{provider}} koppelen',
	disconnect: '{{provider}} ontkoppelen',
	connected: '{{provider}} is gekoppeld',
	offer: 'Gratis automatische back-up, voor als je deze telefoon kwijtraakt.',
	pausedSince: 'Wijzigingen sinds {{date}} hebben geen back-up.',
	usePhoneData: 'Gegevens van deze telefoon gebruiken',
	usePhoneDataDetail: 'Die worden de nieuwste back-up',
	phoneDataKept: 'Gegevens van deze telefoon behouden',
	deleteAll: 'Alle cloudkopieën verwijderen',
	deleteAllQuestion:
		'Alle Evenday-back-ups in {{provider}} verwijderen, ook die van andere telefoons? Dit kun je niet ongedaan maken. Deze telefoon houdt zijn gegevens en back-ups gaan uit.',
	copiesDeleted: 'Kopieën verwijderd',
	problems: {
		iCloudOff:
			'iCloud is niet beschikbaar. Log in bij iCloud via de instellingen van je telefoon en zet iCloud Drive aan voor Evenday.',
		notConnected:
			'Back-ups staan in een verborgen map in je eigen {{provider}}. Evenday ziet je andere bestanden niet.',
		signInExpired: 'Evenday heeft geen toegang meer tot {{provider}}. Koppel het opnieuw.',
		signInFailed: 'Inloggen bij {{provider}} is niet gelukt. Probeer het later opnieuw.',
		offline: '{{provider}} is niet bereikbaar. Controleer je internetverbinding.',
		storageFull: 'Je {{provider}} is vol. Maak ruimte vrij en probeer het opnieuw.',
		phoneFull:
			'De kopie is niet opgeslagen. Maak ruimte vrij op deze telefoon en probeer het opnieuw.',
		serviceUnavailable:
			'{{provider}} reageert niet. Probeer het over een paar minuten opnieuw.',
		fileNotFound: 'Die kopie staat niet meer in {{provider}}. Kies een andere.',
		downloadPending:
			'{{provider}} downloadt deze kopie nog. Blijf online en probeer het over een minuut opnieuw.',
		recordsDamaged: 'Beschadigde gegevens vervangen nooit je laatste back-up.',
		recordsUnreadable:
			'De gegevens op deze telefoon zijn niet te lezen. Probeer het opnieuw of herstart je telefoon.',
		recordsTooLarge:
			'Je gegevens zijn groter dan de {{maxSize}} die in een back-up past. Exporteer ze als CSV om een kopie te bewaren.',
	},
	restore: {
		band: 'Herstellen',
		title: 'Back-up herstellen',
		olderCopy: 'Oudere kopie herstellen',
		fromFile: 'Herstellen uit een bestand',
		fromFileDetail: 'Een JSON-export van iPhone of Android',
		file: 'Bestand',
		safetyCopy: 'Terug naar de vorige gegevens',
		safetyCopyDetail: 'Veiligheidskopie: {{time}}',
		safetyCopyRestored: 'Vorige gegevens hersteld',
		restored: 'Back-up hersteld',
		failed: 'De back-up is niet hersteld en er is niets veranderd. Controleer de vrije ruimte en probeer het opnieuw.',
		checking: 'Back-up controleren…',
		restoring: 'Herstellen…',
		noCopies: 'Geen back-ups gevonden',
		noCopiesDetail: 'Controleer of je bij {{provider}} hetzelfde account gebruikt als eerst.',
		otherAccount: 'Ander account gebruiken',
		thisPhone: 'Deze telefoon',
		otherInstall: 'Eerdere gegevens of andere telefoon',
		latest: 'Nieuwste back-up',
		copyDetail_one: '{{entries}} boeking · {{size}}',
		copyDetail_other: '{{entries}} boekingen · {{size}}',
		showOlder_one: '{{count}} oudere kopie tonen',
		showOlder_other: '{{count}} oudere kopieën tonen',
		deleteGroup_one: 'Deze kopie verwijderen',
		deleteGroup_other: 'Deze kopieën verwijderen',
		deleteGroupQuestion_one:
			'{{count}} kopie uit {{provider}} verwijderen? Dit kun je niet ongedaan maken.',
		deleteGroupQuestion_other:
			'{{count}} kopieën uit {{provider}} verwijderen? Dit kun je niet ongedaan maken.',
		listTitle: 'Je back-ups',
		safetyCopyQuestion:
			'Alles wat je na de veiligheidskopie ({{time}}) hebt toegevoegd of gewijzigd, verdwijnt uit de app. Je huidige gegevens worden de nieuwe veiligheidskopie.',
		safetyCopyConfirm: 'Teruggaan',
	},
	size: {
		kilobytes: '{{value}} kB',
		megabytes: '{{value}} MB',
	},
	conflict: {
		found: 'Andere back-up gevonden',
		foundDetail: '{{time}} · Vergelijk hem met deze telefoon.',
		title: 'Kies je gegevens',
		intro: 'Op deze telefoon staan al gegevens. De back-up zou ze allemaal vervangen.',
		entries: 'Boekingen',
		latestEntry: 'Laatste boeking',
		noEntry: 'Geen',
		useBackup: 'Back-up gebruiken',
		footnote:
			'Er gaat hoe dan ook niets verloren: de back-up blijft staan en herstellen kun je ongedaan maken.',
	},
	refusals: {
		empty: 'Dit bestand is leeg.',
		tooLarge: 'Dit bestand is groter dan de limiet van {{maxSize}}.',
		tooDeep: 'Dit bestand is te diep genest voor een Evenday-back-up.',
		truncated: 'Deze back-up is onvolledig: het einde ontbreekt.',
		foreign: 'Dit bestand is geen Evenday-back-up.',
		newerVersion:
			'Deze back-up komt uit een nieuwere versie van Evenday. Werk eerst de app bij.',
		malformed: 'Deze back-up bevat een ongeldige waarde.',
		brokenReference:
			'Deze back-up verwijst naar een categorie, portemonnee of ander item dat erin ontbreekt.',
		duplicateId: 'Deze back-up bevat hetzelfde item twee keer.',
		periodsNotContiguous: 'De maanden in deze back-up overlappen of sluiten niet aan.',
	},
	nothingChanged: 'Op deze telefoon is niets veranderd.',
	refusalLocation: 'Locatie: {{path}}',
	damage: {
		title: 'Sommige gegevens zijn beschadigd',
		months: 'De boekingen van {{months}} zijn niet te lezen.',
		rolledBack: 'Recente wijzigingen zijn verloren gegaan. Laatst goed opgeslagen: {{time}}.',
		repair: 'Repareren met back-up',
		repaired: 'Gegevens gerepareerd',
		repairUnavailable:
			'Geen back-up past bij de beschadigde boekingen. Herstel een hele kopie of ga verder zonder deze boekingen.',
		accept: 'Verder zonder deze gegevens',
		acceptQuestion:
			'Verder zonder de beschadigde gegevens? Je bestaande back-ups blijven bewaard en er komen nieuwe bij.',
		restoreAll: 'Hele kopie herstellen',
	},
	recovery: {
		unreadable: {
			title: 'Je gegevens zijn niet te openen',
			detail: 'De opslag van deze telefoon reageerde niet. Er is niets verwijderd. Probeer het opnieuw of herstart je telefoon.',
		},
		damaged: {
			title: 'Je gegevens zijn beschadigd',
			detail: 'Evenday kan zijn bestanden op deze telefoon niet lezen en heeft ze niet gewijzigd. Met een back-up of exportbestand krijg je je gegevens terug.',
		},
		newerVersion: {
			title: 'Werk Evenday bij',
			detail: 'Je gegevens komen uit een nieuwere versie van Evenday. Ze zijn intact en openen zodra je de app bijwerkt.',
		},
		erase: 'Wissen en opnieuw beginnen',
		eraseQuestion:
			'De gegevens van Evenday op deze telefoon wissen? Dit kun je niet ongedaan maken. Je cloudback-ups blijven bewaard.',
		eraseConfirm: 'Wissen',
	},
	export: {
		title: 'Exporteren',
		json: {
			band: 'Alles',
			detail: 'Boekingen, terugkerende posten, portemonnees, kluis, bezittingen en instellingen in één bestand. ‘Herstellen uit een bestand’ leest het weer in op iPhone of Android.',
			action: 'Exporteren als JSON',
		},
		csv: {
			band: 'Voor een spreadsheet',
			detail: 'Eén rij per boeking, met datum, bedrag, categorie en notitie. Opent in Excel, Numbers of Google Spreadsheets.',
			action: 'Exporteren als CSV',
		},
		preparing: 'Bestand maken…',
		unlock: 'Exporteren hoort bij Premium',
		unlockDetail: 'Cloudback-up en herstellen zijn altijd gratis.',
		footnote:
			'Exportbestanden zijn niet versleuteld. Iedereen met wie je er een deelt, kan het lezen.',
		failed: 'Het bestand is niet gemaakt. Controleer de vrije ruimte en probeer het opnieuw.',
		damaged:
			'Sommige boekingen zijn niet te lezen, dus het bestand zou onvolledig zijn. Repareer ze eerst bij Back-up.',
	},
};
