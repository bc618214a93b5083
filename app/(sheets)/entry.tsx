export { EntrySheet as default } from '@/screens/entry/EntrySheet';
