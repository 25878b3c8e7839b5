import AppText from '../../components/basic/AppText';
import Logo from '../../components/basic/Logo';
import Card from '../../components/layout/Card';
import ListRow from '../../components/layout/ListRow';
import RowCard from '../../components/layout/RowCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionTitle from '../../components/layout/SectionTitle';
import { colors } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';

const CREDITS = [
  { icon: 'bed', title: 'Bed status', description: 'Published by each hospital’s own bed managers and systems.' },
  {
    icon: 'business',
    title: 'Hospital directory',
    description:
      'Loaded by your operator. The public United States directory is HIFLD, by Oak Ridge National Laboratory for the Department of Homeland Security.',
  },
  { icon: 'map', title: 'Cities', description: 'A selection from GeoNames (geonames.org), licensed under CC BY 4.0.' },
  {
    icon: 'text',
    title: 'Typeface and icons',
    description: 'Inter, under the SIL Open Font License. Ionicons, under the MIT License.',
  },
];

export default function AboutScreen() {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScreenHeader exit="back" title="About Wardline" />
      <ScrollContent>
        <Card>
          <Logo />
          <AppText color={colors.secondaryTextOnGrey}>
            The chance of acceptance is an estimate from past outcomes and published status. It doesn’t reserve a bed,
            so always confirm by phone.
          </AppText>
          <AppText variant="caption">Version {appVersion}</AppText>
        </Card>
        <SectionTitle title="Data and credits" />
        <RowCard>
          {CREDITS.map((credit) => (
            <ListRow key={credit.title} {...credit} />
          ))}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
