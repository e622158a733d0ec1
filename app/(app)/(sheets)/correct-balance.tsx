export { CorrectBalanceSheet as default } from '@/screens/correct-balance/correct-balance-sheet';
