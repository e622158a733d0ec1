/** What column names mean, in the six languages. */
import { normalizeKeyword } from './keywords';
import type { ColumnRole } from './table';

/** `patterns` are in order of preference. A name that matches `exclusion` never has the role. */
type NameRule = { patterns: RegExp[]; exclusion?: RegExp };

const OTHER_NUMBER_PATTERN =
	/balance|saldo|solde|kontostand|\b(rate|kurs|taux|koers|cambio|fees?|unpaid|split|id|ref|reference|number|nr|numero|iban|account|konto|date|data)\b|nummer|datum/;

const NAME_RULES: Record<ColumnRole, NameRule> = {
	date: {
		patterns: [
			/^(date|datum|data|(transaction|trans|purchase|started) date|transactiedatum)$/,
			/^(date (d |de l )?operation|data (operazione|da compra|d[oe] lancamento|lancamento))$/,
			/^(booking date|buchung|buchungstag|buchungsdatum|boekdatum)$/,
			/^(?!.*(valu|valeur|valor|rente)).*(\bdate\b|\bdata\b|datum\b)/,
			/\b(date|data|datetime|timestamp|created|wertstellung)\b|datum\b/,
			/\b(time|when|day|tag|dia|jour|giorno|dag|valuta)\b/,
		],
		exclusion: /\bdue\b/,
	},
	time: { patterns: [/^((transaction )?time|uhrzeit|zeit|hora|horario|heure|ora|orario|tijd)$/] },
	amount: {
		patterns: [
			/^(amount|betrag|valor|montant|importo|bedrag|umsatz)( in| en| em)?( [a-z]{3}| euros?| r)?$/,
			/^(?!.*(origin|local|foreign|ursprung|fremd)).*(amount|betrag|montant|importo|bedrag|\bvalor\b)/,
			/\b(amt|value|sum|total|net|summe|wert|quantia|somme|totale|totaal)\b/,
		],
		exclusion: OTHER_NUMBER_PATTERN,
	},
	debit: {
		patterns: [
			/\b(debit[os]?|debitos|debet|withdrawals?|out|outflow|spent|expenses?|cost|soll|ausgaben?|ausgang|belastung|saidas?|despesas?|gastos?|depenses?|sorties?|dare|addebit[oi]|uscit[ae]|spes[ae]|af|uitgaven?)\b/,
		],
		exclusion: OTHER_NUMBER_PATTERN,
	},
	credit: {
		patterns: [
			/\b(credit[os]?|creditos|deposits?|(paid|money) in|inflow|received|income|haben|einnahmen?|eingang|gutschrift|entradas?|receitas?|recettes?|revenus?|entrees?|avere|accredit[oi]|entrat[ae]|bij|inkomsten)\b|\bin$/,
		],
		exclusion: OTHER_NUMBER_PATTERN,
	},
	direction: {
		patterns: [
			/\b(direction|debit|credit|dr|cr|d c|c d|s h|in out|income|soll|af bij|sens|segno|sign|natureza)\b/,
			/\b(type|kind|art|tipo|soort)\b|typ$/,
		],
		exclusion:
			/\b(account|card|method|cleared|status|konto|karte|cartao|forma|carte|mode|moyen|carta|metodo)\b/,
	},
	note: {
		patterns: [
			/^(payee|merchant( name)?|title|name|partner name|counter ?party|naam( omschrijving| tegenpartij)?|estabelecimento|titulo|titel|titre|beneficiaire|beneficiario|esercente)$|empfae?nger|begue?nstigter|auftraggeber/,
			/^(transaction )?(description|details|narrative|beschreibung|descricao|historico|lancamento|libelle|label$|descrizione|omschrijving)/,
		],
		exclusion: /iban|\bbic\b|konto/,
	},
	memo: {
		patterns: [
			/^(notes?|memo|comments?|notiz(en)?|kommentar|notas?|observac(ao|oes)|comentario|commentaire|commento|notities?|opmerking(en)?)\b/,
			/^(verwendungszweck|vwz ?1$|payment reference|mededeling|causale|motif)/,
			/^(description|beschreibung|descricao|descrizione|omschrijving|buchungstext)$/,
		],
	},
	category: {
		patterns: [
			/^(category|kategorie|categoria|categorie)( name)?$/,
			/category|kategorie|categoria|categorie/,
		],
	},
	currency: {
		patterns: [
			/^(currency|ccy|wahrung|waehrung|moeda|devise|monnaie|divisa|valuta|munt|muntsoort)$/,
			/\b(currency|wahrung|moeda|devise|divisa)\b/,
		],
		exclusion: /origin|local|foreign|ursprung|fremd|transfer|receive/,
	},
	status: { patterns: [/^(status|state|info|situacao|statut|etat|stato)$/] },
};

const COLUMN_ROLES = Object.keys(NAME_RULES) as ColumnRole[];

function normalizeName(name: string): string {
	return normalizeKeyword(name.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

export function isNameExcluded(name: string, role: ColumnRole): boolean {
	return NAME_RULES[role].exclusion?.test(normalizeName(name)) ?? false;
}

/** Returns how well `name` fits `role`: 0 is best, and `undefined` is no fit. */
export function rankColumnName(name: string, role: ColumnRole): number | undefined {
	const keyword = normalizeName(name);
	const rank = NAME_RULES[role].patterns.findIndex((pattern) => pattern.test(keyword));
	return rank === -1 || isNameExcluded(name, role) ? undefined : rank;
}

/** Returns the number of roles in `names`, or 0 unless they include a date and an amount. */
export function scoreHeader(names: readonly string[]): number {
	function hasRole(role: ColumnRole): boolean {
		return names.some((name) => rankColumnName(name, role) !== undefined);
	}
	const isHeader =
		hasRole('date') && (hasRole('amount') || hasRole('debit') || hasRole('credit'));
	return isHeader ? COLUMN_ROLES.filter(hasRole).length : 0;
}
