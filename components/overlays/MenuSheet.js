import { View } from 'react-native';

import Sheet from './Sheet';
import ListRow from '../layout/ListRow';

/** `items` are the props of ListRow. A falsy item is left out, so a caller can list conditional ones inline. */
export default function MenuSheet({ title, subtitle, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onDismiss={onClose}>
      <View>
        {items.filter(Boolean).map((item) => (
          <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
        ))}
      </View>
    </Sheet>
  );
}
