export { TermTableScreen as default } from '@/features/termTable/TermTableScreen';
