export { UnitSheet as default } from '@/screens/profile/UnitSheet';
