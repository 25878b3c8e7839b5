package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

func TestPublishStoresZeroOpenBedsAndAlerts(t *testing.T) {
	scenario := newTransferScenario(t)

	scenario.publishOpenBeds(0)

	assert.Equal(t, new(0), scenario.getHospital().Units[0].OpenBeds)
	assert.Len(t, scenario.listAlerts(), 1)
}

func TestInvalidPublishNamesFieldAndChangesNothing(t *testing.T) {
	scenario := newTransferScenario(t)
	before := scenario.getHospital()
	validUnit := JSON{"bedType": "medSurg", "totalBeds": 10, "openBeds": 0}

	for _, testCase := range []struct {
		expectedField string
		body          JSON
	}{
		{"units[1].openBeds", JSON{"units": []JSON{validUnit, {"bedType": "icu", "totalBeds": 10}}}},
		{"units[0].openBeds", buildUnitUpdate("icu", 10, -1)},
		{"units[0].openBeds", buildUnitUpdate("icu", 10, 12)},
		{"units[0].totalBeds", buildUnitUpdate("icu", 1000, 1)},
		{"units[0].bedType", buildUnitUpdate("cot", 10, 1)},
		{"units", JSON{"units": []JSON{validUnit, validUnit}}},
		{"units", JSON{}},
		{"diversionReason", JSON{"units": []JSON{validUnit}, "diversion": "diverting"}},
		{"diversionReason", JSON{"diversion": "closed", "diversionReason": "  "}},
		{"specialties[0]", JSON{"specialties": []string{"astrology"}}},
		{"transferPhone", JSON{"transferPhone": "555"}},
	} {
		scenario.manager.Post(scenario.hospitalPath+"/beds", testCase.body).RequireInvalidField(testCase.expectedField)
	}

	assert.Equal(t, before, scenario.getHospital())
}

func TestManagerRoutesRefuseEveryoneButHospitalsBedManagers(t *testing.T) {
	server := harness.NewServer(t)
	hospital := server.SeedHospital(fixture.Hospital{})
	admin, _ := server.CreateHospitalTeam(hospital)
	unapprovedManager := admin.AddMember()
	unapprovedManager.Post("/me/bed-manager-request", JSON{"hospitalId": hospital.ID}).RequireSuccess()
	_, otherManager := server.CreateHospitalTeam(server.SeedHospital(fixture.Hospital{}))
	path := "/hospitals/" + hospital.ID.String()

	for _, user := range []harness.User{admin, admin.AddMember(), unapprovedManager, otherManager, server.CreateAdmin()} {
		user.Post(path+"/beds", buildUnitUpdate("icu", 10, 1)).RequireError(http.StatusForbidden, model.CodeForbidden)
		user.Get(path+"/demand?bedType=icu").RequireError(http.StatusForbidden, model.CodeForbidden)
		user.Post(path+"/api-key", nil).RequireError(http.StatusForbidden, model.CodeForbidden)
		user.Delete(path+"/api-key").RequireError(http.StatusForbidden, model.CodeForbidden)
	}
}

func TestOutdatedVersionCannotOverwriteNewerCount(t *testing.T) {
	scenario := newTransferScenario(t)
	body := buildUnitUpdate("icu", 10, 3)
	body["expectedVersion"] = scenario.hospital.Version
	scenario.publishOpenBeds(0)

	scenario.manager.Post(scenario.hospitalPath+"/beds", body).RequireError(http.StatusConflict, model.CodeVersionConflict)

	assert.Equal(t, new(0), scenario.getHospital().Units[0].OpenBeds)
}

