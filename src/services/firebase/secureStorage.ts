import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** SecureStore may reject a value above 2,048 bytes, and a UTF-16 code unit takes up to three in UTF-8. */
const CHUNK_LENGTH = 680;

// The driver's location task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

interface ChunkIndex {
  /** A write fills the other slot and then switches the index, so an interrupted write keeps the old value. */
  slot: 0 | 1;
  chunkCount: number;
}

/** SecureStore keys allow only `[\w.-]`, and Firebase's contain colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function listChunkKeys(key: string, index: ChunkIndex | null): string[] {
  return Array.from(
    { length: index?.chunkCount ?? 0 },
    (_, chunkIndex) => `${encodeKey(key)}.${index?.slot}.${chunkIndex}`,
  );
}

async function readIndex(key: string): Promise<ChunkIndex | null> {
  const json = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return json === null ? null : (JSON.parse(json) as ChunkIndex);
}

async function deleteChunks(key: string, index: ChunkIndex | null): Promise<void> {
  await Promise.all(listChunkKeys(key, index).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, OPTIONS)));
}

/** Keeps the Firebase session in the Keychain or the Android Keystore. */
export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const index = await readIndex(key);
    const chunks = await Promise.all(
      listChunkKeys(key, index).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return index === null || chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key, value) {
    const previousIndex = await readIndex(key);
    const index: ChunkIndex = {
      slot: previousIndex?.slot === 0 ? 1 : 0,
      chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
    };
    await Promise.all(
      listChunkKeys(key, index).map((chunkKey, chunkIndex) =>
        SecureStore.setItemAsync(
          chunkKey,
          value.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH),
          OPTIONS,
        ),
      ),
    );
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(index), OPTIONS);
    await deleteChunks(key, previousIndex);
  },

  async removeItem(key) {
    const index = await readIndex(key);
    await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
    await deleteChunks(key, index);
  },
};
