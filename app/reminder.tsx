export { ReminderFormScreen as default } from '@/screens/reminderForm/ReminderFormScreen';
