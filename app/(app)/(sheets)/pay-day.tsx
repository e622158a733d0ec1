export { PayDaySheet as default } from '@/screens/settings/pay-day-sheet';
