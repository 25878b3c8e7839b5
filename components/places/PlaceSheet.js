import { useState } from 'react';

import PlaceField from './PlaceField';
import PlaceSuggestions from './PlaceSuggestions';
import Sheet from '../overlays/Sheet';

/** Closes with the chosen place. `scope` is "hospitals", or "origins" to include cities. */
export default function PlaceSheet({ title, subtitle, scope, initialPlaces, onClose }) {
  const [typedText, setTypedText] = useState('');
  return (
    <Sheet title={title} subtitle={subtitle} isFullHeight onDismiss={onClose}>
      <PlaceField scope={scope} value={typedText} onChangeText={setTypedText} autoFocus />
      <PlaceSuggestions scope={scope} typedText={typedText} initialPlaces={initialPlaces} onSelect={onClose} />
    </Sheet>
  );
}
