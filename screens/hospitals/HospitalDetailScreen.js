import HospitalActions from './HospitalActions';
import HospitalFacts from './HospitalFacts';
import HospitalHeader from './HospitalHeader';
import ProbabilityCard from './ProbabilityCard';
import UnitList from './UnitList';
import Banner from '../../components/basic/Banner';
import BedHistoryCard from '../../components/hospitals/BedHistoryCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionTitle from '../../components/layout/SectionTitle';
import QueryContent from '../../components/states/QueryContent';
import { DIVERSIONS } from '../../constants/hospitals';
import { OUTCOMES } from '../../constants/projects';
import { useHospital } from '../../hooks/useHospitals';
import { useProject } from '../../hooks/useProjects';
import { useNowMs } from '../../hooks/useRuntime';
import { findContact, getContactBadge } from '../../utils/callList';
import { describeDiversion, toMatch } from '../../utils/hospitalStatus';
import { getOutcomeDetail } from '../../utils/notes';
import { getProjectOrigin } from '../../utils/search';
import { joinDetails } from '../../utils/text';

function StatusBanners({ hospital, contact }) {
  const nowMs = useNowMs();
  const contactBadge = contact && getContactBadge(contact, nowMs);
  return (
    <>
      {hospital.diversion !== 'open' && (
        <Banner
          {...DIVERSIONS[hospital.diversion]}
          message={`${describeDiversion(hospital, nowMs)}: ${hospital.diversionReason}`}
        />
      )}
      {contact && (
        <Banner
          icon={OUTCOMES[contact.outcome].icon}
          tone={contactBadge.tone}
          message={joinDetails(`Last call: ${contactBadge.label}`, getOutcomeDetail(contact))}
        />
      )}
    </>
  );
}

function HospitalDetail({ hospitalId, projectId, project, need, origin }) {
  const query = useHospital(hospitalId, need);
  const match = query.data && toMatch(query.data, need.bedType);
  const watchedMatch = project?.watchedHospitals.find(({ id }) => id === hospitalId);
  // A watched hospital can be called even when its detail was never cached.
  const knownMatch = match ?? watchedMatch;

  const renderDetail = () => (
    <ScrollContent onRefresh={query.refetch}>
      <StatusBanners hospital={match} contact={findContact(project, hospitalId)} />
      <ProbabilityCard match={match} need={need} />
      <SectionTitle title="Beds" />
      <UnitList units={match.units} />
      {match.openBeds !== null && <BedHistoryCard hospitalId={hospitalId} bedType={need.bedType} />}
      <HospitalFacts hospital={match} requiredSpecialty={need.specialty} />
    </ScrollContent>
  );

  return (
    <Screen>
      {knownMatch ? (
        <HospitalHeader match={knownMatch} origin={origin} />
      ) : (
        <ScreenHeader exit="back" title="Hospital" />
      )}
      <QueryContent query={query}>{renderDetail}</QueryContent>
      {knownMatch && <HospitalActions hospital={knownMatch} projectId={projectId} isWatched={Boolean(watchedMatch)} />}
    </Screen>
  );
}

/** A search passes its `need` and `origin`. An alert or a call list passes only the project, which has both. */
export default function HospitalDetailScreen({ route }) {
  const { hospitalId, projectId, need, origin } = route.params;
  const { query: projectQuery, project } = useProject(projectId);
  if (!need && !project) {
    return (
      <Screen>
        <ScreenHeader exit="back" title="Hospital" />
        <QueryContent query={projectQuery} />
      </Screen>
    );
  }
  return (
    <HospitalDetail
      hospitalId={hospitalId}
      projectId={projectId}
      project={project}
      need={need ?? project}
      origin={origin ?? (project && getProjectOrigin(project))}
    />
  );
}
