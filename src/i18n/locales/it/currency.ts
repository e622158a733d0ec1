import type { Translation } from '../../translation';
import type { currencyMessages as english } from '../en/currency';

export const currencyMessages: Translation<typeof english> = {
	intro: 'Budget, storico e patrimonio netto sono calcolati in questa valuta. Scegline un’altra per vedere come cambia la cifra di oggi.',
	newCurrency: 'Nuova valuta',
	rate: 'Conferma il cambio',
	preview: {
		title: 'Resta per oggi',
		before: 'invece di {{amount}}',
	},
	explanation:
		'Questo unico cambio converte il budget e tutto lo storico. Le voci in {{currency}} mantengono il proprio importo. Ricorrenti, portafogli e risparmi in cassaforte mantengono la loro valuta. Prima viene salvata una copia di sicurezza.',
	confirm: 'Passa a {{currency}}',
	converting: 'Conversione…',
	changed: 'Ora la valuta principale è {{currency}}',
	cannotUndo: 'I tuoi dati sono cambiati nel frattempo: non si può più annullare.',
};
