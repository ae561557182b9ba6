export { SyncReviewScreen as default } from '@/features/sync/SyncReviewScreen';
