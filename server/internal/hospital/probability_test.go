package hospital

import (
	"flag"
	"math/big"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wardline/server/internal/model"
)

var testTime = time.Date(2026, time.March, 4, 12, 0, 0, 0, time.UTC)

// reportedUnit is a unit of a reporting hospital that offers cardiology.
type reportedUnit struct {
	acceptedCount, declinedCount, openBeds int
	age                                    time.Duration
	diversion                              model.Diversion
}

func (u reportedUnit) computeProbability(specialty model.Specialty) *Probability {
	hospital := model.Hospital{Diversion: u.diversion, Specialties: model.Specialties{"cardiology"}, StatusUpdatedAt: &testTime}
	return computeProbability(&hospital, Capacity{
		OutcomeCount:  model.OutcomeCount{AcceptedCount: u.acceptedCount, DeclinedCount: u.declinedCount},
		HasUnit:       true,
		OpenBeds:      &u.openBeds,
		BedsUpdatedAt: new(testTime.Add(-u.age)),
	}, &specialty, testTime)
}

func TestProbabilityPercent(t *testing.T) {
	for name, testCase := range map[string]struct {
		unit            reportedUnit
		expectedPercent int
	}{
		"no outcomes":                     {reportedUnit{openBeds: 2}, 50},
		"3 accepted, 1 declined, 1 bed":   {reportedUnit{acceptedCount: 3, declinedCount: 1, openBeds: 1}, 47},
		"52.5 rounds up":                  {reportedUnit{acceptedCount: 2, openBeds: 1}, 53},
		"no open bed":                     {reportedUnit{}, 8},
		"diverting":                       {reportedUnit{openBeds: 2, diversion: model.DiversionDiverting}, 5},
		"closed":                          {reportedUnit{openBeds: 2, diversion: model.DiversionClosed}, 0},
		"exactly 4 hours old":             {reportedUnit{openBeds: 2, age: 4 * time.Hour}, 50},
		"over 4 hours old":                {reportedUnit{openBeds: 2, age: 4*time.Hour + time.Millisecond}, 25},
		"staleness never raises a factor": {reportedUnit{age: 5 * time.Hour}, 8},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedPercent, testCase.unit.computeProbability("cardiology").Percent)
		})
	}
}

func TestMissingSpecialtyGivesZeroPercent(t *testing.T) {
	probability := reportedUnit{openBeds: 5}.computeProbability("trauma")

	assert.Zero(t, probability.Percent)
	assert.Zero(t, probability.StalePercent)
}

func TestLowConfidenceEndsAtFiveOutcomes(t *testing.T) {
	assert.True(t, reportedUnit{acceptedCount: 3, declinedCount: 1}.computeProbability("cardiology").IsLowConfidence)
	assert.False(t, reportedUnit{acceptedCount: 3, declinedCount: 2}.computeProbability("cardiology").IsLowConfidence)
}

// computeExactPercent evaluates the formula in rational numbers. FloatString rounds halves away from zero.
func computeExactPercent(unit reportedUnit, isStale bool) string {
	bedFactor := []*big.Rat{big.NewRat(15, 100), big.NewRat(7, 10), big.NewRat(1, 1)}[min(unit.openBeds, 2)]
	if half := big.NewRat(1, 2); isStale && bedFactor.Cmp(half) > 0 {
		bedFactor = half
	}
	diversionPercent := map[model.Diversion]int64{"open": 100, "diverting": 10, "closed": 0}[unit.diversion]
	percent := big.NewRat(int64(unit.acceptedCount+1), int64(unit.acceptedCount+unit.declinedCount+2))
	return percent.Mul(percent, bedFactor).Mul(percent, big.NewRat(diversionPercent, 1)).FloatString(0)
}

func TestProbabilityEqualsRationalOracle(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", "5000"))
	rapid.Check(t, func(t *rapid.T) {
		unit := reportedUnit{
			acceptedCount: rapid.IntRange(0, 1_000_000).Draw(t, "acceptedCount"),
			declinedCount: rapid.IntRange(0, 1_000_000).Draw(t, "declinedCount"),
			openBeds:      rapid.IntRange(0, 999).Draw(t, "openBeds"),
			age:           time.Duration(rapid.IntRange(0, 8).Draw(t, "ageHours")) * time.Hour,
			diversion:     rapid.SampledFrom([]model.Diversion{"open", "diverting", "closed"}).Draw(t, "diversion"),
		}
		isStale := unit.age > 4*time.Hour

		probability := unit.computeProbability("cardiology")

		assert.Equal(t, isStale, probability.IsStale)
		assert.Equal(t, computeExactPercent(unit, isStale), strconv.Itoa(probability.Percent))
		assert.Equal(t, computeExactPercent(unit, true), strconv.Itoa(probability.StalePercent))
	})
}
