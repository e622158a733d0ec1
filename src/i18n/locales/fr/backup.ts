import type { Translation } from '../../translation';
import type { backupMessages as english } from '../en/backup';

export const backupMessages: Translation<typeof english> = {
	title: 'Sauvegarde',
	status: {
		current: 'Sauvegarde à jour',
		uploading: 'Sauvegarde en cours…',
		waiting: 'Pas encore de sauvegarde',
		paused: 'Sauvegardes en pause',
		notConnected: 'Sauvegarde non connectée',
		off: 'Sauvegardes désactivées',
	},
	activeDetail: 'Une copie est enregistrée sur votre {{provider}} après chaque modification.',
	offDetail:
		'Vos modifications ne restent que sur ce téléphone. Si vous le perdez, elles seront perdues.',
	automatic: 'Sauvegarde automatique',
	lastBackup: 'Dernière sauvegarde',
	noneYet: 'Aucune',
	retention:
		'Evenday garde la dernière copie, une par jour pendant deux semaines et une par mois pendant un an.',
	connect: 'Connecter {{provider}}',
	disconnect: 'Déconnecter {{provider}}',
	connected: '{{provider}} est connecté',
	offer: 'Sauvegarde automatique et gratuite, en cas de perte du téléphone.',
	pausedSince: 'Depuis le {{date}}, rien n’est sauvegardé.',
	usePhoneData: 'Utiliser les données du téléphone',
	usePhoneDataDetail: 'Elles deviennent la dernière sauvegarde',
	phoneDataKept: 'Données du téléphone conservées',
	deleteAll: 'Supprimer toutes les copies du cloud',
	deleteAllQuestion:
		'Supprimer toutes les sauvegardes Evenday sur {{provider}}, y compris celles d’autres téléphones ? C’est irréversible. Ce téléphone garde ses données et les sauvegardes sont désactivées.',
	copiesDeleted: 'Copies supprimées',
	problems: {
		iCloudOff:
			'iCloud n’est pas disponible. Dans les Réglages du téléphone, connectez-vous à iCloud et activez iCloud Drive pour Evenday.',
		notConnected:
			'Les sauvegardes vont dans un dossier masqué de votre {{provider}}. Evenday ne voit pas vos autres fichiers.',
		signInExpired: 'Evenday n’a plus accès à {{provider}}. Reconnectez-le.',
		signInFailed: 'La connexion à {{provider}} a échoué. Réessayez plus tard.',
		offline: '{{provider}} est injoignable. Vérifiez votre connexion internet.',
		storageFull: 'Votre {{provider}} est plein. Libérez de l’espace, puis réessayez.',
		phoneFull:
			'La copie n’a pas pu être enregistrée. Libérez de l’espace sur ce téléphone, puis réessayez.',
		serviceUnavailable: '{{provider}} ne répond pas. Réessayez dans quelques minutes.',
		fileNotFound: 'Cette copie n’est plus sur {{provider}}. Choisissez-en une autre.',
		downloadPending:
			'{{provider}} télécharge encore cette copie. Restez en ligne et réessayez dans une minute.',
		recordsDamaged: 'Des données endommagées ne remplacent jamais votre sauvegarde.',
		recordsUnreadable:
			'Impossible de lire les données de ce téléphone. Réessayez ou redémarrez-le.',
		recordsTooLarge:
			'Vos données dépassent les {{maxSize}} d’une sauvegarde. Exportez-les en CSV pour en garder une copie.',
	},
	restore: {
		band: 'Restaurer',
		title: 'Restaurer une sauvegarde',
		olderCopy: 'Restaurer une copie antérieure',
		fromFile: 'Restaurer depuis un fichier',
		fromFileDetail: 'Un export JSON d’iPhone ou d’Android',
		file: 'Fichier',
		safetyCopy: 'Revenir aux données précédentes',
		safetyCopyDetail: 'Copie de sécurité : {{time}}',
		safetyCopyRestored: 'Données précédentes restaurées',
		restored: 'Sauvegarde restaurée',
		failed: 'La restauration a échoué et rien n’a changé. Vérifiez l’espace libre du téléphone et réessayez.',
		checking: 'Vérification de la sauvegarde…',
		restoring: 'Restauration…',
		noCopies: 'Aucune sauvegarde trouvée',
		noCopiesDetail: 'Vérifiez qu’il s’agit du même compte {{provider}} qu’avant.',
		otherAccount: 'Utiliser un autre compte',
		thisPhone: 'Ce téléphone',
		otherInstall: 'Anciennes données ou autre téléphone',
		latest: 'Dernière sauvegarde',
		copyDetail_one: '{{entries}} opération · {{size}}',
		copyDetail_other: '{{entries}} opérations · {{size}}',
		showOlder_one: 'Afficher {{count}} copie antérieure',
		showOlder_other: 'Afficher {{count}} copies antérieures',
		deleteGroup_one: 'Supprimer cette copie',
		deleteGroup_other: 'Supprimer ces copies',
		deleteGroupQuestion_one: 'Supprimer {{count}} copie sur {{provider}} ? C’est irréversible.',
		deleteGroupQuestion_other:
			'Supprimer {{count}} copies sur {{provider}} ? C’est irréversible.',
		listTitle: 'Vos sauvegardes',
		safetyCopyQuestion:
			'Tout ce que vous avez ajouté ou modifié après la copie de sécurité ({{time}}) disparaîtra de l’app. Vos données actuelles deviendront la nouvelle copie de sécurité.',
		safetyCopyConfirm: 'Revenir en arrière',
	},
	size: {
		kilobytes: '{{value}} ko',
		megabytes: '{{value}} Mo',
	},
	conflict: {
		found: 'Une autre sauvegarde existe',
		foundDetail: '{{time}} · Comparez-la à ce téléphone.',
		title: 'Choix des données',
		intro: 'Ce téléphone contient déjà des données. La sauvegarde les remplacerait toutes.',
		entries: 'Opérations',
		latestEntry: 'Dernière opération',
		noEntry: 'Aucune',
		useBackup: 'Utiliser la sauvegarde',
		footnote:
			'Vous ne perdez rien : la sauvegarde reste en place et une restauration peut être annulée.',
	},
	refusals: {
		empty: 'Ce fichier est vide.',
		tooLarge: 'Ce fichier dépasse la limite de {{maxSize}}.',
		tooDeep: 'Ce fichier est trop imbriqué pour être une sauvegarde Evenday.',
		truncated: 'Cette sauvegarde est incomplète : il manque la fin.',
		foreign: 'Ce fichier n’est pas une sauvegarde Evenday.',
		newerVersion:
			'Cette sauvegarde vient d’une version plus récente d’Evenday. Mettez d’abord l’app à jour.',
		malformed: 'Cette sauvegarde contient une valeur non valide.',
		brokenReference:
			'Cette sauvegarde renvoie à une catégorie, un porte-monnaie ou un autre élément absent.',
		duplicateId: 'Cette sauvegarde contient deux fois le même élément.',
		periodsNotContiguous: 'Les mois de cette sauvegarde se chevauchent ou ne se suivent pas.',
	},
	nothingChanged: 'Rien n’a changé sur ce téléphone.',
	refusalLocation: 'Emplacement : {{path}}',
	damage: {
		title: 'Des données sont endommagées',
		months: 'Opérations illisibles : {{months}}.',
		rolledBack: 'Des modifications récentes sont perdues. Dernier état intact : {{time}}.',
		repair: 'Réparer avec la sauvegarde',
		repaired: 'Données réparées',
		repairUnavailable:
			'Aucune sauvegarde ne correspond aux opérations endommagées. Restaurez une copie entière ou continuez sans elles.',
		accept: 'Continuer sans ces données',
		acceptQuestion:
			'Continuer sans les données endommagées ? Vos sauvegardes sont conservées et de nouvelles seront faites.',
		restoreAll: 'Restaurer une copie entière',
	},
	recovery: {
		unreadable: {
			title: 'Impossible d’ouvrir vos données',
			detail: 'Le stockage du téléphone n’a pas répondu. Rien n’a été supprimé. Réessayez ou redémarrez le téléphone.',
		},
		damaged: {
			title: 'Vos données sont endommagées',
			detail: 'Evenday ne peut pas lire ses fichiers sur ce téléphone et n’y a pas touché. Une sauvegarde ou un fichier exporté rétablit vos données.',
		},
		newerVersion: {
			title: 'Mettez Evenday à jour',
			detail: 'Vos données viennent d’une version plus récente d’Evenday. Elles sont intactes et s’ouvriront après la mise à jour.',
		},
		erase: 'Effacer et repartir de zéro',
		eraseQuestion:
			'Effacer les données d’Evenday sur ce téléphone ? C’est irréversible. Vos sauvegardes dans le cloud sont conservées.',
		eraseConfirm: 'Effacer',
	},
	export: {
		title: 'Exporter',
		json: {
			band: 'Tout',
			detail: 'Opérations, récurrents, porte-monnaie, coffre, actifs et réglages dans un seul fichier. « Restaurer depuis un fichier » le relit sur iPhone ou Android.',
			action: 'Exporter en JSON',
		},
		csv: {
			band: 'Pour un tableur',
			detail: 'Une ligne par opération, avec date, montant, catégorie et note. S’ouvre dans Excel, Numbers ou Google Sheets.',
			action: 'Exporter en CSV',
		},
		preparing: 'Préparation du fichier…',
		unlock: 'L’export fait partie de Premium',
		unlockDetail: 'La sauvegarde et la restauration sont toujours gratuites.',
		footnote:
			'Les fichiers exportés ne sont pas chiffrés. Toute personne qui en reçoit un peut le lire.',
		failed: 'Le fichier n’a pas pu être créé. Vérifiez l’espace libre du téléphone et réessayez.',
		damaged:
			'Des opérations sont illisibles et le fichier serait incomplet. Réparez-les d’abord dans Sauvegarde.',
	},
};
