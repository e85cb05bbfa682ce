import type { RotatingCode } from '../../../src/contract/attendance';
import { createJoinCode, parseJoinCode } from '../../../src/domain/classroom/joinCode';
import type { TokenSigner } from '../../tokenSigner';
import { readSignedValue, signValue } from '../classroom/signedValues';
import type { ClassroomSession, SessionStore } from '../classroom/store';

const WINDOW_INDEX_RADIX = 36;
const QR_TOKEN_SEPARATOR = '-';

const getQrPurpose = (sessionId: string) => `attendance-qr:${sessionId}`;

export function computeTypedCode(signer: TokenSigner, sessionId: string, windowIndex: number) {
  const mac = signer.computeMac('attendance-code', `${sessionId}:${windowIndex}`);
  return createJoinCode((alphabetSize, position) => mac.readUInt32BE(4 * position) % alphabetSize);
}

/**
 * Both codes are HMACs over the session's id and the window. The QR token names its session by the
 * static join code, which admits nobody and makes a coarser QR code than the id would.
 */
export function createRotatingCode(
  signer: TokenSigner,
  { id, joinCode }: ClassroomSession,
  windowIndex: number,
): RotatingCode {
  const signedWindow = signValue(
    signer,
    getQrPurpose(id),
    windowIndex.toString(WINDOW_INDEX_RADIX),
  );
  return {
    windowIndex,
    qrToken: joinCode + QR_TOKEN_SEPARATOR + signedWindow,
    joinCode: computeTypedCode(signer, id, windowIndex),
  };
}

/** Resolves null unless createRotatingCode made `qrToken`. */
export async function readQrToken(signer: TokenSigner, store: SessionStore, qrToken: string) {
  const [prefix] = qrToken.split(QR_TOKEN_SEPARATOR);
  const joinCode = parseJoinCode(prefix);
  const session = joinCode ? await store.findSessionByCode(joinCode) : null;
  if (!session) return null;
  const signedWindow = qrToken.slice(prefix.length + QR_TOKEN_SEPARATOR.length);
  const windowText = readSignedValue(signer, getQrPurpose(session.id), signedWindow);
  return windowText ? { session, windowIndex: parseInt(windowText, WINDOW_INDEX_RADIX) } : null;
}
