import type { Runway } from '../runway/runway';

export type RunwayChange = {
	runway: Runway;
	/** Negative when the runway is shorter. `undefined` unless both runways have a day count. */
	dayCountDifference: number | undefined;
};

export function compareRunways(runway: Runway, baseline: Runway): RunwayChange {
	const isComparable = runway.status === 'ready' && baseline.status === 'ready';
	return {
		runway,
		dayCountDifference: isComparable ? runway.dayCount - baseline.dayCount : undefined,
	};
}
