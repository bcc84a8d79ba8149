import { sql, type Migration } from 'kysely';

// Only reference_photos and package_titles hold imported data. The other tables are derived from
// the catalogue, and rebuilt when it or the image networks change.
export const visualIndexMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE reference_photos (
        product_id integer NOT NULL REFERENCES products ON DELETE CASCADE,
        image_id text COLLATE "C" NOT NULL REFERENCES images,
        PRIMARY KEY (product_id, image_id)
      );
      CREATE INDEX reference_photos_image_id ON reference_photos (image_id);

      CREATE TABLE package_titles (
        product_id integer PRIMARY KEY REFERENCES products ON DELETE CASCADE,
        title text NOT NULL
      );

      CREATE TABLE pack_templates (
        image_id text COLLATE "C" PRIMARY KEY REFERENCES images ON DELETE CASCADE,
        feature_format integer NOT NULL,
        words text[] NOT NULL,
        template bytea NOT NULL
      );
      ALTER TABLE pack_templates ALTER template SET STORAGE EXTERNAL;

      CREATE TABLE image_descriptors (
        image_id text COLLATE "C" NOT NULL REFERENCES images ON DELETE CASCADE,
        view_kind text NOT NULL CHECK (view_kind IN ('photos', 'renders')),
        descriptor_version text NOT NULL,
        views bytea NOT NULL,
        PRIMARY KEY (image_id, view_kind, descriptor_version)
      );
      ALTER TABLE image_descriptors ALTER views SET STORAGE EXTERNAL;

      CREATE TABLE visual_index (
        revision text PRIMARY KEY,
        descriptor_version text NOT NULL,
        models bytea NOT NULL
      );
      ALTER TABLE visual_index ALTER models SET STORAGE EXTERNAL;

      CREATE TABLE visual_index_entries (
        product_id integer PRIMARY KEY REFERENCES products ON DELETE CASCADE,
        revision text NOT NULL REFERENCES visual_index ON DELETE CASCADE,
        view_kind text NOT NULL CHECK (view_kind IN ('photos', 'renders')),
        words text[] NOT NULL,
        signature bytea NOT NULL,
        prototype bytea NOT NULL
      );
      ALTER TABLE visual_index_entries ALTER prototype SET STORAGE EXTERNAL;
    `.execute(database);
  },
};
