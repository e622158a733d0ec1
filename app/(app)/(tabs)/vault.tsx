export { VaultScreen as default } from '@/screens/vault/vault-screen';
