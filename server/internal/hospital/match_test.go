package hospital

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardline/server/internal/model"
)

func newConfirmedMatch(distanceKm float64, percent int, openBeds *int) *Match {
	return &Match{DistanceKm: distanceKm, Probability: &Probability{Percent: percent}, Capacity: Capacity{OpenBeds: openBeds}}
}

func newUnconfirmedMatch(distanceKm float64, hospitalType model.HospitalType) *Match {
	return &Match{DistanceKm: distanceKm, Hospital: model.Hospital{Type: hospitalType}}
}

func TestSortMatches(t *testing.T) {
	for name, testCase := range map[string]struct {
		bedType         model.BedType
		order           model.SearchSort
		expectedMatches []*Match
	}{
		"equal probabilities sort by distance": {"icu", "probability", []*Match{
			newConfirmedMatch(30, 80, nil), newConfirmedMatch(10, 50, nil), newConfirmedMatch(20, 50, nil),
		}},
		"an unknown count sorts after 0": {"icu", "openBeds", []*Match{
			newConfirmedMatch(30, 5, new(4)), newConfirmedMatch(20, 8, new(0)), newConfirmedMatch(10, 25, nil),
		}},
		"equal distances sort by id": {"icu", "distance", []*Match{
			{Hospital: model.Hospital{ID: uuid.UUID{1}}}, {Hospital: model.Hospital{ID: uuid.UUID{2}}},
		}},
		"unconfirmed hospitals follow matches, non-acute ones last": {"icu", "distance", []*Match{
			newConfirmedMatch(90, 0, nil), newUnconfirmedMatch(50, "general"),
			newUnconfirmedMatch(1, "psychiatric"), newUnconfirmedMatch(2, "rehabilitation"), newUnconfirmedMatch(3, "longTermCare"),
		}},
		"a psychiatric hospital is not demoted for a psych bed": {"psych", "distance", []*Match{
			newUnconfirmedMatch(1, "psychiatric"), newUnconfirmedMatch(50, "general"),
		}},
	} {
		t.Run(name, func(t *testing.T) {
			matches := slices.Clone(testCase.expectedMatches)
			slices.Reverse(matches)

			sortMatches(matches, Need{BedType: testCase.bedType}, testCase.order)

			assert.Equal(t, testCase.expectedMatches, matches)
		})
	}
}
