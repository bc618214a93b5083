export { AppearanceSheet as default } from '@/screens/profile/SettingSheet';
