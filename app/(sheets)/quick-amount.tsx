export { QuickAmountSheet as default } from '@/screens/profile/QuickAmountSheet';
