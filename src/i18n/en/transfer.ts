export const transfer = {
  untitled: 'Untitled',
  importErrors: {
    unsupportedFormat:
      '“{{name}}” is not a Fountain, Final Draft (.fdx) or plain text file. Save it as one of those and try again.',
    fileTooLarge:
      '“{{name}}” is over the {{maxMegabytes}} MB limit. Split it into smaller scripts.',
    scriptTooLong:
      '“{{name}}” has too much text for one script. Split it into smaller scripts.',
    binaryFile:
      '“{{name}}” holds binary data or UTF-16 text. Save the script as UTF-8 text and try again.',
    invalidEncoding:
      '“{{name}}” is not UTF-8 text. Save it with UTF-8 encoding and try again.',
    emptyFile: '“{{name}}” is empty. Choose another file.',
    truncatedXml:
      '“{{name}}” is cut short. Download or save it again, then import it.',
    malformedXml:
      '“{{name}}” is not valid Final Draft XML at line {{lineNumber}}. Save it again from the app that made it.',
    entityDeclaration:
      '“{{name}}” declares XML entities, which screenplays don’t use. Save it again from the app that made it.',
    notScreenplay:
      '“{{name}}” is XML, but not a Final Draft screenplay. Choose another file.',
    unreadable:
      'The file couldn’t be opened. Check that it is downloaded to this phone and try again.',
  },
  exportAll: {
    archiveTitle: 'Sceneway scripts',
    deletedTitle: '{{title}} (deleted)',
    empty: 'There are no scripts to export.',
    failed:
      'Your scripts couldn’t be exported. Check this phone’s free space and try again.',
    incomplete_one:
      '{{titles}} couldn’t be read and was left out. Open it to recover it.',
    incomplete_other:
      '{{count}} scripts couldn’t be read and were left out: {{titles}}. Open them to recover them.',
  },
  export: {
    title: 'Export',
    format: 'Format',
    formats: { pdf: 'PDF', fdx: 'FDX', fountain: 'Fountain', txt: 'TXT' },
    formatNotes: {
      fdx: 'Opens in Final Draft and most screenwriting apps, with your notes, sections and synopses.',
      fountain:
        'Your script as you typed it, with your notes and any scene numbers you wrote.',
      txt: 'Plain text with screenplay indents. Notes are left out.',
    },
    options: 'Options',
    titlePage: 'Title page',
    sceneNumbers: 'Scene numbers',
    paper: 'Paper',
    papers: { letter: 'US Letter', a4: 'A4' },
    pageCount_one: '{{count}} page',
    pageCount_other: '{{count}} pages',
    sceneCount_one: '{{count}} scene',
    sceneCount_other: '{{count}} scenes',
    summary: '{{pages}} · {{scenes}}',
    emptyScript: 'Nothing written yet · title page only',
    preview: 'Preview',
    previewLoading: 'Laying out pages…',
    previewFailed: 'The preview couldn’t be drawn.',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    previewPage: 'Page {{number}}',
    enlargePage: 'Enlarge {{page}}',
    missingCharacters: {
      title_one: '{{count}} character can’t be printed',
      title_other: '{{count}} characters can’t be printed',
      message:
        'The PDF has no font for {{characters}}. FDX, Fountain and TXT keep every character.',
    },
    share: 'Share {{format}}',
    preparing: 'Preparing {{format}}…',
    failed: {
      title: 'The export didn’t finish',
      message:
        'Your script is unchanged. Check this phone’s free space and try again.',
    },
  },
} as const;
