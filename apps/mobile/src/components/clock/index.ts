export { LeadInOverlay } from './LeadInOverlay';
export { PauseButton } from './PauseButton';
export { SoundBanner, SoundTitleOverlay } from './SoundBanner';
export { SoundCheckRow } from './SoundCheckRow';
