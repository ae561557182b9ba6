export { ExemptionsScreen as default } from '@/features/attendance/ExemptionsScreen';
