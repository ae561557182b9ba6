export const classes = {
  title: 'Classes',
  add: 'Add class',
  options: 'Options for {{name}}',
  lastSessionToday: '{{activity}}, today',
  lastSessionOn: '{{activity}}, {{date}}',
  empty: {
    title: 'Create your first class',
    message:
      'Name it, paste your student list, and you are ready for the gym. It all works without a connection.',
    newYearTitle: 'Ready for a new year',
    newYearMessage: 'Your earlier classes are in the archive. Create this year’s to get going.',
    create: 'Create a class',
    import: 'Import a student list',
  },
  firstPull: {
    loading: 'Getting your classes…',
    offlineTitle: 'Your classes are not on this phone yet',
    offlineMessage:
      'Connect once to get the classes of your account. You can create a class meanwhile.',
    failedMessage:
      'The server did not answer. Try again to get the classes of your account, or create a class meanwhile.',
  },
  form: {
    newTitle: 'New class',
    editTitle: 'Rename the class',
    name: 'Class name',
    namePlaceholder: '8B',
    level: 'Level (optional)',
    levelPlaceholder: 'Year 8',
    schoolYear: 'School year',
    nameRequired: 'Give the class a name.',
    tooLong: 'Use {{max}} characters at most.',
    create: 'Create and add students',
  },
  archive: {
    section: 'Archived classes',
    count_one: '{{count}} class',
    count_other: '{{count}} classes',
    action: 'Archive',
    description: 'Leaves the list and stays readable',
    done: '{{name}} is archived.',
    restore: 'Restore the class',
    restored: '{{name}} is back in your classes.',
    banner: 'This class is archived. Its folders, sessions and term table stay readable.',
  },
  deletion: {
    title: 'Delete {{name}}?',
    message:
      'Its students go with it, with all their results, exemptions and sessions, on all your devices. This cannot be undone.',
    countedMessage:
      'Its {{studentCount}} students go with it, with all their results, exemptions and sessions, on all your devices. This cannot be undone.',
    archiveHint: 'To keep the results, archive the class: it leaves the list and stays readable.',
    archiveInstead: 'Archive instead',
    confirm: 'Delete the class',
    done: '{{name}} is deleted.',
  },
  home: {
    menu: 'Class menu',
    nameColumn: 'Name',
    emptyTitle: 'Add your students',
    emptyMessage: 'Paste a list of names, import your school’s file, or type them one by one.',
    addStudent: 'Add a student',
    termTable: 'Term table',
    printRecords: 'Print all folders',
    copy: 'Copy to another class',
  },
};
