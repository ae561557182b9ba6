export { RollCallScreen as default } from '@/features/attendance/RollCallScreen';
