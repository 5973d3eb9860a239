export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns the position in `cursor`, or undefined when it is not valid under `positionSchema`. */
export function decodeCursor(cursor, positionSchema) {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
