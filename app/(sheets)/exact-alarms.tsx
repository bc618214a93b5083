export { ExactAlarmsSheet as default } from '@/screens/reminders/ExactAlarmsSheet';
