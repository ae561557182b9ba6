export { classes } from './classes';
export { common } from './common';
export { scores } from './scores';
export { tools } from './tools';
