import { randomUUID } from 'node:crypto';

export interface Account {
  email: string;
  password: string;
}

export interface ProfileFields {
  tier?: 'free' | 'pro';
  welcomeCredits?: number;
  aiUsedToday?: number;
}

/** The address of the server that the end-to-end tests share. */
export function getApiUrl(): string {
  return String(process.env.E2E_API_URL);
}

async function postProfile(body: object, apiUrl: string): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/profiles`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `POST /dev/profiles returned ${response.status}: ${await response.text()}`,
    );
  }
}

export async function createAccount(
  fields: ProfileFields = {},
  apiUrl = getApiUrl(),
): Promise<Account> {
  const account = {
    email: `writer-${randomUUID().slice(0, 8)}@example.com`,
    password: 'end-to-end-password',
  };
  await postProfile({ ...account, ...fields }, apiUrl);
  return account;
}

export function updateProfile(
  { email }: Account,
  fields: ProfileFields,
  apiUrl = getApiUrl(),
): Promise<void> {
  return postProfile({ email, ...fields }, apiUrl);
}
