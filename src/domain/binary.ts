/** Helpers for the little-endian layouts of the sensor protocol and the stored files. */

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeAscii(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeAscii(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

// Typed arrays use the processor's byte order, which is little-endian on iOS and Android.
export function getBytes(values: Int16Array | Float32Array): Uint8Array {
  return new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
}

/** Returns an aligned copy of `bytes` from `offset` on, for a typed array to wrap. */
export function copyToBuffer(bytes: Uint8Array, offset: number): ArrayBuffer {
  return new Uint8Array(bytes.subarray(offset)).buffer;
}
