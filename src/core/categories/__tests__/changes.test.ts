import { Scenario } from '../../../../test/scenario';
import { getById } from '../../ledger/collections';
import type { Ledger } from '../../ledger/ledger';
import type { Category } from '../../records/budget';
import { saveCategory, setCategoryArchived } from '../changes';

const { ledger } = new Scenario();
const coffeeId = ledger.head.categories.find(({ preset }) => preset === 'coffee')!.id;

const getEnglishName = ({ name, preset }: Category) => name ?? preset!;
const getGermanName = ({ name, preset }: Category) =>
	name ?? (preset === 'coffee' ? 'Kaffee' : preset!);
const getCategory = ({ head }: Ledger, id: string) => getById(head.categories, id);

function saveName(source: Ledger, id: string, name: string, getName = getEnglishName) {
	return saveCategory(source, { id, name, icon: 'gift' }, getName);
}

describe('saveCategory', () => {
	it('adds a category with a trimmed name', () => {
		expect(getCategory(saveName(ledger, 'new', ' Gifts '), 'new')).toEqual({
			id: 'new',
			name: 'Gifts',
			icon: 'gift',
			archived: false,
		});
	});

	it('adds once when a save is repeated', () => {
		const saved = saveName(ledger, 'new', 'Gifts');
		expect(saveName(saved, 'new', 'Gifts').head.categories).toEqual(saved.head.categories);
	});

	it.each([
		['nameBlank', '  '],
		['nameTooLong', 'x'.repeat(41)],
		['nameDuplicate', 'CÓFFEE'],
	])('refuses with %s', (code, name) => {
		expect(() => saveName(ledger, 'new', name)).toThrow(code);
	});

	it('refuses the name of an archived category', () => {
		const archived = setCategoryArchived(ledger, coffeeId, true);
		expect(() => saveName(archived, 'new', 'Coffee')).toThrow('nameDuplicate');
	});

	it('lets a preset follow the language after a change of icon', () => {
		const saved = saveName(ledger, coffeeId, 'coffee');
		expect(getGermanName(getCategory(saved, coffeeId))).toBe('Kaffee');
	});

	it('keeps the name of a renamed preset in every language', () => {
		const saved = saveName(ledger, coffeeId, 'Espresso');
		expect(getGermanName(getCategory(saved, coffeeId))).toBe('Espresso');
	});

	it('lets a preset follow the language again when it is renamed back', () => {
		const saved = saveName(saveName(ledger, coffeeId, 'Espresso'), coffeeId, 'coffee');
		expect(getGermanName(getCategory(saved, coffeeId))).toBe('Kaffee');
	});

	it('changes the icon of a preset whose translation duplicates another name', () => {
		const saved = saveName(
			saveName(ledger, 'new', 'Kaffee'),
			coffeeId,
			'Kaffee',
			getGermanName
		);
		expect(getCategory(saved, coffeeId).icon).toBe('gift');
	});
});

describe('setCategoryArchived', () => {
	it('brings a category back as it was', () => {
		const archived = setCategoryArchived(ledger, coffeeId, true);
		expect(setCategoryArchived(archived, coffeeId, false)).toEqual(ledger);
	});

	it('refuses to archive the last active category', () => {
		let archived = ledger;
		for (const { id } of ledger.head.categories) {
			if (id !== coffeeId) archived = setCategoryArchived(archived, id, true);
		}
		expect(() => setCategoryArchived(archived, coffeeId, true)).toThrow('lastCategory');
	});
});
