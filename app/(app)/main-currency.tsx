export { MainCurrencyScreen as default } from '@/screens/main-currency/main-currency-screen';
