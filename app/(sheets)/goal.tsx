export { GoalSheet as default } from '@/screens/profile/GoalSheet';
