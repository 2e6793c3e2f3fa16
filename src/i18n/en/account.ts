export const account = {
  signIn: {
    appName: 'Sceneway',
    tagline: 'EXT. ANYWHERE - DAY\nYou write. No signal needed.',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show characters',
    hidePassword: 'Hide characters',
    submit: 'Sign in',
    requestLink: 'E-mail me a sign-in link',
    newHere: 'New here? Signing in creates your account.',
    verifying: 'Signing you in…',
  },
  checkMail: {
    title: 'Check your e-mail',
    message:
      'We sent a sign-in link to {{email}}. Open it on this phone within 15 minutes.',
    resend: 'Send it again',
    resendIn: 'Send it again in {{seconds}} s',
    resent: 'We sent another link. It may be in your spam.',
    back: 'Back to sign-in',
  },
  errors: {
    emailRequired: 'Enter your e-mail address.',
    emailInvalid: 'That doesn’t look like an e-mail address.',
    passwordRequired: 'Enter your password.',
    network: 'Can’t reach Sceneway. Check your connection and try again.',
    server: 'Sceneway is having trouble right now. Try again in a moment.',
    device:
      'This phone couldn’t save the change. Free up some space and try again.',
    rateLimited_one: 'Too many attempts. Try again in a minute.',
    rateLimited_other: 'Too many attempts. Try again in {{count}} minutes.',
    email_refused:
      'Mail can’t be delivered to that address. Check the spelling.',
    magic_link_expired: 'That sign-in link has expired. Ask for a new one.',
    magic_link_invalid: 'That sign-in link isn’t valid. Ask for a new one.',
    magic_link_used: 'That sign-in link was already used. Ask for a new one.',
    mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
    password_not_set: 'This account has no password. Use a sign-in link.',
    password_too_short:
      'A new password needs at least {{minLength}} characters.',
    session_expired: 'Your sign-in has expired. Sign in again first.',
    wrong_password: 'That e-mail and password don’t match.',
  },
  created: {
    title: 'Your account is ready',
    message: 'We created a new account for this address. Is it spelled right?',
    confirm: 'Start writing',
    signOut: 'Use another address',
  },
  passwordCleared: {
    title: 'Your address is confirmed',
    message:
      'The password that was set before you confirmed it has been removed, and other devices were signed out. You can set a new one now.',
    confirm: 'Set a password',
    cancel: 'Not now',
  },
  switchAccount: {
    title: 'Switch account?',
    message:
      'This link signs in as {{newEmail}}. The scripts of {{email}} stay on this phone until you sign back in.',
    confirm: 'Switch account',
  },
  expired: {
    title: 'Sign in again',
    message: 'Your scripts are safe on this phone. Sign in to use sync and AI.',
    toast: 'Your sign-in has expired. You can keep writing.',
  },
  password: {
    set: 'Set a password',
    change: 'Change password',
    notSet: 'You sign in with e-mail links',
    current: 'Current password',
    new: 'New password',
    hint: 'At least {{minLength}} characters.',
    changeNote: 'Your other devices will be signed out.',
    wrongCurrent: 'That isn’t your current password.',
    save: 'Save password',
    saved: 'Password saved',
    forgot: 'Forgot it? E-mail me a link',
    linkSent:
      'Open the link that we sent to {{email}}, then choose a new password here.',
  },
  screen: {
    title: 'Account',
    free: 'Free plan',
    pro: 'Pro plan',
    offline: 'You’re offline. These are your last known details.',
    aiUsage: '{{used}} of {{limit}}',
    aiUsedToday: 'AI used today',
    unlimited: 'Unlimited',
    aiGenerations: 'AI generations',
    credits: 'Credits',
    upgrade: 'Upgrade to Pro',
    manage: 'Manage Pro',
    sync: 'Sync',
    syncNow: 'Sync now',
    syncLocked: 'Cloud sync is a Pro feature',
    syncExpired: 'Sign in again to sync',
    writing: 'Writing',
    general: 'General',
    exportAll: 'Export all scripts',
    exportAllDescription: 'One zip of Fountain files',
  },
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    synced: {
      title: 'Sign out?',
      message: 'You’ll need a connection to sign back in.',
    },
    local: {
      title: 'Sign out?',
      message:
        'Your scripts aren’t synced. They stay on this phone only, and you’ll need a connection to sign back in and open them.',
    },
    unsynced: {
      title: 'Some changes haven’t synced',
      message:
        'They stay on this phone, but won’t reach your other devices until you sign back in here.',
    },
    saveFailed:
      'Your latest changes couldn’t be saved on this phone. Free up some space before you sign out.',
  },
  deletion: {
    action: 'Delete account',
    message:
      'This permanently deletes {{email}} with all its scripts, beats and voice memos, from the cloud and from this phone.',
    subscription:
      'Deleting your account doesn’t cancel Pro. Cancel it in the store first, under Manage Pro.',
    exportFirst: 'Export all scripts first',
    continue: 'Delete my account',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'This can’t be undone.',
    confirm: 'Delete forever',
    done: 'Your account has been deleted',
  },
  licences: {
    title: 'Licences',
    intro: 'Sceneway is built with these open-source works.',
    search: 'Search licences',
    noResults: 'No licence matches',
    noResultsMessage: 'Try another name.',
    failed: 'The licences couldn’t be opened',
  },
} as const;
