import { useState } from 'react';
import { VocabularyOffer } from './VocabularyOffer';

/** Queue corrections, and return the `offer` element for the first one. Each term is offered once. */
export function useVocabularyOffers() {
  const [corrections, setCorrections] = useState([]);
  const [correction] = corrections;
  const closeOffer = () =>
    setCorrections(queue => queue.filter(({ term }) => term !== correction.term));
  return {
    offer: correction && (
      <VocabularyOffer key={correction.term} correction={correction} onClose={closeOffer} />
    ),
    addCorrections: newCorrections => setCorrections(queue => [...queue, ...newCorrections]),
  };
}
