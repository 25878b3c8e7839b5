import Row from './Row';
import AppText from '../basic/AppText';

export default function CardHeading({ title, period }) {
  return (
    <Row isSpread canWrap gap="xs">
      <AppText variant="cardTitle" role="heading" aria-level={2}>
        {title}
      </AppText>
      {period && <AppText variant="caption">{period}</AppText>}
    </Row>
  );
}
