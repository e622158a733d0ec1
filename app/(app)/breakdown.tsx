export { BreakdownScreen as default } from '@/screens/breakdown/breakdown-screen';