func TestOneOfConcurrentPublishesOfSameVersionSucceeds(t *testing.T) {
	scenario := newTransferScenario(t)
	body := JSON{"diversion": "open", "expectedVersion": scenario.hospital.Version}

	countByStatus := scenario.countStatuses(5, func(int) (harness.Response, error) {
		return scenario.manager.TrySend(http.MethodPost, scenario.hospitalPath+"/beds", body)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, countByStatus)
}

func TestTwentyConcurrentPublishesLeaveOneCurrentAlertPerMember(t *testing.T) {
	scenario := newTransferScenario(t)
	members := []harness.User{scenario.coordinator, scenario.coordinator.AddMember()}

	countByStatus := scenario.countStatuses(20, func(index int) (harness.Response, error) {
		return scenario.manager.TrySend(http.MethodPost, scenario.hospitalPath+"/beds", buildUnitUpdate("icu", 50, 10+index))
	})

	require.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
	hospital := scenario.getHospital()
	assert.Equal(t, scenario.hospital.Version+20, hospital.Version)
	for _, member := range members {
		alerts := harness.Decode[httpapi.AlertList](member.Get("/alerts")).Items
		require.Len(t, alerts, 1)
		assert.Equal(t, fmt.Sprintf("Open, %d ICU beds", *hospital.Units[0].OpenBeds), alerts[0].After)
	}
}

func TestFailedAlertWriteRollsBackPublish(t *testing.T) {
	scenario := newTransferScenario(t)
	before := scenario.getHospital()
	require.NoError(t, scenario.server.DB.Exec("ALTER TABLE alerts ADD CHECK (false)").Error)

	response := scenario.manager.Post(scenario.hospitalPath+"/beds", buildUnitUpdate("icu", 10, 0))

	response.RequireError(http.StatusInternalServerError, model.CodeInternal)
	assert.Equal(t, before, scenario.getHospital())
}

func prepareFirstPublish(t *testing.T) (manager harness.User, path string, body JSON) {
	t.Helper()
	server := harness.NewServer(t)
	hospital := server.SeedHospital(fixture.Hospital{
		IsNotReporting: true, Specialties: model.Specialties{"trauma"}, Units: []fixture.Unit{{BedType: "burn"}},
	})
	_, manager = server.CreateHospitalTeam(hospital)
	body = buildUnitUpdate("icu", 10, 2)
	body["diversion"], body["specialties"] = "open", []string{}
	return manager, "/hospitals/" + hospital.ID.String() + "/beds", body
}

func TestFirstPublishRequiresCompleteStatus(t *testing.T) {
	manager, path, body := prepareFirstPublish(t)

	for field := range body {
		partialBody := maps.Clone(body)
		delete(partialBody, field)
		manager.Post(path, partialBody).RequireInvalidField(field)
	}
}

func TestFirstPublishReplacesDirectoryValues(t *testing.T) {
	manager, path, body := prepareFirstPublish(t)

	hospital := harness.Decode[httpapi.Hospital](manager.Post(path, body))

	require.Len(t, hospital.Units, 1)
	assert.Equal(t, model.BedTypeICU, hospital.Units[0].BedType)
	assert.Empty(t, hospital.Specialties)
}

func TestUnchangedPublishRenewsTimestampWithoutAlert(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.server.Clock.Advance(5 * time.Hour)
	require.True(t, scenario.getHospital().Probability.IsStale)

	scenario.publishOpenBeds(3)

	assert.False(t, scenario.getHospital().Probability.IsStale)
	assert.Empty(t, scenario.listAlerts())
}

func TestPublishTimeIncreasesWhenClockMovesBack(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.server.Clock.Advance(time.Minute)
	first := scenario.publishDiversion("diverting")
	scenario.server.Clock.Advance(-time.Minute)

	second := scenario.publishDiversion("open")

	assert.True(t, second.StatusUpdatedAt.After(*first.StatusUpdatedAt))
}

func TestRepeatedDiversionKeepsItsStartTime(t *testing.T) {
	scenario := newTransferScenario(t)
	first := scenario.publishDiversion("diverting")

	second := scenario.publishDiversion("diverting")

	assert.Equal(t, first.StatusUpdatedAt, second.DiversionChangedAt)
}

func TestReopeningClearsDiversionReason(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.publishDiversion("closed")

	assert.Nil(t, scenario.publishDiversion("open").DiversionReason)
}

func TestPublishedNumberReplacesMainLine(t *testing.T) {
	scenario := newTransferScenario(t)
	require.True(t, scenario.getHospital().IsMainLine)

	hospital := scenario.manager.PublishStatus(scenario.hospital.ID, JSON{"transferPhone": "(202) 555-0142 ext. 12"})

	assert.Equal(t, new("+12025550142;ext=12"), hospital.TransferPhone)
	assert.False(t, hospital.IsMainLine)
}
