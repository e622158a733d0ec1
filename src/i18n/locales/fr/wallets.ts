import type { Translation } from '../../translation';
import type { walletsMessages as english } from '../en/wallets';

export const walletsMessages: Translation<typeof english> = {
	title: 'Porte-monnaie',
	empty: 'Gardez vos devises dans un porte-monnaie et dépensez-les à votre taux, sans toucher au budget du jour.',
	add: 'Ajouter un porte-monnaie',
	new: 'Nouveau porte-monnaie',
	edit: 'Modifier le porte-monnaie',
	namePlaceholder: 'Argent des vacances',
	currencyFixed: 'La devise d’un porte-monnaie est fixée dès le premier mouvement.',
	totalCost: 'Total à vos taux',
	howToPay:
		'Pour payer avec un porte-monnaie, choisissez-le sous « {{paidFrom}} » en saisissant la dépense. Le budget du jour ne change pas.',
	balance: 'Solde',
	cost: 'À votre taux',
	averageRate: 'Taux moyen',
	noMovements: 'Rien pour l’instant. Rechargez ce porte-monnaie pour commencer.',
	actions: {
		transferIn: 'Recharger',
		extra: 'Argent en plus',
		transferOut: 'Retirer',
	},
	types: {
		transferIn: 'Recharge',
		extra: 'Argent en plus',
		transferOut: 'Retrait',
	},
	sent: 'Montant envoyé',
	received: 'Montant reçu',
	hints: {
		transferIn: 'Comptez les frais dans le montant envoyé pour obtenir votre taux réel.',
		extra: 'De l’argent trouvé ou un cadeau.',
		transferOut: 'L’argent inutilisé sort au prix qu’il vous a coûté.',
	},
	yourRate: 'Votre taux : {{rate}}',
	countsAs: 'Compte pour {{amount}}',
	wholeBalance: 'Tout : {{amount}}',
	movedOut: 'Retiré : {{amount}}',
	source: {
		transferIn: 'De',
		transferOut: 'Vers',
		other: 'Autres fonds',
		budget: 'Budget du mois',
	},
	budgetEffect: {
		transferIn: 'Réduit votre budget quotidien dès demain.',
		transferOut: 'Augmente votre budget quotidien dès demain.',
	},
	archive: {
		section: 'Archivés',
		action: 'Archiver ce porte-monnaie',
		done: 'Porte-monnaie « {{name}} » archivé',
		notice: 'Ce porte-monnaie est archivé. Son historique est conservé.',
		bringBack: 'Réactiver',
	},
};
