export { ReminderFormScreen as default } from '@/features/reminders/form/ReminderFormScreen';
