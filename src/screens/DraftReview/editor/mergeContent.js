// Three-way merge. `local` and `remote` both derive from `base`; where both changed, `local` wins.
import isEqual from 'fast-deep-equal';

const mergeValue = (base, local, remote) => (isEqual(base, local) ? remote : local);

const mergeFields = (base, local, remote) =>
  Object.fromEntries(
    Object.keys(remote).map(name => [name, mergeValue(base[name], local[name], remote[name])]),
  );

/** A missing version of the item is undefined, and so is the result for a removed item. */
const mergeItem = (...versions) =>
  versions.every(Boolean) ? mergeFields(...versions) : mergeValue(...versions);

/** Insert each of `secondaryIds` that `primaryIds` lacks after its predecessor. */
function mergeOrder(primaryIds, secondaryIds) {
  const ids = [...primaryIds];
  let previousIndex = -1;
  for (const id of secondaryIds) {
    if (!ids.includes(id)) {
      ids.splice(previousIndex + 1, 0, id);
    }
    previousIndex = ids.indexOf(id);
  }
  return ids;
}

function mergeList(...lists) {
  const [base, local, remote] = lists.map(items => new Map(items.map(item => [item.id, item])));
  const [baseIds, localIds, remoteIds] = lists.map(items => items.map(item => item.id));
  // Regenerate gives the same text new ids, so interleaving the lists would repeat it.
  if (baseIds.length > 0 && !baseIds.some(id => remote.has(id))) {
    return mergeValue(...lists);
  }

  const isReorderedLocally = !isEqual(
    baseIds.filter(id => local.has(id)),
    localIds.filter(id => base.has(id)),
  );
  const ids = isReorderedLocally
    ? mergeOrder(localIds, remoteIds)
    : mergeOrder(remoteIds, localIds);
  return ids.map(id => mergeItem(base.get(id), local.get(id), remote.get(id))).filter(Boolean);
}

export function mergeContent(base, local, remote) {
  return {
    body: {
      ...mergeFields(base.body, local.body, remote.body),
      blocks: mergeList(base.body.blocks, local.body.blocks, remote.body.blocks),
    },
    feeLines: mergeList(base.feeLines, local.feeLines, remote.feeLines),
    reviewFlags: remote.reviewFlags.filter(
      ({ id }) =>
        local.reviewFlags.some(flag => flag.id === id) ||
        !base.reviewFlags.some(flag => flag.id === id),
    ),
  };
}
