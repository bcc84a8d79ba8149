/** Builds the options of a multipart POST request to an image endpoint. */
export function buildImageUpload(
  imageBytes: Uint8Array,
  fields: Record<string, string> = {},
): RequestInit {
  const body = new FormData();
  body.set('image', new Blob([new Uint8Array(imageBytes)], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  return { method: 'POST', body };
}
