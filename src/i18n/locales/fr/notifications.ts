import type { Translation } from '../../translation';
import type { notificationsMessages as english } from '../en/notifications';

export const notificationsMessages: Translation<typeof english> = {
	previewCaption: 'Aperçu : demain, si vous ne dépensez plus rien aujourd’hui',
	footnote:
		'Les notifications sont créées sur ce téléphone, sans serveur. Elles peuvent afficher des montants sur l’écran verrouillé.',
	permission: {
		missing: 'Rien n’est envoyé tant que vous n’autorisez pas les notifications d’Evenday.',
		openSettings: 'Ouvrir les réglages du téléphone',
		allow: 'Autoriser les notifications',
		failed: 'Cela n’a pas fonctionné. Autorisez les notifications d’Evenday dans les réglages du téléphone.',
	},
	morning: {
		name: 'Point du matin',
		hint: 'Ce que vous pouvez dépenser, chaque jour à {{time}}',
	},
	weekly: {
		name: 'Bilan de la semaine',
		hint: 'Jours dans le budget, dépassements et autonomie, le lundi à {{time}}',
		title: 'Votre semaine : {{range}}',
		allUnder_one: '{{count}} jour dans le budget, aucun au-dessus.',
		allUnder_other: '{{count}} jours dans le budget, aucun au-dessus.',
		allOver_one: '{{count}} jour au-dessus du budget.',
		allOver_other: '{{count}} jours au-dessus du budget.',
		mixed_one: '{{count}} jour dans le budget, {{overDayCount}} au-dessus.',
		mixed_other: '{{count}} jours dans le budget, {{overDayCount}} au-dessus.',
	},
	over: {
		name: 'Alerte de dépassement',
		hint: 'Quand vous dépassez le budget du jour, une fois par jour au plus',
		title: 'Budget du jour dépassé de {{amount}}',
		short: 'Il manque {{amount}} ce mois-ci.',
	},
	runway: {
		shorter: 'Autonomie : {{days}}, soit {{difference}} de moins.',
		longer: 'Autonomie : {{days}}, soit {{difference}} de plus.',
		unchanged: 'Autonomie : {{days}}, inchangée.',
		noBaseline: 'Autonomie : désormais {{days}}.',
		notEnoughData: 'Autonomie : pas encore assez de données.',
		noAssets: 'Autonomie : aucun actif inclus.',
		unlimited: 'Autonomie : pas de fin en vue.',
	},
};
