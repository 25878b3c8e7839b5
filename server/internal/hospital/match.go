package hospital

import (
	"bytes"
	"cmp"
	"context"
	"slices"

	"wardline/server/internal/geo"
	"wardline/server/internal/model"
)

// Match is a hospital assessed for one origin and need. Hospital holds only the columns of selectMatchesSQL.
type Match struct {
	Hospital model.Hospital
	Capacity
	DistanceKm  float64
	Probability *Probability
}

// IsUnconfirmed reports that the hospital is not reporting and its directory entry does not list the need.
func (m *Match) IsUnconfirmed() bool { return m.Probability == nil }

const selectMatchesSQL = `
	SELECT hospital_id, name, type, city, state, lat, lng, main_phone, transfer_phone, specialties, is_delisted,
	       diversion, diversion_reason, status_updated_at,
	       has_unit, open_beds, beds_updated_at, accepted_count, declined_count
	FROM search_entries
	WHERE bed_type = ? AND `

// findMatches assesses the hospitals that meet the SQL condition.
// It scans rows directly, because reflection would dominate the cost of a wide search.
func (s *Service) findMatches(ctx context.Context, origin geo.Point, need Need, condition string, args ...any) ([]*Match, error) {
	args = append([]any{need.BedType}, args...)
	rows, err := s.DB.WithContext(ctx).Raw(selectMatchesSQL+condition, args...).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	now := s.Now()
	var matches []*Match
	for rows.Next() {
		match := &Match{}
		hospital := &match.Hospital
		err := rows.Scan(&hospital.ID, &hospital.Name, (*string)(&hospital.Type), &hospital.City, &hospital.State,
			&hospital.Lat, &hospital.Lng, &hospital.MainPhone, &hospital.TransferPhone, &hospital.Specialties,
			&hospital.IsDelisted, (*string)(&hospital.Diversion), &hospital.DiversionReason, &hospital.StatusUpdatedAt,
			&match.HasUnit, &match.OpenBeds, &match.BedsUpdatedAt, &match.AcceptedCount, &match.DeclinedCount)
		if err != nil {
			return nil, err
		}
		match.DistanceKm = geo.ComputeDistanceKm(origin, geo.Point{Lat: hospital.Lat, Lng: hospital.Lng})
		match.Probability = computeProbability(hospital, match.Capacity, need.Specialty, now)
		matches = append(matches, match)
	}
	return matches, rows.Err()
}

// ListWatched assesses the hospitals that the project watches, most probable first.
func (s *Service) ListWatched(ctx context.Context, project model.Project) ([]*Match, error) {
	origin := geo.Point{Lat: project.OriginLat, Lng: project.OriginLng}
	need := Need{BedType: project.BedType, Specialty: &project.Specialty}
	matches, err := s.findMatches(ctx, origin, need,
		"hospital_id IN (SELECT hospital_id FROM watches WHERE project_id = ?)", project.ID)
	sortMatches(matches, need, model.SortProbability)
	return matches, err
}

func sortMatches(matches []*Match, need Need, order model.SearchSort) {
	slices.SortFunc(matches, func(first, second *Match) int {
		return cmp.Or(
			cmp.Compare(getTier(first, need), getTier(second, need)),
			cmp.Compare(getScore(second, order), getScore(first, order)),
			cmp.Compare(first.DistanceKm, second.DistanceKm),
			bytes.Compare(first.Hospital.ID[:], second.Hospital.ID[:]),
		)
	})
}

// Tiers are listed in this order, whatever the sort.
const (
	confirmedTier = iota
	unconfirmedAcuteTier
	unconfirmedNonAcuteTier
)

func getTier(match *Match, need Need) int {
	switch hospitalType := match.Hospital.Type; {
	case !match.IsUnconfirmed():
		return confirmedTier
	case hospitalType == model.HospitalTypeRehabilitation,
		hospitalType == model.HospitalTypeLongTermCare,
		hospitalType == model.HospitalTypePsychiatric && need.BedType != model.BedTypePsych:
		return unconfirmedNonAcuteTier
	default:
		return unconfirmedAcuteTier
	}
}

// getScore returns the value that sorts descending before distance. An unknown value sorts after 0.
func getScore(match *Match, order model.SearchSort) int {
	const unknownScore = -1
	switch {
	case order == model.SortProbability && match.Probability != nil:
		return match.Probability.Percent
	case order == model.SortOpenBeds && match.OpenBeds != nil:
		return *match.OpenBeds
	default:
		return unknownScore
	}
}
