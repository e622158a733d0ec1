import type { Translation } from '../../translation';
import type { settingsMessages as english } from '../en/settings';

export const settingsMessages: Translation<typeof english> = {
	groups: {
		app: 'App',
		data: 'Je gegevens',
		about: 'Over Evenday',
	},
	notifications: 'Meldingen',
	premiumActive: 'Actief',
	freeVersion: 'Gratis versie',
	backup: {
		off: 'Uit',
		notConnected: 'Niet gekoppeld',
		paused: 'Gepauzeerd',
		waiting: 'Nog geen',
		current: 'Aan',
	},
	import: 'Importeren uit CSV',
	export: 'Exporteren',
	version: 'Versie',
	erase: {
		title: 'Alle gegevens wissen',
		question:
			'Alle gegevens op deze telefoon wissen? Dit kun je niet ongedaan maken. Je cloudkopieën blijven bestaan; die verwijder je vooraf bij Back-up.',
		confirm: 'Wissen',
		failed: 'Je gegevens konden niet worden gewist. Probeer het opnieuw.',
	},
	payDay: {
		longer_one: '{{count}} dag langer',
		longer_other: '{{count}} dagen langer',
		shorter_one: '{{count}} dag korter',
		shorter_other: '{{count}} dagen korter',
		nextStart: 'Volgende maand begint',
		lateDay: 'Een maand begint uiterlijk op de 28e',
		footnote:
			'Je maandloon verhuist naar de nieuwe dag. Deze maand wordt daarvoor langer of korter en dekt alle vaste lasten die erin vallen. Eerdere maanden blijven zoals ze waren.',
	},
	privacy: {
		title: 'Privacy',
		summary: 'Evenday heeft geen account, geen advertenties en geen gebruiksanalyse.',
		device: {
			title: 'Je gegevens',
			body: 'Je boekingen, budget, kluis en bezittingen staan op deze telefoon, en een iPhone neemt ze op in zijn eigen back-up. De server van Evenday ontvangt ze nooit. Een geïmporteerd bestand wordt op de telefoon gelezen en een export gaat alleen waar jij die heen stuurt.',
		},
		backup: {
			title: 'Back-up',
			body: 'Staat back-up aan, dan gaan kopieën rechtstreeks van deze telefoon naar je eigen iCloud of Google Drive, beveiligd door dat account; Evenday voegt geen eigen wachtwoord toe. Voor Drive geeft de server van Evenday de inlogtokens door tussen de app en Google, zonder ze te bewaren.',
		},
		market: {
			title: 'Koersen',
			body: 'Zodra je een tweede valuta gebruikt, vraagt de app wisselkoersen op bij de server van Evenday, voor iedereen met hetzelfde verzoek. Met Premium stuurt de app ook de symbolen van je aandelen en crypto, nooit de aantallen. Zoals elke server ziet deze het IP-adres van je telefoon.',
		},
		surfaces: {
			title: 'Buiten de app',
			body: 'Meldingen, widgets en het horloge krijgen hun bedragen van deze telefoon en kunnen die ook tonen als hij vergrendeld is. Wat je tegen een spraakassistent zegt, verwerkt de maker daarvan.',
		},
		purchases: {
			title: 'Aankopen',
			body: 'Je appstore regelt de betaling. Evenday weet alleen of je Premium hebt.',
		},
		deletion: {
			title: 'Je gegevens verwijderen',
			body: '‘Alle gegevens wissen’ in Instellingen verwijdert je gegevens van deze telefoon. Cloudkopieën blijven tot je ze verwijdert bij Back-up.',
		},
	},
};
