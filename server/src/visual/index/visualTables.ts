/** Reference photos have the viewpoints of real queries; a catalogue image is rendered into some. */
export const VIEW_KINDS = ['photos', 'renders'] as const;
export type ViewKind = (typeof VIEW_KINDS)[number];

interface ReferencePhotoTable {
  product_id: number;
  image_id: string;
}

interface PackageTitleTable {
  product_id: number;
  /** The product's name in the language of its pack. */
  title: string;
}

interface PackTemplateTable {
  image_id: string;
  feature_format: number;
  /** The folded words that were read in the image. */
  words: string[];
  /** A serialised `Template`. */
  template: Buffer;
}

interface ImageDescriptorTable {
  image_id: string;
  view_kind: ViewKind;
  descriptor_version: string;
  /** A serialised `Descriptor[]`, one for each view. */
  views: Buffer;
}

interface VisualIndexTable {
  /** A hash of everything that the index was built from. The table has at most one row. */
  revision: string;
  descriptor_version: string;
  /** A serialised `AppearanceModels`. */
  models: Buffer;
}

interface VisualIndexEntryTable {
  product_id: number;
  revision: string;
  view_kind: ViewKind;
  /** The folded words of the name, brand, title and pack. */
  words: string[];
  /** A serialised Int32Array. */
  signature: Buffer;
  /** The product's embedding, as signed bytes. */
  prototype: Buffer;
}

export interface VisualTables {
  reference_photos: ReferencePhotoTable;
  package_titles: PackageTitleTable;
  pack_templates: PackTemplateTable;
  image_descriptors: ImageDescriptorTable;
  visual_index: VisualIndexTable;
  visual_index_entries: VisualIndexEntryTable;
}
