export { MissingRateSheet as default } from '@/screens/daily/missing-rate-sheet';
