const DEFAULT_NAME = 'Untitled';
/** A document URI ends in an id such as `primary:Download/plan.pdf`, or in one without a name. */
const FILE_NAME_PATTERN = /[^/:]+\.[a-z]\w{1,6}$/i;

export function getFileNameFromUrl(url: string): string {
  const [path] = url.split(/[?#]/);
  try {
    return FILE_NAME_PATTERN.exec(decodeURIComponent(path))?.[0] ?? DEFAULT_NAME;
  } catch {
    return DEFAULT_NAME;
  }
}
