export const tools = {
  alreadyUsed: 'You already used this tool in this session.',
  continue: 'Continue: {{title}}',
  startedAt: 'Started at {{time}}',
  startNew: 'Start a new one',
  noStudentsTitle: 'No students yet',
  noStudentsMessage: 'Add your students to use this tool.',
  addStudents: 'Add students',
  settings: 'Settings',
  participants: 'Who takes part',
  participantCount: '{{selected}} of {{total}} present students',
  selectAll: 'Everyone',
  selectNone: 'No one',
};
