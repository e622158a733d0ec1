import { LANGUAGES } from '@/i18n/languages';

import { Scenario } from '../../../../test/scenario';
import { buildTestOutlook } from '../../../../test/surfaces/outlook-fixtures';

const { ledger } = new Scenario();

it.each(LANGUAGES)('has exactly the placeholders that surfaces replace in %s', (locale) => {
	const placeholders = Object.entries(buildTestOutlook(ledger, { locale }).labels).map(
		([name, text]) => [name, text.match(/\{\w+\}/g)?.sort()]
	);

	expect(Object.fromEntries(placeholders)).toEqual({
		spentOfFund: ['{fund}', '{spent}'],
		tomorrow: ['{amount}'],
		leftSentence: ['{amount}'],
		overSentence: ['{amount}'],
		loggedSentence: ['{amount}', '{category}'],
	});
});

it('names the accepted range in the refusal of an amount', () => {
	expect(buildTestOutlook(ledger).labels.amountRefused).toContain('from €0.01 to €10,000,000');
});
