export { SummaryScreen as default } from '@/features/sessions/summary/SummaryScreen';
