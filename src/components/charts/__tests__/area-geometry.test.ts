import { listDays } from '@/core/calendar';

import { buildLinePath, getPositions } from '../area-geometry';

const WIDTH = 300;

function buildTenYearPath(getAmount: (index: number) => number) {
	const days = listDays({ firstDay: '2017-06-01', lastDay: '2027-06-01' });
	const points = days.map((day, index) => ({ day, amount: getAmount(index) }));
	return buildLinePath(getPositions(points, WIDTH));
}

test('spaces points by date', () => {
	const points = ['2027-06-01', '2027-06-02', '2027-06-11'].map((day) => ({ day, amount: 1 }));
	expect(getPositions(points, WIDTH).map(({ x }) => x)).toEqual([0, 30, 300]);
});

test('draws a single point as a horizontal line across the chart', () => {
	const positions = getPositions([{ day: '2027-06-01', amount: 500 }], WIDTH);
	expect(buildLinePath(positions)).toBe('M0 69.0L300.0 69.0');
});

test('draws ten years with fewer segments than the chart is wide', () => {
	expect(buildTenYearPath((index) => index % 17).split('L').length).toBeLessThan(WIDTH);
});

test('keeps a one-day peak when it downsamples', () => {
	expect(buildTenYearPath((index) => (index === 1234 ? 900 : 100))).toContain(' 10.0L');
});
