import type { Translation } from '../../translation';
import type { onboardingMessages as english } from '../en/onboarding';

export const onboardingMessages: Translation<typeof english> = {
	tagline: 'Un solo numero: quanto puoi spendere oggi.',
	privacy: 'Niente account né pubblicità. I tuoi dati restano su questo telefono.',
	start: 'Inizia da zero',
	restore: 'Ripristina da un backup',
	progress: 'Passo {{step}} di {{total}}',
	salary: 'Stipendio',
	skip: 'Salta',
	income: {
		title: 'Le tue entrate',
		description: 'Quanto ti arriva sul conto a ogni paga, al netto?',
		label: 'Paga netta',
		nextPayDay: 'Prossima paga',
		monthlyHint: 'Il tuo mese inizia il giorno di paga, o al più tardi il 28.',
		weeklyHint: 'Il tuo mese inizia il 1º e comprende ogni paga che ricevi in quel periodo.',
		none: 'Non ho entrate regolari',
	},
	bills: {
		title: 'Le tue spese fisse',
		description:
			'Affitto, assicurazioni, abbonamenti: basta il totale. Viene accantonato subito e potrai suddividerlo dopo.',
		label: 'Spese fisse al mese',
	},
	savings: {
		title: 'I tuoi risparmi',
		description:
			'Quello che hai già risparmiato va in cassaforte, senza toccare il budget del mese.',
		label: 'Risparmi esistenti',
	},
	balance: {
		title: 'Quanto resta',
		description: 'Tolte le spese fisse, quanto ti resta da spendere fino al giorno {{date}}?',
		label: 'Resta da spendere',
		hint: 'Precompilato con la quota dei giorni rimasti. Cambialo se conosci la cifra esatta.',
	},
	result: {
		title: 'Tutto pronto',
		description:
			'Se spendi meno, il budget dei giorni successivi sale. Se spendi di più, scende.',
		label: 'Oggi puoi spendere',
		basis_one: '{{pool}} per {{count}} giorno',
		basis_other: '{{pool}} in {{count}} giorni',
		finish: 'Inizia il primo giorno',
	},
};
