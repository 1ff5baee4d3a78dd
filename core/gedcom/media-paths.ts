import maxBy from 'lodash/maxBy';

export function decodePercentEscapes(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // A percent sign that starts no escape is part of the name.
    return path;
  }
}

/** Returns the last segment of a Windows path, a POSIX path or a URL. */
export function getBaseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

/** Returns the extension in lower case without its dot, or an empty string. */
export function getExtension(path: string): string {
  return /\.([a-z\d]{1,8})$/i.exec(path)?.[1].toLowerCase() ?? '';
}

/** Returns the comparable segments of `path`, the file name first. */
function getReversedSegments(path: string): string[] {
  return decodePercentEscapes(path)
    .normalize('NFC')
    .toLowerCase()
    .split(/[\\/:]/)
    .reverse();
}

function countSharedSegments(first: string[], second: string[]): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count++;
  return count === first.length && count === second.length ? Infinity : count;
}

/**
 * Returns a function that finds the file with the name that a path ends in. Among files of one name
 * the longest shared path wins. A tie finds nothing, because a wrong picture is worse than none.
 */
export function createPathMatcher<File>(
  files: readonly File[],
  getPath: (file: File) => string,
): (path: string) => File | undefined {
  const filesByName = new Map<string, { file: File; segments: string[] }[]>();
  for (const file of files) {
    const segments = getReversedSegments(getPath(file));
    const namesakes = filesByName.get(segments[0]) ?? [];
    namesakes.push({ file, segments });
    filesByName.set(segments[0], namesakes);
  }
  return (path) => {
    const pathSegments = getReversedSegments(path);
    const candidates = (filesByName.get(pathSegments[0]) ?? []).map(({ file, segments }) => ({
      file,
      score: countSharedSegments(segments, pathSegments),
    }));
    const best = maxBy(candidates, 'score');
    return candidates.some((other) => other !== best && other.score === best?.score)
      ? undefined
      : best?.file;
  };
}
