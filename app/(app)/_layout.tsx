export { AppStack as default } from '@/screens/shell/app-stack';

/** A cold link to a screen or sheet has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };
