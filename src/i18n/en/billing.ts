export const billing = {
  title: 'Sceneway Pro',
  pitch: 'Write on every device',
  pitchDetail: 'Offline editing and exports stay free, always.',
  member: 'You’re on Pro',
  memberDetail: 'Thank you for supporting Sceneway.',
  benefits: {
    sync: 'Cloud sync',
    syncDetail: 'Your scripts and beats, on all your devices',
    ai: 'Unlimited AI',
    aiDetail: 'No daily limit and no credits to count',
    transcription: 'Transcription',
    transcriptionDetail: 'Turn voice memos into script text',
  },
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  perPeriod: { monthly: 'per month', yearly: 'per year' },
  saving: 'Save {{percent}}%',
  loadingPlans: 'Getting prices from the store…',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  terms: {
    monthly: 'Renews at {{price}} a month until you cancel in the store.',
    yearly: 'Renews at {{price}} a year until you cancel in the store.',
  },
  offline: 'You’re offline. Connect to see the plans.',
  lapsed:
    'Pro ended on {{date}}. Your scripts and their cloud copies are kept, and sync resumes when you renew.',
  outcomes: {
    pending:
      'Your purchase is waiting for approval or payment. Pro starts as soon as the store confirms it.',
    claimed:
      'This store subscription belongs to another Sceneway account. Sign in to that account to use it.',
    unverified:
      'The store has your purchase, but we couldn’t confirm it yet. We’ll try again the next time you open Sceneway, at no extra charge.',
    refused:
      'The store didn’t confirm this purchase. If you were charged, tap Restore purchases.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    failed:
      'The purchase didn’t go through. Check your payment method in the store and try again.',
    nothingToRestore: 'This store account has no active Pro subscription.',
    storeUnavailable: 'The store isn’t available right now.',
  },
  subscription: {
    title: 'Your subscription',
    plan: { monthly: 'Monthly plan', yearly: 'Yearly plan' },
    status: {
      active: 'Renews on {{date}}',
      past_due: 'Payment due by {{date}}',
      canceled: 'Ends on {{date}}',
    },
    through: 'Active through {{date}}',
    pastDue:
      'The store couldn’t take your last payment. Update your payment method there to keep Pro.',
    manage: {
      apple: 'Manage in the App Store',
      google: 'Manage in Google Play',
    },
    manageDetail: 'Change your payment method or cancel',
    offline: 'You’re offline. Connect to manage your subscription.',
  },
} as const;
