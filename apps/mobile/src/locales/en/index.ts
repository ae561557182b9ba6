export { classes } from './classes';
export { common } from './common';
export { savedTeams } from './savedTeams';
export { scores } from './scores';
export { sync } from './sync';
export { tools } from './tools';
