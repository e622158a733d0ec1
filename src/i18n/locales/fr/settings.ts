import type { Translation } from '../../translation';
import type { settingsMessages as english } from '../en/settings';

export const settingsMessages: Translation<typeof english> = {
	groups: {
		app: 'App',
		data: 'Vos données',
		about: 'À propos d’Evenday',
	},
	notifications: 'Notifications',
	premiumActive: 'Actif',
	freeVersion: 'Version gratuite',
	backup: {
		off: 'Désactivée',
		notConnected: 'Non connectée',
		paused: 'En pause',
		waiting: 'Aucune',
		current: 'Activée',
	},
	import: 'Importer un CSV',
	export: 'Exporter',
	version: 'Version',
	erase: {
		title: 'Effacer toutes les données',
		question:
			'Effacer toutes les données de ce téléphone ? C’est irréversible. Vos copies dans le cloud sont conservées ; pour les supprimer aussi, passez d’abord par Sauvegarde.',
		confirm: 'Effacer',
		failed: 'Vos données n’ont pas pu être effacées. Réessayez.',
	},
	payDay: {
		longer_one: '{{count}} jour de plus',
		longer_other: '{{count}} jours de plus',
		shorter_one: '{{count}} jour de moins',
		shorter_other: '{{count}} jours de moins',
		nextStart: 'Début du mois suivant',
		lateDay: 'Un mois commence au plus tard le 28',
		footnote:
			'Votre paie mensuelle passe au nouveau jour. Le mois en cours s’allonge ou raccourcit en conséquence et couvre toutes les charges qui y tombent. Les mois passés ne changent pas.',
	},
	privacy: {
		title: 'Confidentialité',
		summary: 'Evenday fonctionne sans compte, sans publicité et sans mesure d’audience.',
		device: {
			title: 'Vos données',
			body: 'Vos opérations, votre budget, votre coffre et vos actifs sont stockés sur ce téléphone, et un iPhone les inclut dans sa propre sauvegarde. Le serveur d’Evenday ne les reçoit jamais. Un fichier importé est lu sur le téléphone, et un export ne va que là où vous l’envoyez.',
		},
		backup: {
			title: 'Sauvegarde',
			body: 'Si la sauvegarde est activée, les copies vont directement de ce téléphone vers votre iCloud ou Google Drive, protégées par ce compte ; Evenday n’ajoute pas de mot de passe. Pour Drive, le serveur d’Evenday transmet les jetons de connexion entre l’app et Google, sans les conserver.',
		},
		market: {
			title: 'Taux et cours',
			body: 'Dès que vous utilisez une deuxième devise, l’app demande les taux au serveur d’Evenday, par une requête identique pour tous. Avec Premium, elle envoie aussi les symboles de vos actions et cryptos, jamais les quantités. Comme tout serveur, il voit l’adresse IP de votre téléphone.',
		},
		surfaces: {
			title: 'Hors de l’app',
			body: 'Les notifications, les widgets et la montre reçoivent leurs chiffres de ce téléphone et peuvent les afficher quand il est verrouillé. Ce que vous dites à un assistant vocal est traité par son éditeur.',
		},
		purchases: {
			title: 'Achats',
			body: 'Votre boutique d’applications gère le paiement. Evenday sait seulement si vous avez Premium.',
		},
		deletion: {
			title: 'Supprimer vos données',
			body: '« Effacer toutes les données », dans Réglages, retire vos données de ce téléphone. Les copies dans le cloud restent jusqu’à leur suppression dans Sauvegarde.',
		},
	},
};
