export { LeadInOverlay } from './LeadInOverlay';
export { PauseButton } from './PauseButton';
export { SoundBanner } from './SoundBanner';
export { SoundCheckRow } from './SoundCheckRow';
