/** Joins the non-empty parts of a one-line summary. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => [...word][0]?.toUpperCase()).join('');
}
