import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../account/hooks';
import { useStorage } from '../../storage/StorageProvider';

/** Fails, and stays signed in, when pending edits cannot be saved. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const storage = useStorage();

  return useMutation({
    async mutationFn() {
      await storage.flush();
      account.setPrompt(null);
      await account.sessions.signOut();
    },
    networkMode: 'always',
  });
}
