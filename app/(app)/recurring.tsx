export { RecurringScreen as default } from '@/screens/recurring/recurring-screen';
