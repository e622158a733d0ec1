import type { Translation } from '../../translation';
import type { logMessages as english } from '../en/log';

export const logMessages: Translation<typeof english> = {
	kind: 'Type d’opération',
	entry: 'Opération',
	paidFrom: 'Payé avec',
	refundedTo: 'Reversé sur',
	mainBudget: 'Budget principal',
	spread: {
		label: 'Étaler sur',
		none: 'Pas d’étalement',
		months: '{{count}} mois',
		start: 'Première part',
		thisMonth: 'Ce mois-ci',
		nextMonth: 'Le mois prochain',
	},
	preview: {
		current: 'Il reste {{amount}} aujourd’hui',
		tomorrow: 'Reste {{remaining}} aujourd’hui · demain {{next}}',
		leftover: 'Reste {{remaining}} aujourd’hui · reliquat {{next}}',
		share: '{{amount}} par mois',
		wallet: 'Le budget du jour ne change pas',
		future: 'Comptera le {{date}}',
		historyOnly: 'Historique seulement : votre solde inclut déjà cette date',
	},
	useToday: 'Utiliser la date du jour',
	habit: 'Saisir {{entry}}',
	operators: {
		plus: 'Plus',
		minus: 'Moins',
		times: 'Multiplié par',
		divide: 'Divisé par',
	},
	added: 'Ajouté : {{amount}}',
	saved: 'Opération enregistrée',
	deleted: 'Supprimé : {{amount}}',
	link: {
		amount: 'Le montant du lien est illisible.',
		category: 'La catégorie du lien n’existe pas ici. Choisissez-en une.',
		note: 'La note du lien était trop longue et a été ignorée.',
	},
};
