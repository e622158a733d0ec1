export { RunwayScreen as default } from '@/screens/runway/runway-screen';
