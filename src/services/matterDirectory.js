// A directory is `{ cursor, matters }`: every matter of a workspace, most recently changed first.
import removeAccents from 'remove-accents';
import { listMatterChanges } from '../api/matters';

export const EMPTY_DIRECTORY = { cursor: null, matters: [] };

/** Download what changed after `directory.cursor`. Resolves with `directory` itself if nothing did. */
export async function syncDirectory(http, directory) {
  const { items, cursor, hasMore } = await listMatterChanges(http, directory.cursor);
  if (items.length === 0) {
    return directory;
  }
  const changedIds = new Set(items.map(matter => matter.id));
  const unchangedMatters = directory.matters.filter(matter => !changedIds.has(matter.id));
  const updatedDirectory = { cursor, matters: [...items.reverse(), ...unchangedMatters] };
  return hasMore ? syncDirectory(http, updatedDirectory) : updatedDirectory;
}

const foldText = text => removeAccents(text.normalize('NFC')).toLowerCase().replace(/['‘’]/g, '');

/**
 * Return `searchMatters(query)`, which lists the matters that contain every word of `query`:
 * those in `suggestedIds` first, then open ones, then closed ones.
 */
export function createMatterSearch(matters, suggestedIds) {
  function getRank({ id, status }) {
    const suggestionIndex = suggestedIds.indexOf(id);
    return suggestionIndex >= 0
      ? suggestionIndex
      : suggestedIds.length + (status === 'closed' ? 1 : 0);
  }

  const entries = matters
    .map(matter => ({
      matter,
      rank: getRank(matter),
      searchText: foldText(`${matter.title} ${matter.clientName} ${matter.reference}`),
    }))
    .sort((first, second) => first.rank - second.rank);

  return function searchMatters(query) {
    const words = foldText(query).split(/\s+/);
    return entries
      .filter(({ searchText }) => words.every(word => searchText.includes(word)))
      .map(({ matter }) => matter);
  };
}
