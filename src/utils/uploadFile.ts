/** A file part of a multipart request. React Native's FormData reads a local file from its URI. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;
