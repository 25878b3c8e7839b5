package alert

import (
	"slices"

	"wardline/server/internal/model"
)

const significantBedChange = 2

// Status is a hospital's whole status at one moment.
type Status struct {
	// Diversion is nil while the hospital is not reporting.
	Diversion   *model.Diversion
	OpenBeds    map[model.BedType]int
	Specialties model.Specialties
}

// need is what a project watches at a hospital.
type need struct {
	BedType   model.BedType
	Specialty model.Specialty
}

// watchedState is the part of a Status that concerns one need.
type watchedState struct {
	diversion    *model.Diversion
	openBeds     *int
	hasSpecialty bool
}

func (s Status) selectState(watched need) watchedState {
	state := watchedState{diversion: s.Diversion, hasSpecialty: slices.Contains(s.Specialties, watched.Specialty)}
	if openBeds, hasUnit := s.OpenBeds[watched.BedType]; hasUnit {
		state.openBeds = &openBeds
	}
	return state
}

func (s watchedState) equals(other watchedState) bool {
	return model.HaveEqualValues(s.diversion, other.diversion) &&
		model.HaveEqualValues(s.openBeds, other.openBeds) &&
		s.hasSpecialty == other.hasSpecialty
}

func (s watchedState) canAccept() bool {
	return model.PointsTo(s.diversion, model.DiversionOpen) && model.GetOrDefault(s.openBeds, 0) > 0 && s.hasSpecialty
}

// classifyChange returns the kind of alert that the change raises, or "" when it is too small to raise one.
func classifyChange(before, after watchedState) model.AlertKind {
	switch {
	case model.GetOrDefault(before.diversion, model.DiversionOpen) != *after.diversion:
		return model.AlertDiversionChanged
	case before.hasSpecialty && !after.hasSpecialty:
		return model.AlertSpecialtyChanged
	case before.diversion == nil, isSignificantBedChange(before.openBeds, after.openBeds):
		// A first publish is significant even without the watched unit, because it then rules the hospital out.
		return model.AlertBedsChanged
	default:
		return ""
	}
}

func isSignificantBedChange(before, after *int) bool {
	if before == nil || after == nil {
		// A first count and a removed unit are both significant.
		return before != after
	}
	crossesZero := (*before == 0) != (*after == 0)
	return crossesZero || max(*after-*before, *before-*after) >= significantBedChange
}
