export const storage = {
  untitled: 'Untitled',
  saveFailed:
    'Your latest changes couldn’t be saved. Keep Sceneway open and free up some space on this phone. Saving continues by itself.',
  unavailable: {
    title: 'Couldn’t open your scripts',
    message:
      'This phone’s storage didn’t respond. Nothing has been changed or deleted.',
  },
  newerVersion: {
    title: 'Update Sceneway',
    message:
      'Your scripts were saved by a newer version. They are safe, and will open after you update.',
  },
  missing: {
    title: 'This script is gone',
    message: 'It was permanently deleted.',
    action: 'Back to Scripts',
  },
  failed: {
    title: 'Couldn’t open this script',
    message: 'This phone’s storage didn’t respond. The script is unchanged.',
  },
  damaged: {
    title: 'This script needs repair',
    bothSources:
      'Part of it can’t be read from this phone’s storage. Choose where to continue. The other text goes into the version history.',
    snapshotOnly:
      'It can’t be read from this phone’s storage, but an earlier version is safe.',
    readableOnly:
      'Part of it can’t be read from this phone’s storage, and it has no earlier version. You can continue with the rest.',
    noSource:
      'It can’t be read from this phone’s storage, and it has no earlier version.',
    useSnapshot: 'Restore the last good version',
    useReadableText: 'Keep what can be read',
    startEmpty: 'Continue with an empty script',
    snapshotSummary: '{{time}} · {{words}}',
    words_one: '{{count, number}} word',
    words_other: '{{count, number}} words',
    repairFailed:
      'The repair couldn’t be saved. Free up some space on this phone and try again.',
  },
} as const;
