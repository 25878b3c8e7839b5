package api_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

const (
	searchKmPerDegree = 111.19508
	searchOriginQuery = "lat=0&lng=0&bedType=icu"
)

type searchScenario struct {
	server      *harness.Server
	coordinator harness.User
}

func newSearchScenario(t *testing.T) searchScenario {
	t.Helper()
	server := harness.NewServer(t)
	return searchScenario{server: server, coordinator: server.CreateAdmin()}
}

// seedWithICU seeds a hospital with an ICU, distanceKm north of the equator.
func (s searchScenario) seedWithICU(distanceKm float64, openBeds int, spec fixture.Hospital) model.Hospital {
	spec.Lat, spec.Units = distanceKm/searchKmPerDegree, []fixture.Unit{{BedType: "icu", OpenBeds: openBeds}}
	return s.server.SeedHospital(spec)
}

func (s searchScenario) searchHospitals(query string) httpapi.HospitalMatchList {
	return harness.Decode[httpapi.HospitalMatchList](s.coordinator.Get("/hospitals?" + query))
}

func (s searchScenario) listNames(filters string) []string {
	var names []string
	for _, match := range s.searchHospitals(searchOriginQuery + "&" + filters).Items {
		names = append(names, match.Name)
	}
	return names
}

func TestSearchFiltersAndSorts(t *testing.T) {
	scenario := newSearchScenario(t)
	nearest := scenario.seedWithICU(10, 3, fixture.Hospital{Name: "open", Specialties: model.Specialties{"trauma"}})
	scenario.seedWithICU(40, 0, fixture.Hospital{Name: "full"})
	scenario.seedWithICU(60, 5, fixture.Hospital{Name: "closed", Diversion: "closed"})
	scenario.seedWithICU(100, 9, fixture.Hospital{Name: "diverting", Diversion: "diverting"})
	scenario.seedWithICU(150, 3, fixture.Hospital{Name: "distant"})

	for filters, expectedNames := range map[string][]string{
		"":                      {"open", "full", "closed", "diverting"},
		"maxKm=39.9":            {"open"},
		"maxKm=40":              {"open", "full"},
		"maxKm=500":             {"open", "full", "closed", "diverting", "distant"},
		"openBedsOnly=true":     {"open", "closed", "diverting"},
		"excludeDiverting=true": {"open", "full"},
		"specialty=trauma":      {"open"},
		"sort=probability":      {"open", "full", "diverting", "closed"},
		"sort=openBeds":         {"diverting", "closed", "open", "full"},
		"limit=2&offset=1":      {"full", "closed"},
		"offset=9":              nil,

		"excludeHospitalId=" + nearest.ID.String(): {"full", "closed", "diverting"},
	} {
		assert.Equal(t, expectedNames, scenario.listNames(filters), filters)
	}
}

func TestSearchPageReportsRemainingResults(t *testing.T) {
	scenario := newSearchScenario(t)
	scenario.seedWithICU(10, 3, fixture.Hospital{})
	scenario.seedWithICU(20, 3, fixture.Hospital{})

	for offset, expectedHasMore := range []bool{true, false} {
		page := scenario.searchHospitals(fmt.Sprintf("%s&limit=1&offset=%d", searchOriginQuery, offset))
		assert.Equal(t, expectedHasMore, page.HasMore)
		assert.Equal(t, 2, page.TotalCount)
	}
}

func TestSearchCrossesAntimeridian(t *testing.T) {
	scenario := newSearchScenario(t)
	scenario.seedWithICU(0, 3, fixture.Hospital{Lng: -179.9})

	matches := scenario.searchHospitals("lat=0&lng=179.9&bedType=icu").Items

	require.Len(t, matches, 1)
	assert.InDelta(t, 22.2, matches[0].DistanceKm, 0)
}

func TestSearchExcludesOnlyReportingHospitalsThatLackTheNeed(t *testing.T) {
	scenario := newSearchScenario(t)
	trauma := model.Specialties{"trauma"}
	scenario.server.SeedHospital(fixture.Hospital{Name: "reporting, no unit", Specialties: trauma})
	scenario.server.SeedHospital(fixture.Hospital{Name: "unconfirmed unit", Specialties: trauma, IsNotReporting: true})
	scenario.seedWithICU(5, 3, fixture.Hospital{Name: "reporting, no specialty"})
	scenario.seedWithICU(5, 0, fixture.Hospital{Name: "unconfirmed specialty", IsNotReporting: true})
	scenario.seedWithICU(90, 0, fixture.Hospital{Name: "match", Specialties: trauma})

	assert.Equal(t, []string{"match", "unconfirmed unit", "unconfirmed specialty"}, scenario.listNames("specialty=trauma"))
}

func TestUnconfirmedHospitalHasNoEstimate(t *testing.T) {
	scenario := newSearchScenario(t)
	scenario.server.SeedHospital(fixture.Hospital{IsNotReporting: true})

	match := scenario.searchHospitals(searchOriginQuery).Items[0]

	assert.True(t, match.IsUnconfirmed)
	assert.Nil(t, match.Probability)
}

func TestNotReportingMatchHasNoCountAndHalfBedFactor(t *testing.T) {
	scenario := newSearchScenario(t)
	scenario.seedWithICU(0, 0, fixture.Hospital{IsNotReporting: true})

	match := scenario.searchHospitals(searchOriginQuery).Items[0]

	assert.Nil(t, match.StatusUpdatedAt)
	assert.Nil(t, match.OpenBeds)
	assert.InDelta(t, 0.5, match.Probability.BedFactor, 0)
}

func TestSearchNamesInvalidParameter(t *testing.T) {
	scenario := newSearchScenario(t)

	for query, expectedField := range map[string]string{
		"lng=0&bedType=icu":                "lat",
		"lat=NaN&lng=0&bedType=icu":        "lat",
		"lat=0&lng=181&bedType=icu":        "lng",
		"lat=0&lng=0&bedType=cot":          "bedType",
		searchOriginQuery + "&maxKm=4":     "maxKm",
		searchOriginQuery + "&maxKm=501":   "maxKm",
		searchOriginQuery + "&sort=name":   "sort",
		searchOriginQuery + "&specialty=x": "specialty",
		searchOriginQuery + "&offset=-1":   "offset",
	} {
		scenario.coordinator.Get("/hospitals?" + query).RequireInvalidField(expectedField)
	}
}

func TestHospitalDetailEstimatesRequestedNeed(t *testing.T) {
	scenario := newSearchScenario(t)
	hospital := scenario.server.SeedHospital(fixture.Hospital{Units: []fixture.Unit{
		{BedType: "icu", OpenBeds: 1, AcceptedCount: 3, DeclinedCount: 1}, {BedType: "nicu", OpenBeds: 2},
	}})

	for query, expectedPercent := range map[string]int{
		"bedType=icu": 47, "bedType=nicu": 50, "bedType=burn": 0, "bedType=icu&specialty=trauma": 0,
	} {
		detail := harness.Decode[httpapi.Hospital](scenario.coordinator.Get("/hospitals/" + hospital.ID.String() + "?" + query))
		assert.Equal(t, expectedPercent, detail.Probability.Percent, query)
	}
}
