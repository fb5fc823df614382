// On the phone, react-native-get-random-values defines it with the system's secure generator.
declare const crypto: { getRandomValues: (array: Uint32Array) => Uint32Array };

const PIN_LENGTH = 6;

export function generatePin(): string {
  return crypto
    .getRandomValues(new Uint32Array(PIN_LENGTH))
    .map((value) => value % 10)
    .join('');
}
