import type { Profile, SignInResponse } from '../types';

type Handler = (request: Request) => Response | Promise<Response>;

export const API_URL = 'https://api.test';

export function createProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: 'nila',
    email: 'nila@example.com',
    tier: 'free',
    proUntil: null,
    welcomeCredits: 30,
    aiUsedToday: 0,
    aiDailyLimit: 3,
    aiUsageDate: '2027-01-04',
    hasPassword: true,
    createdAt: '2027-01-04T09:00:00Z',
    ...fields,
  };
}

export function createSignInResponse(
  fields: Partial<Profile> = {},
): SignInResponse {
  const profile = createProfile(fields);
  return {
    profile,
    accessToken: `access-${profile.id}`,
    refreshToken: `refresh-${profile.id}`,
    isNewAccount: false,
    wasPasswordCleared: false,
  };
}

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ code, message: code }, { status });
}

/** Answers by path. A path without a handler behaves as an unreachable server. */
export class FakeServer {
  readonly handlers: Record<string, Handler | undefined> = {};
  readonly requestedPaths: string[] = [];

  readonly fetch = async (request: Request): Promise<Response> => {
    const path = new URL(request.url).pathname;
    this.requestedPaths.push(path);
    const handler = this.handlers[path];
    if (!handler) {
      throw new TypeError('Network request failed');
    }
    return handler(request);
  };
}
