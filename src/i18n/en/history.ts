export const history = {
  title: 'Version history',
  saveVersion: 'Save a named version',
  nameLabel: 'Name',
  nameHint: 'Such as “First draft”. It stays until you delete it.',
  nameEmpty: 'Enter a name.',
  saveFailed:
    'Couldn’t save the version. Free up some space on this phone and try again.',
  namedGroup: 'Named versions',
  automaticGroup: 'Saved automatically',
  retentionNote:
    'Older automatic versions are thinned out: hourly, then daily, weekly and monthly.',
  reasons: {
    automatic: 'While writing',
    named: 'Named version',
    beforeRestore: 'Before a restore',
    beforeMerge: 'Before changes from another device',
    beforeDeletion: 'Before a large change',
  },
  empty: {
    title: 'No versions yet',
    message:
      'Sceneway keeps a version every few minutes while you write, and whenever you leave the script.',
  },
  view: 'View',
  changes: 'Changes',
  sinceVersion: 'Since then:',
  fullText: 'Full text',
  removedLines_one: '{{count, number}} line removed',
  removedLines_other: '{{count, number}} lines removed',
  addedLines_one: '{{count, number}} line added',
  addedLines_other: '{{count, number}} lines added',
  removedLine: 'Removed: {{text}}',
  addedLine: 'Added: {{text}}',
  beforeFirstScene: 'Opening',
  identical: {
    title: 'No changes',
    message: 'This version has the same text as your script has now.',
  },
  blank: 'This version has no text.',
  unreadable: {
    title: 'This version can’t be read',
    message:
      'Its file is damaged. Your script and other versions are unchanged.',
  },
  restore: 'Restore',
  restored: 'Version restored. The text you had is in the version history.',
  restoreFailed:
    'Couldn’t restore this version. Free up some space on this phone and try again.',
  saveCopy: 'Save as a copy',
  copyTitle: '{{title}} ({{version}})',
  copied: '“{{title}}” was added to Scripts',
  copyFailed: 'Couldn’t save the copy. Try again.',
  deleteVersion: 'Delete this version',
  deleteTitle: 'Delete this version?',
  deleteMessage: 'Your script stays as it is. This can’t be undone.',
  deleteFailed: 'Couldn’t delete the version. Try again.',
} as const;
