type Session =
  | { status: 'restoring' | 'signedOut' }
  | { status: 'signedIn'; profile: { id: string } };

export function useSession(): Session {
  return { status: 'signedOut' };
}
