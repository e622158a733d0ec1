// The screen of `/restore`, inside the app's stack so that a restore can dismiss back to the tabs.
export { RestoreScreen as default } from '@/screens/restore/restore-screen';
