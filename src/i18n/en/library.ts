export const library = {
  title: 'Scripts',
  newScript: 'New Script',
  importFile: 'Import a file',
  account: 'Account',
  search: 'Search scripts',
  pages_one: '{{count, number}} page',
  pages_other: '{{count, number}} pages',
  edited: 'Edited {{time}}',
  numberedTitle: '{{title}} {{number}}',
  copyTitle: '{{title}} (copy)',
  actionsFor: 'Actions for {{title}}',
  rename: 'Rename',
  duplicate: 'Duplicate',
  export: 'Export',
  history: 'Version history',
  duplicateFailed: 'Couldn’t copy “{{title}}”. Open it to see what’s wrong.',
  titleLabel: 'Title',
  titleEmpty: 'Enter a title.',
  titleTooLong: 'A title can have up to {{max}} characters.',
  sort: {
    title: 'Sort by',
    edited: 'Last edited',
    created: 'Newest first',
    name: 'Title',
  },
  empty: {
    title: 'No scripts yet',
    message:
      'Everything you write is saved on this phone, with or without a connection.',
  },
  noResults: {
    title: 'No scripts found',
    message: 'No title contains “{{query}}”.',
  },
  deletion: {
    title: 'Delete “{{title}}”?',
    message:
      'It moves to Recently Deleted with its beats and memos. You can restore it for {{days}} days.',
    done: 'Moved to Recently Deleted',
  },
  deleted: {
    title: 'Recently Deleted',
    link: 'Recently Deleted ({{count, number}})',
    explanation:
      'Scripts stay here for {{days}} days. Then they are deleted for good, with their versions, beats and memos.',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    restore: 'Restore',
    restoreScript: 'Restore {{title}}',
    restored: '“{{title}}” is back in Scripts',
    purge: 'Delete forever',
    purgeScript: 'Delete {{title}} forever',
    purgeTitle: 'Delete “{{title}}” forever?',
    purgeMessage:
      'Its text, versions, beats and memos are removed from this phone. This can’t be undone.',
    purgeFailed: 'Couldn’t delete “{{title}}”. Try again.',
    emptyTitle: 'Nothing here',
    emptyMessage:
      'A script that you delete can be restored from here for {{days}} days.',
  },
} as const;
