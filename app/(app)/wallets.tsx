export { WalletsScreen as default } from '@/screens/wallets/wallets-screen';
