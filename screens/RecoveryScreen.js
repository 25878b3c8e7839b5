import Button from '../components/basic/Button';
import Screen from '../components/layout/Screen';
import EmptyState from '../components/states/EmptyState';

/** It renders outside the runtime, so it must use no component that needs one. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState icon="bandage-outline" title="Something went wrong" message="Your saved and queued notes are kept.">
        <Button label="Reopen Wardline" icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
