import type { Material } from './materials.types';
import type { StoredPicture } from './pictures.types';

export interface Tax {
  name: string;
  percent: number;
}

/** A priced line that no layer measures, such as labour. A discount has a negative `price`. */
export interface ExtraLine {
  id: string;
  name: string;
  quantity: number;
  price: number;
}

/** `localUri` names a JPEG. */
export interface SitePhoto extends StoredPicture {
  caption: string;
}

/** What a project's quote has besides its materials. `client` and `notes` may have line breaks. */
export interface Quote {
  client: string;
  reference: string;
  notes: string;
  /** Copied from the business, so that a later change of rate leaves this quote as it is. */
  tax: Tax | null;
  extraLines: ExtraLine[];
  photos: SitePhoto[];
}

/** Stored inline, so that it needs no entry in the file store. */
export interface Logo {
  jpegBase64: string;
  widthPx: number;
  heightPx: number;
}

export interface Business {
  name: string;
  /** The address, phone number and so on, with line breaks. */
  contact: string;
  logo: Logo | null;
  tax: Tax | null;
}

export interface SavedMaterial {
  material: Omit<Material, 'id'>;
  /** The ISO 4217 code of `material.price`. */
  currency: string;
}

/** What an account keeps on this device from one project to the next. */
export interface Profile {
  /** Most recently saved first. Names are unique, ignoring letter case. */
  savedMaterials: SavedMaterial[];
  business: Business | null;
  /** The ISO 4217 code that was last chosen. Null follows the device's region. */
  currency: string | null;
}
