package hospital

import (
	"slices"
	"time"

	"wardline/server/internal/model"
)

const (
	// staleAge is the age beyond which a unit's count is stale.
	staleAge = 4 * time.Hour

	minConfidentOutcomeCount = 5

	// Factors are in hundredths, so that the arithmetic is exact.
	fullFactor      = 100
	oneBedFactor    = 70
	staleBedFactor  = 50
	noBedFactor     = 15
	divertingFactor = 10
)

// Need is what a patient requires of a hospital. A nil Specialty matches every hospital.
type Need struct {
	BedType   model.BedType
	Specialty *model.Specialty
}

// Probability is the estimate that a hospital accepts a transfer, with the terms that explain it.
type Probability struct {
	model.OutcomeCount
	Percent      int
	StalePercent int
	BasePercent  int
	// The three factors are in hundredths.
	BedFactor       int
	StaleBedFactor  int
	DiversionFactor int
	HasSpecialty    bool
	IsLowConfidence bool
	IsStale         bool
}

// Capacity is what is known about one bed type at one hospital.
type Capacity struct {
	model.OutcomeCount
	HasUnit bool
	// OpenBeds and BedsUpdatedAt are nil until the hospital publishes a count.
	OpenBeds      *int
	BedsUpdatedAt *time.Time
}

// computeProbability returns nil for an unconfirmed hospital: one that is not reporting and whose directory entry
// lacks the bed type or specialty. Directory data is incomplete, so it never rules a hospital out.
func computeProbability(hospital *model.Hospital, capacity Capacity, specialty *model.Specialty, now time.Time) *Probability {
	hasSpecialty := specialty == nil || slices.Contains(hospital.Specialties, *specialty)
	meetsNeed := capacity.HasUnit && hasSpecialty
	if !meetsNeed && !hospital.IsReporting() {
		return nil
	}

	diversion, _ := hospital.EffectiveDiversion()
	probability := &Probability{
		OutcomeCount:    capacity.OutcomeCount,
		BedFactor:       getBedFactor(capacity),
		DiversionFactor: getDiversionFactor(diversion),
		HasSpecialty:    hasSpecialty,
		IsLowConfidence: capacity.AcceptedCount+capacity.DeclinedCount < minConfidentOutcomeCount,
		IsStale:         capacity.BedsUpdatedAt != nil && now.Sub(*capacity.BedsUpdatedAt) > staleAge,
	}
	probability.StaleBedFactor = min(probability.BedFactor, staleBedFactor)
	if probability.IsStale {
		probability.BedFactor = probability.StaleBedFactor
	}
	probability.BasePercent = computePercent(capacity.OutcomeCount, fullFactor, fullFactor)
	if hasSpecialty {
		probability.Percent = computePercent(capacity.OutcomeCount, probability.BedFactor, probability.DiversionFactor)
		probability.StalePercent = computePercent(capacity.OutcomeCount, probability.StaleBedFactor, probability.DiversionFactor)
	}
	return probability
}

func getBedFactor(capacity Capacity) int {
	switch {
	case !capacity.HasUnit:
		return 0
	case capacity.OpenBeds == nil:
		return staleBedFactor
	case *capacity.OpenBeds == 0:
		return noBedFactor
	case *capacity.OpenBeds == 1:
		return oneBedFactor
	default:
		return fullFactor
	}
}

func getDiversionFactor(diversion model.Diversion) int {
	switch diversion {
	case model.DiversionClosed:
		return 0
	case model.DiversionDiverting:
		return divertingFactor
	default:
		return fullFactor
	}
}

// computePercent returns (accepted + 1) / (accepted + declined + 2) times both factors, rounded half up.
func computePercent(outcomes model.OutcomeCount, bedFactor, diversionFactor int) int {
	numerator := 100 * (outcomes.AcceptedCount + 1) * bedFactor * diversionFactor
	denominator := (outcomes.AcceptedCount + outcomes.DeclinedCount + 2) * fullFactor * fullFactor
	return (2*numerator + denominator) / (2 * denominator)
}
