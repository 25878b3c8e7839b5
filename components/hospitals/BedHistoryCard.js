import BedHistoryChart from './BedHistoryChart';
import { BED_TYPE_LABELS } from '../../constants/hospitals';
import { useBedHistory } from '../../hooks/useHospitals';
import AppText from '../basic/AppText';
import Card from '../layout/Card';
import CardHeading from '../layout/CardHeading';
import SkeletonCards from '../states/SkeletonCards';

export default function BedHistoryCard({ hospitalId, bedType }) {
  const { data: history, isPending } = useBedHistory(hospitalId, bedType);
  if (isPending) return <SkeletonCards cardCount={1} />;
  return (
    <Card>
      <CardHeading title={`Open ${BED_TYPE_LABELS[bedType]} beds`} period="last 24 h" />
      {history?.items.length > 0 ? (
        <BedHistoryChart history={history} />
      ) : (
        <AppText variant="caption">
          {history ? 'No count has been published yet.' : 'The chart couldn’t be loaded.'}
        </AppText>
      )}
    </Card>
  );
}
