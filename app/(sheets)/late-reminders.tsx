export { LateRemindersSheet as default } from '@/screens/reminders/LateRemindersSheet';
