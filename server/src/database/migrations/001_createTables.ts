import { type Migration, sql } from "kysely"

export const createTables: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE sites (
        origin text PRIMARY KEY,
        return_url text NOT NULL,
        api_key_hash text NOT NULL UNIQUE
      );

      CREATE TABLE accounts (
        id text PRIMARY KEY,
        handle text NOT NULL CONSTRAINT accounts_handle_unique UNIQUE,
        access_token_hash text NOT NULL UNIQUE,
        credential_id text NOT NULL UNIQUE,
        public_key text NOT NULL,
        linked_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE approvals (
        id text PRIMARY KEY,
        account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
        origin text NOT NULL,
        method text NOT NULL CHECK (method IN ('qrCode', 'passkey')),
        requester_label text,
        device_label text,
        approved_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON approvals (account_id, approved_at);
      CREATE INDEX ON approvals (approved_at);

      -- A session lasts two minutes. Unlogged, it stays out of the write-ahead log and its
      -- archives, and a database crash only expires it early.
      CREATE UNLOGGED TABLE sessions (
        id text PRIMARY KEY,
        state text NOT NULL DEFAULT 'pending'
          CHECK (state IN ('pending', 'approved', 'denied', 'delivered')),
        expires_at timestamptz NOT NULL,
        requester_token_hash text NOT NULL,
        requester_label text,
        site_origin text REFERENCES sites ON DELETE CASCADE,
        auth_method text CHECK (auth_method IN ('siteCredential', 'linkedAccount')),
        requested_handle text,
        qr_code_challenge text,
        sign_in_page_challenge text,
        response_hash text,
        jwe text,
        account_id text REFERENCES accounts ON DELETE CASCADE,
        code_hash text,
        is_code_redeemed boolean NOT NULL DEFAULT false
      );
      CREATE INDEX ON sessions (expires_at);
      CREATE INDEX ON sessions (account_id) WHERE account_id IS NOT NULL;

      CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM pg_notify('session_ended', NEW.id);
        RETURN NULL;
      END
      $$;
      CREATE TRIGGER session_ended AFTER UPDATE OF state ON sessions
        FOR EACH ROW EXECUTE FUNCTION notify_session_ended();
    `.execute(database)
  },
}
