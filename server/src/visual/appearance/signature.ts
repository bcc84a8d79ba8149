/** Packs the signs of `embedding` into bits. Their Hamming distance estimates the angle. */
export function computeSignature(embedding: Float32Array): Int32Array {
  const signature = new Int32Array(Math.ceil(embedding.length / 32));
  embedding.forEach((value, index) => {
    if (value > 0) signature[index >> 5]! |= 1 << (index & 31);
  });
  return signature;
}

export function computeHammingDistance(left: Int32Array, right: Int32Array): number {
  let distance = 0;
  for (let index = 0; index < left.length; index += 1) {
    // A population count: sums bits in pairs, then in nibbles, then in bytes.
    let bits = left[index]! ^ right[index]!;
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    distance += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return distance;
}
