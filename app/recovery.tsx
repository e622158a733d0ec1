export { RecoveryScreen as default } from '@/screens/recovery/recovery-screen';
