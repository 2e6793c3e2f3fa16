// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the signed-in profile. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ProfileResponse"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Delete the profile and everything that it owns. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set or change the password. A change signs out the other devices.
         * @description A device that signed in by magic link needs no currentPassword, which is how a forgotten
         *     password is reset.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["PasswordChangeRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Forbidden */
                403: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Too Many Requests */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/generate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Stream screenplay text.
         * @description Each `text` event holds a JSON string. The last event is `done` with `isTruncated`, or `error`
         *     with a code and a message. An error is refunded. Closing the connection cancels the request,
         *     which stays charged.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["GenerationRequest"];
                };
            };
            responses: {
                /** @description An event stream */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/event-stream": string;
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description duplicate_request */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description daily_limit_reached, or fair_use_exceeded with Retry-After */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mail a sign-in link, whether or not the profile exists. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["MagicLinkRequest"];
                };
            };
            responses: {
                /** @description Accepted */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Too Many Requests */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Service Unavailable */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a magic token. A device that is signed in also sends its Bearer header. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["MagicLinkVerificationRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SignInResponse"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a refresh token for new tokens. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["RefreshTokenRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TokensResponse"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a password. The first sign-in creates the profile. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["SignInRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SignInResponse"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Too Many Requests */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke this device's tokens. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["RefreshTokenRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Unauthorized */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/apple/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive an App Store Server Notification V2. Its signature authenticates it. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["AppleNotificationRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Service Unavailable */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the profile's subscription that ends last. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SubscriptionResponse"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Grant Pro for a store receipt. Repeating the request is safe. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ReceiptRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ProfileResponse"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Conflict */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Too Many Requests */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Service Unavailable */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report that the API is reachable. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Store a recording and start its transcription. A repeat returns the stored memo. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "multipart/form-data": components["schemas"]["MemoUpload"];
                };
            };
            responses: {
                /** @description Successful response */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MemoResponse"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description The profile is not Pro */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description The audio exceeds 25 MB */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description The audio is empty, unreadable, truncated or too long, or its language unsupported */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memos/languages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the languages that the speech model transcribes. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SpeechLanguagesResponse"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memos/{memo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the status and the transcript. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    memo_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MemoResponse"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Payment Required */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Not found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Delete the audio and the transcript. This works after Pro has lapsed too. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    memo_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Not found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memos/{memo_id}/audio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the recording as it was uploaded. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    memo_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/octet-stream": string;
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Payment Required */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Not found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/beats": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merge changed cards and return them. One invalid card refuses the whole request. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["BeatPushRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BeatList"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Payment Required */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Not Found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return one page of the changes after `since`. */
        get: {
            parameters: {
                query?: {
                    since?: number;
                    epoch?: string | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PullResponse"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Payment Required */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply one op to a script. A repeated opId returns the original response. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["PushRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PushResponse"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description The profile is not Pro */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description The script is unknown or purged */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description The patch conflicts with a later version */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Code */
                            code: string;
                            /**
                             * Conflict
                             * @constant
                             */
                            conflict: true;
                            /** Copytitle */
                            copyTitle: string;
                            /** Message */
                            message: string;
                            /** Passagecount */
                            passageCount: number;
                            /** Passages */
                            passages: {
                                /** After */
                                after: string;
                                /** Before */
                                before: string;
                                /** Mine */
                                mine: string;
                                /** Theirs */
                                theirs: string;
                            }[];
                            /**
                             * Updatedat
                             * Format: date-time
                             */
                            updatedAt: string;
                        };
                    };
                };
                /** @description The patch does not apply exactly */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/scripts/{script_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the whole script, with its current text or its text at `version`. */
        get: {
            parameters: {
                query?: {
                    version?: number | null;
                };
                header?: never;
                path: {
                    script_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["WholeScript"];
                    };
                };
                /** @description Validation error */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ValidationError"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Payment Required */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Not found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/scripts/{script_id}/beats": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return every card of a script, deleted ones included. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    script_id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BeatList"];
                    };
                };
                /** @description Authentication error */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Payment Required */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
                /** @description Not found */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HTTPError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AppleNotificationRequest */
        AppleNotificationRequest: {
            /** Signedpayload */
            signedPayload: string;
        };
        /** BeatList */
        BeatList: {
            /** Beats */
            beats: components["schemas"]["BeatList.BeatResponse"][];
        };
        /**
         * BeatResponse
         * @description A `purged` card is deleted, and has no title, note or anchor.
         */
        "BeatList.BeatResponse": {
            /** Anchoroccurrence */
            anchorOccurrence: number;
            /** Changeversion */
            changeVersion: number;
            /** Color */
            color: string;
            /** Deleted */
            deleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "act" | "chapter" | "scene";
            /** Note */
            note: string;
            /** Purged */
            purged: boolean;
            /** Sceneanchor */
            sceneAnchor: string | null;
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** BeatPushRequest */
        BeatPushRequest: {
            /** Beats */
            beats: components["schemas"]["BeatPushRequest.BeatChange"][];
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
        };
        /**
         * BeatChange
         * @description The whole card as the device shows it, and the groups of fields that the device changed.
         */
        "BeatPushRequest.BeatChange": {
            /**
             * Anchoroccurrence
             * @description Among identical headings, from 0.
             */
            anchorOccurrence: number;
            /**
             * Changeids
             * @description An id for each changed group. A retry repeats it.
             */
            changeIds: {
                [key: string]: string;
            };
            /** Color */
            color: string;
            /** Deleted */
            deleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "act" | "chapter" | "scene";
            /** Note */
            note: string;
            /** Sceneanchor */
            sceneAnchor: string | null;
            /** Title */
            title: string;
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** GenerationRequest */
        GenerationRequest: {
            /** Characternames */
            characterNames: string[];
            /** Context */
            context: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Mode
             * @enum {string}
             */
            mode: "continue" | "rewrite" | "characters";
            /** Prompt */
            prompt: string;
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
            /**
             * Selection
             * @default null
             */
            selection?: string | null;
        };
        /** ErrorResponse */
        HTTPError: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** MagicLinkRequest */
        MagicLinkRequest: {
            /**
             * Email
             * Format: idn-email
             */
            email: string;
        };
        /** MagicLinkVerificationRequest */
        MagicLinkVerificationRequest: {
            /** Token */
            token: string;
        };
        /** MemoResponse */
        MemoResponse: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deleted */
            deleted: boolean;
            /** Durationsec */
            durationSec: number;
            /** Error */
            error: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Language */
            language: string;
            /** Retrycount */
            retryCount: number;
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
            /**
             * Status
             * @enum {string}
             */
            status: "transcribing" | "done" | "failed";
            /** Transcript */
            transcript: string | null;
        };
        /** MemoUpload */
        MemoUpload: {
            /**
             * Audio
             * Format: binary
             */
            audio: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt?: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Language
             * @description A BCP 47 tag.
             */
            language: string;
            /**
             * Retrycount
             * @description A higher count than the stored one transcribes a failed memo again.
             * @default 0
             */
            retryCount?: number;
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
        };
        /** PasswordChangeRequest */
        PasswordChangeRequest: {
            /**
             * Currentpassword
             * @default null
             */
            currentPassword?: string | null;
            /** Newpassword */
            newPassword: string;
        };
        /** ProfileResponse */
        ProfileResponse: {
            /** Aidailylimit */
            aiDailyLimit: number;
            /**
             * Aiusagedate
             * Format: date
             */
            aiUsageDate: string;
            /** Aiusedtoday */
            aiUsedToday: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string;
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Prountil */
            proUntil: string | null;
            /**
             * Tier
             * @enum {string}
             */
            tier: "free" | "pro";
            /** Welcomecredits */
            welcomeCredits: number;
        };
        /**
         * PullResponse
         * @description `version` and `epoch` are the next request's `since` and `epoch`.
         */
        PullResponse: {
            /** Beats */
            beats: components["schemas"]["PullResponse.BeatResponse"][];
            /**
             * Epoch
             * Format: uuid
             */
            epoch: string;
            /** Hasmore */
            hasMore: boolean;
            /** Memos */
            memos: components["schemas"]["PullResponse.MemoResponse"][];
            /** Scripts */
            scripts: components["schemas"]["PullResponse.PulledScript"][];
            /** Version */
            version: number;
        };
        /**
         * BeatResponse
         * @description A `purged` card is deleted, and has no title, note or anchor.
         */
        "PullResponse.BeatResponse": {
            /** Anchoroccurrence */
            anchorOccurrence: number;
            /** Changeversion */
            changeVersion: number;
            /** Color */
            color: string;
            /** Deleted */
            deleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "act" | "chapter" | "scene";
            /** Note */
            note: string;
            /** Purged */
            purged: boolean;
            /** Sceneanchor */
            sceneAnchor: string | null;
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** MemoResponse */
        "PullResponse.MemoResponse": {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deleted */
            deleted: boolean;
            /** Durationsec */
            durationSec: number;
            /** Error */
            error: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Language */
            language: string;
            /** Retrycount */
            retryCount: number;
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
            /**
             * Status
             * @enum {string}
             */
            status: "transcribing" | "done" | "failed";
            /** Transcript */
            transcript: string | null;
        };
        /** PulledPatch */
        "PullResponse.PulledPatch": {
            /** Baseversion */
            baseVersion: number;
            /** Patch */
            patch: components["schemas"]["PullResponse.Replacement"][];
        };
        /**
         * PulledScript
         * @description With neither `fountain` nor `patches`, a push with an empty patch returns the difference.
         */
        "PullResponse.PulledScript": {
            /** Checksum */
            checksum: number;
            /** Deleted */
            deleted: boolean;
            /**
             * Fountain
             * @default null
             */
            fountain?: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Patches
             * @default null
             */
            patches?: components["schemas"]["PullResponse.PulledPatch"][] | null;
            /** Purged */
            purged: boolean;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Version */
            version: number;
        };
        /** Replacement */
        "PullResponse.Replacement": {
            /** End */
            end: number;
            /** Start */
            start: number;
            /** Text */
            text: string;
        };
        /** PushRequest */
        PushRequest: {
            /** Baseversion */
            baseVersion: number;
            /** Checksum */
            checksum: number;
            /**
             * Deleted
             * @default null
             */
            deleted?: boolean | null;
            /**
             * Opid
             * Format: uuid
             */
            opId: string;
            /** Patch */
            patch: components["schemas"]["PushRequest.Replacement"][];
            /**
             * Resolution
             * @default null
             */
            resolution?: ("mine" | "theirs") | null;
            /**
             * Scriptid
             * Format: uuid
             */
            scriptId: string;
            /**
             * Title
             * @default null
             */
            title?: string | null;
        };
        /** Replacement */
        "PushRequest.Replacement": {
            /** End */
            end: number;
            /** Start */
            start: number;
            /** Text */
            text: string;
        };
        /**
         * PushResponse
         * @description The script after the push. `patch` leads from the pushed text to the server's.
         */
        PushResponse: {
            /**
             * Changeversion
             * @description Null when the push changed nothing.
             */
            changeVersion: number | null;
            /** Checksum */
            checksum: number;
            /** Deleted */
            deleted: boolean;
            /** Patch */
            patch: components["schemas"]["PushResponse.Replacement"][];
            /** Title */
            title: string;
            /** Version */
            version: number;
        };
        /** Replacement */
        "PushResponse.Replacement": {
            /** End */
            end: number;
            /** Start */
            start: number;
            /** Text */
            text: string;
        };
        /** ReceiptRequest */
        ReceiptRequest: {
            /** Receipt */
            receipt: string;
            /**
             * Store
             * @enum {string}
             */
            store: "apple" | "google";
        };
        /** RefreshTokenRequest */
        RefreshTokenRequest: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /** SignInRequest */
        SignInRequest: {
            /**
             * Email
             * Format: idn-email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** SignInResponse */
        SignInResponse: {
            /** Accesstoken */
            accessToken: string;
            /** Isnewaccount */
            isNewAccount: boolean;
            profile: components["schemas"]["SignInResponse.ProfileResponse"];
            /** Refreshtoken */
            refreshToken: string;
            /** Waspasswordcleared */
            wasPasswordCleared: boolean;
        };
        /** ProfileResponse */
        "SignInResponse.ProfileResponse": {
            /** Aidailylimit */
            aiDailyLimit: number;
            /**
             * Aiusagedate
             * Format: date
             */
            aiUsageDate: string;
            /** Aiusedtoday */
            aiUsedToday: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string;
            /** Haspassword */
            hasPassword: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Prountil */
            proUntil: string | null;
            /**
             * Tier
             * @enum {string}
             */
            tier: "free" | "pro";
            /** Welcomecredits */
            welcomeCredits: number;
        };
        /** SpeechLanguagesResponse */
        SpeechLanguagesResponse: {
            /** Languages */
            languages: components["schemas"]["SpeechLanguagesResponse.SpeechLanguage"][];
        };
        /** SpeechLanguage */
        "SpeechLanguagesResponse.SpeechLanguage": {
            /** Code */
            code: string;
            /** Name */
            name: string;
        };
        /** SubscriptionResponse */
        SubscriptionResponse: {
            subscription: components["schemas"]["SubscriptionResponse.SubscriptionSummary"] | null;
        };
        /** SubscriptionSummary */
        "SubscriptionResponse.SubscriptionSummary": {
            /**
             * Currentperiodend
             * Format: date-time
             */
            currentPeriodEnd: string;
            /**
             * Plan
             * @enum {string}
             */
            plan: "monthly" | "yearly";
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "past_due" | "canceled";
            /**
             * Store
             * @enum {string}
             */
            store: "apple" | "google";
        };
        /** TokensResponse */
        TokensResponse: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
        };
        /** ErrorResponse */
        ValidationError: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** WholeScript */
        WholeScript: {
            /** Checksum */
            checksum: number;
            /** Deleted */
            deleted: boolean;
            /** Fountain */
            fountain: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Version */
            version: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
