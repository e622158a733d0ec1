export { DailyScreen as default } from '@/screens/daily/daily-screen';
