export function getBaseName(path: string): string {
  return path.split(/[\\/]/).at(-1) ?? path;
}

/** Returns the lower-case extension without its dot, or an empty string. */
export function getExtension(path: string): string {
  return /\.([a-z\d]+)$/i.exec(path)?.[1]?.toLowerCase() ?? '';
}

export function hasArchiveExtension(path: string): boolean {
  return ['zip', 'kmz'].includes(getExtension(path));
}
