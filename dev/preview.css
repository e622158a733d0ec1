/*
 * A covered screen keeps its layout, as on a phone. With `display: none` a virtualised list
 * measures its rows at zero height and renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}
