import type { Translation } from '../../translation';
import type { premiumMessages as english } from '../en/premium';

export const premiumMessages: Translation<typeof english> = {
	title: 'Premium',
	headline: 'Un seul achat, pour de bon',
	pitch: 'Sans abonnement, sans compte et sans publicité.',
	ownedHeadline: 'Vous avez Premium',
	owned: 'Merci. Tout ce qui suit est débloqué.',
	reasons: {
		recurringItems:
			'La version gratuite comprend {{recurringItems}} éléments récurrents. Le vôtre est conservé et sera enregistré après l’achat.',
		categories:
			'La version gratuite comprend {{categories}} catégories. La vôtre est conservée et sera enregistrée après l’achat.',
		history:
			'La version gratuite affiche les {{historyMonths}} derniers mois. Vos mois précédents sont toujours là.',
		prices: 'Les cours automatiques font partie de Premium. Sinon, vous saisissez la valeur de chaque actif.',
		export: 'L’export fait partie de Premium. La sauvegarde et la restauration sont toujours gratuites.',
		widgets:
			'Les widgets sont gratuits les {{trialDays}} premiers jours. Avec Premium, vous les gardez.',
	},
	included: 'Ce qui est inclus',
	features: {
		recurringItems: {
			title: 'Récurrents illimités',
			detail: 'Chaque revenu et charge à part',
		},
		categories: {
			title: 'Catégories illimitées',
			detail: 'Classez vos dépenses à votre façon',
		},
		history: {
			title: 'Historique illimité',
			detail: 'Tous vos mois, recherche comprise',
		},
		prices: {
			title: 'Cours automatiques',
			detail: 'Pour vos actions et cryptos',
		},
		export: {
			title: 'Export',
			detail: 'Vos données en JSON ou CSV',
		},
		widgets: {
			title: 'Widgets',
			detail: 'Écran d’accueil et écran verrouillé',
		},
	},
	purchase: 'Acheter Premium',
	restore: 'Restaurer l’achat',
	status: {
		waiting: 'En attente de la boutique…',
		cancelled: 'Achat annulé. Rien ne vous a été facturé.',
		unconfirmed:
			'La boutique n’a pas encore confirmé l’achat. Premium sera débloqué dès sa confirmation.',
		nothingToRestore:
			'Aucun achat trouvé. Vérifiez que vous utilisez le compte ayant servi à l’achat.',
	},
	storeFailed:
		'La boutique n’a pas pu traiter la demande. Vérifiez votre connexion et réessayez.',
	unavailable: 'Les achats sont indisponibles dans cette version d’Evenday.',
	footnote:
		'La boutique affiche le prix avant le paiement. Le budget du jour, le coffre, les porte-monnaie et la sauvegarde sont toujours gratuits.',
};
