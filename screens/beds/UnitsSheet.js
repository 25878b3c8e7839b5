import { useState } from 'react';
import { View } from 'react-native';

import Stepper from './Stepper';
import Button from '../../components/basic/Button';
import ListRow from '../../components/layout/ListRow';
import Sheet from '../../components/overlays/Sheet';
import { useDiscardGuard } from '../../components/overlays/useDiscardGuard';
import { BED_TYPE_LABELS } from '../../constants/hospitals';

/** Closes with the changed "totalBeds" fields of the Beds form. */
export default function UnitsSheet({ values, onClose }) {
  const [changes, setChanges] = useState({});
  const totals = { ...values, ...changes };
  const runUnlessEdited = useDiscardGuard(Object.keys(changes).length > 0);

  return (
    <Sheet
      title="Edit units"
      subtitle="Total staffed beds in each unit. 0 removes the unit."
      onDismiss={() => runUnlessEdited(onClose)}
      footer={
        <Button label="Done" isDisabled={Object.values(changes).includes(null)} onPress={() => onClose(changes)} />
      }
    >
      <View>
        {Object.entries(BED_TYPE_LABELS).map(([bedType, label]) => {
          const field = `totalBeds.${bedType}`;
          return (
            <ListRow key={bedType} title={label} description={totals[field] === 0 && 'No unit'}>
              <Stepper
                label={`${label} total beds`}
                value={totals[field]}
                isInvalid={totals[field] === null}
                onChange={(total) => setChanges({ ...changes, [field]: total })}
              />
            </ListRow>
          );
        })}
      </View>
    </Sheet>
  );
}
