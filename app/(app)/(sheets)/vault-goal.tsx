export { GoalSheet as default } from '@/screens/vault/goal-sheet';
