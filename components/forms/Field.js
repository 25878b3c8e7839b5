import FieldError from './FieldError';
import AppText from '../basic/AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** Puts a label above a control, and its error and hint below. `counter` stands beside the label. */
export default function Field({ label, counter, error, hint, children }) {
  return (
    <Column gap="sm">
      {label && (
        <Row isSpread>
          <AppText variant="label">{label}</AppText>
          {counter && <AppText variant="caption">{counter}</AppText>}
        </Row>
      )}
      {children}
      {(error || hint) && (
        <Row isSpread canWrap gap="xs">
          {error && <FieldError message={error} />}
          {hint && <AppText variant="caption">{hint}</AppText>}
        </Row>
      )}
    </Column>
  );
}
