-- The database of release 1.0.0, with rows in every table. Never edit it: add a migration.

SET client_encoding = 'UTF8';

CREATE TABLE public.ai_requests (
    profile_id uuid NOT NULL,
    id uuid NOT NULL,
    script_id uuid NOT NULL,
    mode text NOT NULL,
    prompt text NOT NULL,
    context_chars integer NOT NULL,
    charged_to text NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);

CREATE TABLE public.beats (
    script_id uuid NOT NULL,
    id uuid NOT NULL,
    profile_id uuid NOT NULL,
    change_version bigint NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    note text NOT NULL,
    x double precision NOT NULL,
    y double precision NOT NULL,
    color text NOT NULL,
    scene_anchor text,
    anchor_occurrence integer NOT NULL,
    deleted boolean NOT NULL,
    purged boolean NOT NULL,
    applied_change_ids jsonb NOT NULL,
    updated_at timestamp with time zone NOT NULL
);

CREATE TABLE public.change_feeds (
    profile_id uuid NOT NULL,
    version bigint NOT NULL,
    epoch uuid NOT NULL
);

CREATE TABLE public.device_sessions (
    id uuid NOT NULL,
    profile_id uuid NOT NULL,
    sign_in_method text NOT NULL,
    refresh_token_id uuid NOT NULL,
    previous_refresh_token_id uuid,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.magic_links (
    token_hash text NOT NULL,
    email text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    is_used boolean NOT NULL
);

CREATE TABLE public.memos (
    profile_id uuid NOT NULL,
    id uuid NOT NULL,
    change_version bigint NOT NULL,
    script_id uuid NOT NULL,
    duration_sec integer NOT NULL,
    language text NOT NULL,
    status text NOT NULL,
    transcript text,
    error text,
    retry_count integer NOT NULL,
    run_count integer NOT NULL,
    deleted boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    uploaded_at timestamp with time zone NOT NULL
);

CREATE TABLE public.profiles (
    id uuid NOT NULL,
    email text NOT NULL,
    is_email_verified boolean NOT NULL,
    password_hash text,
    pro_until timestamp with time zone,
    welcome_credits integer NOT NULL,
    ai_used_today integer NOT NULL,
    ai_usage_date date NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT ck_profiles_welcome_credits CHECK ((welcome_credits >= 0))
);

CREATE TABLE public.script_operations (
    script_id uuid NOT NULL,
    id uuid NOT NULL,
    is_conflict boolean NOT NULL,
    response jsonb NOT NULL
);

CREATE TABLE public.script_revisions (
    script_id uuid NOT NULL,
    version integer NOT NULL,
    change_version bigint NOT NULL,
    checksum bigint NOT NULL,
    inserted_length integer NOT NULL,
    patch jsonb NOT NULL,
    inverse_patch jsonb NOT NULL
);

CREATE TABLE public.scripts (
    id uuid NOT NULL,
    profile_id uuid NOT NULL,
    change_version bigint NOT NULL,
    title text NOT NULL,
    version integer NOT NULL,
    first_version integer NOT NULL,
    first_change_version bigint NOT NULL,
    checksum bigint NOT NULL,
    length integer NOT NULL,
    checkpoint_version integer NOT NULL,
    checkpoint_text text NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    is_purged boolean NOT NULL
);
ALTER TABLE ONLY public.scripts ALTER COLUMN checkpoint_text SET STORAGE EXTERNAL;

CREATE TABLE public.subscriptions (
    store text NOT NULL,
    id text NOT NULL,
    profile_id uuid,
    order_id text NOT NULL,
    plan text NOT NULL,
    status text NOT NULL,
    current_period_start timestamp with time zone NOT NULL,
    current_period_end timestamp with time zone NOT NULL,
    reported_at timestamp with time zone NOT NULL,
    is_voided boolean NOT NULL,
    replaced_id text,
    next_check_at timestamp with time zone
);

INSERT INTO public.ai_requests (profile_id, id, script_id, mode, prompt, context_chars, charged_to, status, created_at) VALUES ('9f4fe2f1-7f35-4140-8f54-5f85e8680032', '1698f393-8e7f-4a6c-8a19-6fad10c71a7e', '668b7f24-2be1-4933-a938-24a0d0f1e78c', 'rewrite', 'Colder.', 22, 'daily', 'done', '2027-01-11 06:00:00.185784+00');

INSERT INTO public.alembic_version (version_num) VALUES ('0006');

INSERT INTO public.beats (script_id, id, profile_id, change_version, kind, title, note, x, y, color, scene_anchor, anchor_occurrence, deleted, purged, applied_change_ids, updated_at) VALUES ('5c000000-0000-4000-8000-000000000001', 'c29838b7-ce85-40f9-a58a-d6f0bcf71bc2', '9f4fe2f1-7f35-4140-8f54-5f85e8680032', 5, 'scene', 'Sold twice', 'The conductor lets her stay.', 16, -40.5, '#30D158', 'INT. SLEEPER CAR - NIGHT', 1, false, false, '{}', '2027-01-11 06:00:00.818329+00');

INSERT INTO public.change_feeds (profile_id, version, epoch) VALUES ('9f4fe2f1-7f35-4140-8f54-5f85e8680032', 7, '1a643036-c8f3-48f6-86a7-5d993ea1fbf0');

INSERT INTO public.device_sessions (id, profile_id, sign_in_method, refresh_token_id, previous_refresh_token_id, expires_at) VALUES ('f70d22a3-21f9-487e-8e67-f44004311fd9', '9f4fe2f1-7f35-4140-8f54-5f85e8680032', 'password', '7ac927ca-9b29-4852-b5ef-63441dd0673d', NULL, '2028-01-11 06:00:00.139712+00');

INSERT INTO public.magic_links (token_hash, email, expires_at, is_used) VALUES ('0501a0adf6b6f4b505f4ce478e12c97f9659bfef0fc29ddd3490f44b26b0ddf9', 'nila@sceneway.test', '2027-01-11 06:15:00.531015+00', false);

INSERT INTO public.memos (profile_id, id, change_version, script_id, duration_sec, language, status, transcript, error, retry_count, run_count, deleted, created_at, uploaded_at) VALUES ('9f4fe2f1-7f35-4140-8f54-5f85e8680032', '5e54cffc-64b6-4bd4-9a78-afa374eb139e', 7, '5c000000-0000-4000-8000-000000000001', 3, 'en', 'done', 'go forward ten meters', NULL, 0, 1, false, '2027-01-11 06:00:00.849812+00', '2027-01-11 06:00:00.873571+00');

INSERT INTO public.profiles (id, email, is_email_verified, password_hash, pro_until, welcome_credits, ai_used_today, ai_usage_date, created_at) VALUES ('9f4fe2f1-7f35-4140-8f54-5f85e8680032', 'nila@sceneway.test', false, '$argon2id$v=19$m=19456,t=2,p=1$EqXfYBJVDxgPedawVKhu5A$He9SNjWnMJlkf9YEhisjkw6G23YYgA3bOh/9H3x9mmE', '2028-01-11 06:00:00.469713+00', 30, 1, '2027-01-11', '2027-01-11 06:00:00.061468+00');

INSERT INTO public.script_operations (script_id, id, is_conflict, response) VALUES ('5c000000-0000-4000-8000-000000000001', '9943f0e1-c875-4932-803e-a454d82cfd29', false, '{"patch": [], "title": "Night Train", "deleted": false, "version": 1, "checksum": 843719266, "change_version": 1}');
INSERT INTO public.script_operations (script_id, id, is_conflict, response) VALUES ('5c000000-0000-4000-8000-000000000001', '09000000-0000-4000-8000-000000000002', false, '{"patch": [], "title": "Night Train", "deleted": false, "version": 2, "checksum": 1930005168, "change_version": 2}');
INSERT INTO public.script_operations (script_id, id, is_conflict, response) VALUES ('8b7078d2-0a78-4967-9fa4-a6426fc65e72', 'd6963293-be33-4a11-87d4-881f3e7188a4', false, '{"patch": [], "title": "Deleted draft", "deleted": false, "version": 1, "checksum": 1834627913, "change_version": 3}');
INSERT INTO public.script_operations (script_id, id, is_conflict, response) VALUES ('8b7078d2-0a78-4967-9fa4-a6426fc65e72', 'a35f90c4-651b-49a7-98b1-aee218503f4b', false, '{"patch": [], "title": "Deleted draft", "deleted": true, "version": 2, "checksum": 1834627913, "change_version": 4}');

INSERT INTO public.script_revisions (script_id, version, change_version, checksum, inserted_length, patch, inverse_patch) VALUES ('5c000000-0000-4000-8000-000000000001', 1, 1, 843719266, 0, '[]', '[]');
INSERT INTO public.script_revisions (script_id, version, change_version, checksum, inserted_length, patch, inverse_patch) VALUES ('5c000000-0000-4000-8000-000000000001', 2, 2, 1930005168, 44, '[{"end": 45, "text": "INT. SLEEPER CAR - NIGHT\n\nRain 🌧.\n\n@மீரா\nபோ.", "start": 0}]', '[{"end": 45, "text": "INT. SLEEPER CAR - NIGHT\n\nRain 🌧.\n\n@மீரா\nவா.", "start": 0}]');
INSERT INTO public.script_revisions (script_id, version, change_version, checksum, inserted_length, patch, inverse_patch) VALUES ('8b7078d2-0a78-4967-9fa4-a6426fc65e72', 1, 3, 1834627913, 0, '[]', '[]');
INSERT INTO public.script_revisions (script_id, version, change_version, checksum, inserted_length, patch, inverse_patch) VALUES ('8b7078d2-0a78-4967-9fa4-a6426fc65e72', 2, 4, 1834627913, 0, '[]', '[]');

INSERT INTO public.scripts (id, profile_id, change_version, title, version, first_version, first_change_version, checksum, length, checkpoint_version, checkpoint_text, updated_at, deleted_at, is_purged) VALUES ('5c000000-0000-4000-8000-000000000001', '9f4fe2f1-7f35-4140-8f54-5f85e8680032', 2, 'Night Train', 2, 1, 1, 1930005168, 45, 1, 'INT. SLEEPER CAR - NIGHT

Rain 🌧.

@மீரா
வா.', '2027-01-11 06:00:00.70613+00', NULL, false);
INSERT INTO public.scripts (id, profile_id, change_version, title, version, first_version, first_change_version, checksum, length, checkpoint_version, checkpoint_text, updated_at, deleted_at, is_purged) VALUES ('8b7078d2-0a78-4967-9fa4-a6426fc65e72', '9f4fe2f1-7f35-4140-8f54-5f85e8680032', 4, 'Deleted draft', 2, 1, 3, 1834627913, 4, 1, 'Cut.', '2027-01-11 06:00:00.78242+00', '2027-01-11 06:00:00.782565+00', false);

INSERT INTO public.subscriptions (store, id, profile_id, order_id, plan, status, current_period_start, current_period_end, reported_at, is_voided, replaced_id, next_check_at) VALUES ('apple', 'dev:yearly:00000000-0000-0000-0000-000000000001', '9f4fe2f1-7f35-4140-8f54-5f85e8680032', 'dev:yearly:00000000-0000-0000-0000-000000000001', 'yearly', 'active', '2000-01-01 00:00:00+00', '2028-01-11 06:00:00.469713+00', '2000-01-01 00:00:00+00', false, NULL, NULL);

ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);

ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT pk_ai_requests PRIMARY KEY (profile_id, id);

ALTER TABLE ONLY public.beats
    ADD CONSTRAINT pk_beats PRIMARY KEY (script_id, id);

ALTER TABLE ONLY public.change_feeds
    ADD CONSTRAINT pk_change_feeds PRIMARY KEY (profile_id);

ALTER TABLE ONLY public.device_sessions
    ADD CONSTRAINT pk_device_sessions PRIMARY KEY (id);

ALTER TABLE ONLY public.magic_links
    ADD CONSTRAINT pk_magic_links PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.memos
    ADD CONSTRAINT pk_memos PRIMARY KEY (profile_id, id);

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT pk_profiles PRIMARY KEY (id);

ALTER TABLE ONLY public.script_operations
    ADD CONSTRAINT pk_script_operations PRIMARY KEY (script_id, id);

ALTER TABLE ONLY public.script_revisions
    ADD CONSTRAINT pk_script_revisions PRIMARY KEY (script_id, version);

ALTER TABLE ONLY public.scripts
    ADD CONSTRAINT pk_scripts PRIMARY KEY (id);

ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT pk_subscriptions PRIMARY KEY (store, id);

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT uq_profiles_email UNIQUE (email);

CREATE INDEX ix_ai_requests_status ON public.ai_requests USING btree (status);

CREATE INDEX ix_beats_profile_id_change_version ON public.beats USING btree (profile_id, change_version);

CREATE INDEX ix_device_sessions_profile_id ON public.device_sessions USING btree (profile_id);

CREATE INDEX ix_magic_links_email ON public.magic_links USING btree (email);

CREATE INDEX ix_memos_profile_id_change_version ON public.memos USING btree (profile_id, change_version);

CREATE INDEX ix_memos_script_id ON public.memos USING btree (script_id);

CREATE INDEX ix_memos_status ON public.memos USING btree (status);

CREATE INDEX ix_scripts_deleted_at ON public.scripts USING btree (deleted_at);

CREATE INDEX ix_scripts_profile_id_change_version ON public.scripts USING btree (profile_id, change_version);

CREATE INDEX ix_subscriptions_next_check_at ON public.subscriptions USING btree (next_check_at);

CREATE INDEX ix_subscriptions_profile_id ON public.subscriptions USING btree (profile_id);

CREATE INDEX ix_subscriptions_replaced_id ON public.subscriptions USING btree (replaced_id);

ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT fk_ai_requests_profile_id_profiles FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.beats
    ADD CONSTRAINT fk_beats_profile_id_profiles FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.beats
    ADD CONSTRAINT fk_beats_script_id_scripts FOREIGN KEY (script_id) REFERENCES public.scripts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.change_feeds
    ADD CONSTRAINT fk_change_feeds_profile_id_profiles FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.device_sessions
    ADD CONSTRAINT fk_device_sessions_profile_id_profiles FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.memos
    ADD CONSTRAINT fk_memos_profile_id_profiles FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.script_operations
    ADD CONSTRAINT fk_script_operations_script_id_scripts FOREIGN KEY (script_id) REFERENCES public.scripts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.script_revisions
    ADD CONSTRAINT fk_script_revisions_script_id_scripts FOREIGN KEY (script_id) REFERENCES public.scripts(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.scripts
    ADD CONSTRAINT fk_scripts_profile_id_profiles FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT fk_subscriptions_profile_id_profiles FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE SET NULL;
