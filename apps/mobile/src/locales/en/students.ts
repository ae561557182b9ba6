export const students = {
  newTitle: 'New student',
  firstName: 'First name',
  lastInitial: 'Last name initial',
  lastInitialHint: 'Only the initial of a last name is ever stored.',
  sex: 'Sex',
  sexes: { F: 'Girl', M: 'Boy', other: 'Other', unset: 'Not set' },
  birthYear: 'Year of birth (optional)',
  ability: 'Ability',
  abilityHint: 'From 1 (beginner) to 5 (expert). It balances teams and never shows in a tool.',
  saveAndAdd: 'Save and add another',
  added: '{{name}} is in the class.',
  errors: {
    firstNameRequired: 'Enter a first name.',
    firstNameTooLong: 'Use {{max}} characters at most.',
    lastInitial: 'Enter one letter.',
    birthYear: 'Enter a year from {{min}} to {{max}}.',
  },
  namesake: {
    title: '{{name}} is already in the class',
    message: 'On a tile or in a ranking, you could not tell the two apart.',
    change: 'Tell them apart',
    changeDescription: 'Add a nickname, a middle name or a number to the first name',
    keep: 'Keep the same name',
  },
  deletion: {
    action: 'Delete the student',
    title: 'Delete {{name}}?',
    message:
      'Their folder goes too, with all results, swimming steps and exemptions, on all your devices. This cannot be undone.',
    done: '{{name}} is deleted.',
  },
  abilities: {
    title: 'Abilities',
    level: 'Ability {{level}}',
  },
};
