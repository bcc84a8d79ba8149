import { shortenGtin, type CoinCurrency } from '@siskin/contract';

import type { ScannedCode } from '../codes/codePayload';
import { getCodeTitle } from '../codes/codeTitle';
import { parseCodePayload } from '../codes/parseCodePayload';
import { redactCode } from '../codes/redactCode';
import type { CodeScan, CoinScan, ProductScan, Scan, TextScan, VisualScan } from './scanSchema';
import { createScanTitle } from './scanTitle';

export type ScanIdentity = Pick<Scan, 'id' | 'createdAt'>;
export type PhotoScan = VisualScan | TextScan | CoinScan;
export type PhotoScanKind = PhotoScan['kind'];

type CommonFields = Omit<CodeScan, 'kind' | 'code'>;

export function createScanIdentity(id: string): ScanIdentity {
  return { id, createdAt: new Date().toISOString() };
}

function createCommonFields({ id, createdAt }: ScanIdentity): CommonFields {
  return {
    id,
    createdAt,
    updatedAt: createdAt,
    title: '',
    imagePath: null,
    favourite: false,
    status: 'complete',
  };
}

/** The scan holds the redacted code. If `code.hasSecret`, the caller stores the original apart. */
export function createCodeScan(identity: ScanIdentity, code: ScannedCode): CodeScan | ProductScan {
  const payload = parseCodePayload(code);
  const fields = {
    ...createCommonFields(identity),
    code: { symbology: code.symbology, parsed: payload.payloadType, ...redactCode(code) },
  };
  if (payload.payloadType !== 'product') {
    return { ...fields, kind: 'code', title: createScanTitle(getCodeTitle(code)) };
  }
  return {
    ...fields,
    kind: 'product',
    status: 'pending',
    title: shortenGtin(payload.gtin),
    gtin: payload.gtin,
    cachedProduct: null,
    cachedOffers: [],
    typedLabel: null,
  };
}

export function createBlankTextScan(identity: ScanIdentity): TextScan {
  return {
    ...createCommonFields(identity),
    kind: 'text',
    text: '',
    sourceLang: null,
    isSourceLangManual: false,
    truncated: false,
    pages: [],
    translation: null,
    pdfPath: null,
  };
}

export function createPhotoScan(
  identity: ScanIdentity,
  photo: { kind: PhotoScanKind; imagePath: string; currency: CoinCurrency },
): PhotoScan {
  const { kind, imagePath, currency } = photo;
  const fields = { ...createCommonFields(identity), imagePath, status: 'pending' as const };
  switch (kind) {
    case 'text':
      return {
        ...createBlankTextScan(identity),
        ...fields,
        pages: [{ imagePath, status: 'pending' }],
      };
    case 'coins':
      return { ...fields, kind, currency, lines: [], coins: [], hasCorrections: false };
    case 'visual':
      return {
        ...fields,
        kind,
        croppedImagePath: null,
        match: null,
        cachedOffers: [],
        typedLabel: null,
      };
  }
}
