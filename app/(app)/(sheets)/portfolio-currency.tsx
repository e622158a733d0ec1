export { DisplayCurrencySheet as default } from '@/screens/portfolio/display-currency-sheet';
