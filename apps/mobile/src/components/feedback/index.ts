export { getEngagementOption, listEngagementOptions } from './engagement';
export { FeedbackSheet, type Feedback } from './FeedbackSheet';
