export { IdentitySheet as default } from '@/screens/profile/IdentitySheet';
