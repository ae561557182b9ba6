import type * as en from '../en';

export const classes: typeof en.classes = {
  title: 'Classes',
};
