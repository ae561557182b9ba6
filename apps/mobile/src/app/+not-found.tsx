export { NotFoundScreen as default } from '@/components/ErrorScreens';
