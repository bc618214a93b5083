export { WeekStartSheet as default } from '@/screens/profile/SettingSheet';
