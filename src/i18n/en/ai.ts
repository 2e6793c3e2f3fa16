export const ai = {
  title: 'Write with AI',
  shortTitle: 'AI',
  mode: 'What to write',
  modes: {
    continue: 'Continue',
    rewrite: 'Rewrite dialogue',
    characters: 'Character ideas',
  },
  prompt: 'Your request',
  promptLength: '{{length, number}} / {{limit, number}}',
  promptTooLong: 'Shorten your request to {{limit, number}} characters.',
  placeholders: {
    continue: 'What happens next? Leave this empty to let the scene lead.',
    rewrite: 'How should it sound?',
    characters: 'Who does the story need?',
  },
  ideas: {
    continue: ['Raise the stakes', 'Add subtext', 'End the scene'],
    rewrite: ['Make it shorter', 'Add subtext', 'More natural'],
    characters: ['A rival', 'An unlikely ally', 'Comic relief'],
  },
  position: {
    cursor: 'At the cursor',
    afterSpeech: 'After {{speaker}}’s line',
    speech: '{{speaker}}’s speech',
    selection: 'Selected text',
    none: 'No speech chosen',
    onPage: '{{position}} · page {{pageNumber}}',
  },
  allowance: {
    unlimited: 'Pro · Unlimited',
    remaining_one: '{{remainingCount}} of {{limit}} today · {{count}} credit',
    remaining_other:
      '{{remainingCount}} of {{limit}} today · {{count}} credits',
  },
  generate: 'Generate',
  offline: {
    title: 'AI needs a connection',
    message: 'Keep writing. Your request stays here until you’re back online.',
  },
  limit: {
    title: 'Daily limit reached',
    message: 'Free requests come back at midnight UTC. Pro has no daily limit.',
  },
  nothingToRewrite:
    'Put the cursor in a speech, or select the text to rewrite.',
  passageTooLong:
    'That’s too much to rewrite at once. Select {{limit, number}} characters or fewer.',
  writing: 'Writing…',
  stop: 'Stop',
  results: {
    added: 'Added to your script',
    stopped: 'Stopped. The text so far is kept.',
    truncated: 'Added, up to the length limit',
    replaced: 'Rewritten',
    keptBoth: 'Kept both your text and the rewrite',
  },
  undoResult: 'Undo AI text',
  dismiss: 'Dismiss',
  copied: 'Copied',
  errors: {
    network: 'AI lost its connection. Any text that arrived is kept.',
    fair_use_exceeded:
      'That’s a lot of requests in one minute. Try again in a moment.',
    model_busy:
      'AI is busy right now. You weren’t charged; try again in a moment.',
    model_timeout: 'AI took too long to answer. You weren’t charged.',
    model_failed: 'AI couldn’t finish. You weren’t charged.',
    session_expired: 'Sign in again to use AI.',
    unknown: 'AI isn’t available right now. Try again later.',
  },
} as const;
