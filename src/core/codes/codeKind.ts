import type { CodePayload, OtherPayload } from './codePayload';

export type CodeKind = Exclude<CodePayload['payloadType'], 'other'> | OtherPayload['subtype'];

export function getCodeKind(payload: CodePayload): CodeKind {
  return payload.payloadType === 'other' ? payload.subtype : payload.payloadType;
}
