export const sync = {
  badge: {
    local: 'Local',
    syncing: 'Syncing',
    synced: 'Synced',
    conflict: 'Conflict · Tap to resolve',
  },
  script: {
    offline: 'Offline',
    local: 'Not synced yet',
    syncing: 'Syncing',
    synced: 'Synced',
    conflict: 'Conflict',
  },
  status: {
    disabled: 'Cloud sync is a Pro feature',
    offline: 'Offline. Changes sync when you reconnect',
    syncing: 'Syncing…',
    failed: 'Couldn’t sync. Trying again soon',
    conflict: 'A script has a conflict to resolve',
    synced: 'Everything is up to date',
  },
  notice: {
    message: 'Another device changed the same lines.',
    resolve: 'Resolve',
  },
  toast: {
    failed:
      'Couldn’t sync. Your changes are safe on this phone, and Sceneway will keep trying.',
    lapsed:
      'Pro has ended, so sync is paused. Your scripts stay on this phone and in the cloud.',
  },
  conflict: {
    title: 'Choose a version',
    headingLine: 'Both devices changed this line',
    heading_one: 'Both devices changed this passage',
    heading_other: 'Both devices changed {{count}} passages',
    explanation: 'The version you don’t keep is saved as “{{title}}”.',
    otherEdits: 'Every other edit from both devices stays in the script.',
    mine: 'This phone · {{time}}',
    theirs: 'Cloud · {{time}}',
    keepMine: 'Keep mine',
    keepTheirs: 'Keep theirs',
    noText: 'No text here',
    more_one: 'And {{count}} more passage',
    more_other: 'And {{count}} more passages',
    keepWriting: 'Decide later and keep writing',
    offline:
      'You’re offline. You can choose now, and Sceneway will apply your choice when you reconnect.',
    copySaved: 'The other version is saved as “{{title}}”.',
    openScript: 'Open script',
    pending: {
      title: 'Your choice is saved',
      message:
        'Sceneway will apply it and make the conflict copy as soon as it can sync. You can keep writing.',
    },
    none: {
      title: 'Nothing to resolve',
      message: 'This script has no conflicting changes.',
    },
  },
} as const;
