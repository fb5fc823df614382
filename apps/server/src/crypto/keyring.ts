import { createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { decryptValue, encryptValue, KEY_LENGTH } from './encryption';

const MASTER_KEY_ID_LENGTH = 8;

type HmacPurpose = 'oneTimeCode' | 'pin' | 'rateLimit' | 'refreshToken' | 'visitorCookie';

export interface DataKeyOwner {
  id: string;
  /** The id of a master key, followed by the data key encrypted with that master key. */
  wrappedDataKey: Buffer;
}

export interface Keyring {
  accessTokenKey: Buffer;
  computeHmac: (purpose: HmacPurpose, values: string[]) => Buffer;
  generateWrappedDataKey: (userId: string) => Buffer;
  unwrapDataKey: (owner: DataKeyOwner) => Buffer;
  usesCurrentMasterKey: (owner: DataKeyOwner) => boolean;
  /** Returns the owner's data key wrapped by the current master key. */
  rewrapDataKey: (owner: DataKeyOwner) => Buffer;
}

function deriveKey(key: Buffer, label: string, length: number): Buffer {
  return Buffer.from(hkdfSync('sha256', key, '', label, length));
}

function getMasterKeyId(masterKey: Buffer): Buffer {
  return deriveKey(masterKey, 'masterKeyId', MASTER_KEY_ID_LENGTH);
}

export function createKeyring(secretKey: Buffer, masterKeys: [Buffer, ...Buffer[]]): Keyring {
  const hmacKey = deriveKey(secretKey, 'hmac', KEY_LENGTH);
  const [currentMasterKey] = masterKeys;
  const currentMasterKeyId = getMasterKeyId(currentMasterKey);
  const masterKeysById = new Map(
    masterKeys.map((key) => [getMasterKeyId(key).toString('hex'), key]),
  );

  function wrapDataKey(userId: string, dataKey: Buffer): Buffer {
    return Buffer.concat([currentMasterKeyId, encryptValue(currentMasterKey, userId, dataKey)]);
  }

  function unwrapDataKey({ id, wrappedDataKey }: DataKeyOwner): Buffer {
    const masterKeyId = wrappedDataKey.toString('hex', 0, MASTER_KEY_ID_LENGTH);
    const masterKey = masterKeysById.get(masterKeyId);
    if (!masterKey) throw new Error(`MASTER_KEYS lacks masterKeyId ${masterKeyId} of userId ${id}`);
    return decryptValue(masterKey, id, wrappedDataKey.subarray(MASTER_KEY_ID_LENGTH));
  }

  return {
    accessTokenKey: deriveKey(secretKey, 'accessToken', KEY_LENGTH),
    computeHmac: (purpose, values) =>
      createHmac('sha256', hmacKey)
        .update(JSON.stringify([purpose, ...values]))
        .digest(),
    generateWrappedDataKey: (userId) => wrapDataKey(userId, randomBytes(KEY_LENGTH)),
    unwrapDataKey,
    usesCurrentMasterKey: ({ wrappedDataKey }) =>
      currentMasterKeyId.equals(wrappedDataKey.subarray(0, MASTER_KEY_ID_LENGTH)),
    rewrapDataKey: (owner) => wrapDataKey(owner.id, unwrapDataKey(owner)),
  };
}
