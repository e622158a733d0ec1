import type { Translation } from '../../translation';
import type { surfacesMessages as english } from '../en/surfaces';

export const surfacesMessages: Translation<typeof english> = {
	labels: {
		leftToday: 'Reste aujourd’hui',
		nearLimit: 'Limite proche',
		overToday: 'Budget dépassé',
		spentOfFund: '{spent} dépensés sur {fund}',
		tomorrow: 'Demain {amount}',
		leftSentence: 'Il reste {amount} aujourd’hui.',
		overSentence: '{amount} de trop aujourd’hui.',
		loggedSentence: 'J’ai ajouté {amount} à {category}.',
		saveFailed: 'La dépense n’a pas pu être enregistrée. Réessayez.',
		logExpense: 'Nouvelle dépense',
		next: 'Choisir une catégorie',
		deleteDigit: 'Effacer le dernier chiffre',
		waitingForPhone: 'Enregistré ici. Envoi à l’iPhone dès qu’il est à portée.',
		lockedTitle: 'Widget verrouillé',
		lockedMessage: 'Débloquez-le avec Evenday Premium.',
		staleTitle: 'Ouvrez Evenday',
		staleMessage: 'Ouvrez l’app sur votre téléphone pour voir le budget du jour.',
		morningTitle: 'Bonjour',
	},
	amountRefused:
		'Rien n’a été saisi. Indiquez un montant de {{min}} à {{max}}, sans décimales en trop.',
	notSetUp: {
		title: 'Pas encore de budget',
		message: 'Touchez pour configurer Evenday.',
	},
	title: 'Widgets et raccourcis',
	widgetsBand: 'Widgets',
	freeBand: 'Toujours gratuit',
	access: {
		trial_one: 'Il reste {{count}} jour d’essai gratuit.',
		trial_other: 'Il reste {{count}} jours d’essai gratuit.',
		trialAction: 'Garder les widgets avec Premium',
		locked: 'Votre essai gratuit est terminé.',
		lockedAction: 'Débloquer les widgets avec Premium',
		premium: 'Les widgets sont débloqués avec Premium.',
		legacy: 'Vous étiez là dès le début : les widgets restent gratuits.',
	},
	add: {
		widget: 'Ajouter le widget',
		tile: 'Ajouter le bloc',
		noPrompt: 'S’il n’y est pas encore, suivez les étapes ci-dessus.',
	},
	guides: {
		iosHome: {
			title: 'Écran d’accueil',
			summary: 'Ce qu’il reste aujourd’hui, et + pour saisir',
			step1: 'Maintenez le doigt sur l’écran d’accueil, puis touchez « Modifier » et « Ajouter un widget ».',
			step2: 'Choisissez Evenday et une taille. Le format large ajoute le budget de demain et vos catégories récentes.',
		},
		lockScreen: {
			title: 'Écran verrouillé',
			summary: 'Visible sans déverrouiller',
			step1: 'Maintenez le doigt sur l’écran verrouillé, touchez « Personnaliser », puis la zone des widgets.',
			step2: 'Choisissez Evenday, puis ajoutez « Reste aujourd’hui », le bouton + ou les deux.',
		},
		watchFace: {
			title: 'Cadran de la montre',
			summary: 'Ce qu’il reste, au poignet',
			step1: 'Maintenez le doigt sur le cadran, touchez « Modifier » et balayez jusqu’aux complications.',
			step2: 'Touchez-en une et choisissez Evenday.',
		},
		siri: {
			title: 'Siri',
			summary: '« Ajoute à courses dans Evenday »',
			step1: 'Dites-le avec n’importe quelle catégorie. Siri demande le montant, l’enregistre et indique ce qu’il reste.',
			step2: 'Pour simplement vérifier, demandez « Combien reste-t-il dans Evenday ? »',
		},
		control: {
			title: 'Centre de contrôle',
			summary: 'Saisissez depuis n’importe quelle app',
			step1: 'À partir d’iOS 18, ouvrez le centre de contrôle, puis touchez + et « Ajouter une commande ».',
			step2: 'Cherchez Evenday et choisissez « Nouvelle dépense ».',
		},
		actionButton: {
			title: 'Bouton Action',
			summary: 'Saisissez sans ouvrir l’app',
			step1: 'Dans les Réglages de l’iPhone, ouvrez « Bouton Action » et balayez jusqu’à « Raccourci ».',
			step2: 'Choisissez Evenday, puis « Saisir une dépense ». L’action figure aussi dans l’app Raccourcis.',
		},
		watchApp: {
			title: 'Apple Watch',
			summary: 'Saisissez même loin de votre iPhone',
			step1: 'Ouvrez l’app Watch sur votre iPhone et installez Evenday.',
			step2: 'Sur la montre, touchez +, saisissez le montant et choisissez une catégorie. L’iPhone le reçoit tout seul.',
		},
		androidHome: {
			title: 'Écran d’accueil',
			summary: 'Ce qu’il reste aujourd’hui, et + pour saisir',
			step1: 'Appuyez longuement sur l’écran d’accueil, puis sur « Widgets ».',
			step2: 'Faites glisser Evenday à sa place. Agrandissez-le pour voir aussi le budget de demain.',
		},
		tile: {
			title: 'Réglages rapides',
			summary: 'Saisissez depuis une app ou l’écran de verrouillage',
			step1: 'Balayez deux fois vers le bas depuis le haut de l’écran et appuyez sur le crayon.',
			step2: 'Faites glisser « Nouvelle dépense » parmi vos blocs. Si le téléphone est verrouillé, il faudra le déverrouiller.',
		},
		launcher: {
			title: 'Raccourcis de l’app',
			summary: 'Directement vers une catégorie récente',
			step1: 'Appuyez longuement sur l’icône d’Evenday.',
			step2: 'Appuyez sur un raccourci ou faites-le glisser sur l’écran d’accueil.',
		},
		assistant: {
			title: 'Assistant et touche latérale',
			summary: 'Sur les téléphones compatibles',
			step1: 'Demandez à l’assistant d’ouvrir « Nouvelle dépense » dans Evenday, puis saisissez le montant.',
			step2: 'Pour la touche latérale ou un appui au dos, choisissez Evenday dans les réglages des gestes.',
		},
	},
	linkHint:
		'Dans une automatisation, ce lien préremplit une dépense. Il vous reste à la confirmer.',
};
