/** The words that banks and apps put in cells, in the six languages. */
import { normalizeText } from '../text';

export type Direction = 'out' | 'in';

const MAX_KEYWORD_LENGTH = 60;

/** Reduces text to lower-case words without accents: `Débit (€)` becomes `debit`. */
export function normalizeKeyword(text: string): string {
	return normalizeText(text.slice(0, MAX_KEYWORD_LENGTH).normalize('NFKC'))
		.replace(/[^a-z0-9]+/g, ' ')
		.trim();
}

const OUT_PATTERN =
	/^(d|dr|db|dbit|s|debit[oe]?|debet|out|outflow|expenses?|withdrawal|purchase|false|soll|ausgaben?|ausgang|belastung|despesa|saida|depense|sortie|dare|addebito|uscita|spesa|af|uitgaven?)$/;
const IN_PATTERN =
	/^(c|cr|crdt|h|credit[oe]?|in|inflow|income|deposit|true|haben|einnahmen?|eingang|gutschrift|receita|entrada|revenu|recette|entree|avere|accredito|entrata|bij|inkomsten|inkomen)$/;
const REFUND_PATTERN =
	/^(refund|erstattung|ruckerstattung|reembolso|estorno|remboursement|rimborso|terugbetaling)$/;
const TRANSFER_PATTERN = /^(transfer|umbuchung|transferencia|transfert|trasferimento|overboeking)$/;
const UNSETTLED_PATTERN =
	/^(pending|declined|failed|reverted|cancell?ed|(umsatz )?vorgemerkt|ausstehend|abgelehnt|storniert|pendente|recusad[oa]|cancelad[oa]|en attente|refusee?|annulee?|in sospeso|in attesa|rifiutat[oa]|annullat[oa]|in behandeling|geweigerd|geannuleerd)$/;
const BALANCE_PATTERN =
	/^((opening|closing|starting|beginning|ending|previous) balance|balance (brought|carried) forward|saldo (anterior|inicial|final|do dia|atual|iniziale|finale|contabile)|(anfangs|end|schluss|begin|eind)saldo|(alter |neuer )?kontostand|(ancien|nouveau) solde|solde (initial|final|precedent|au))\b|^(balance|saldo|s a l d o|solde)$/;
const TOTAL_PATTERN =
	/^((sub|grand )?total[es]?|totaal|sum|summe|gesamt|soma|saldo|solde|balance)\b/;

export type DirectionWord = Direction | 'refund' | 'transfer';

export function parseDirectionWord(cell: string): DirectionWord | undefined {
	if (cell === '') return undefined;
	const keyword = normalizeKeyword(cell);
	if (cell === '-' || OUT_PATTERN.test(keyword)) return 'out';
	if (cell === '+' || IN_PATTERN.test(keyword)) return 'in';
	if (REFUND_PATTERN.test(keyword)) return 'refund';
	return TRANSFER_PATTERN.test(keyword) ? 'transfer' : undefined;
}

/** True for a payment that is pending or never went through. */
export function isUnsettledLabel(cell: string): boolean {
	return cell !== '' && UNSETTLED_PATTERN.test(normalizeKeyword(cell));
}

export function isBalanceLabel(cell: string): boolean {
	return BALANCE_PATTERN.test(normalizeKeyword(cell));
}

/** Apply to rows without a date only: in a dated row, "Total" is a filling station. */
export function isTotalLabel(cell: string): boolean {
	return TOTAL_PATTERN.test(normalizeKeyword(cell)) || isBalanceLabel(cell);
}
