export { ParticipantPicker } from './ParticipantPicker';
export { StudentGrid, useTileSize } from './StudentGrid';
export { StudentTile } from './StudentTile';
