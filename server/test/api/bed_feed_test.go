package api_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/fixture"
	"wardline/server/test/harness"
)

// createFeedClient returns a client that authenticates with a new API key of the hospital.
func (s transferScenario) createFeedClient() harness.Client {
	feed := s.server.NewClient()
	feed.Token = harness.Decode[httpapi.CreatedAPIKey](s.manager.Post(s.hospitalPath+"/api-key", nil)).APIKey
	return feed
}

func (s transferScenario) publishFullICU(feed harness.Client) harness.Response {
	return feed.Post(s.hospitalPath+"/beds", buildUnitUpdate("icu", 10, 0))
}

func TestFeedRaisesSameAlertAsBedManager(t *testing.T) {
	scenario := newTransferScenario(t)

	scenario.publishFullICU(scenario.createFeedClient()).RequireSuccess()

	assert.Equal(t, "No ICU beds left", scenario.listAlerts()[0].Title)
}

func TestPartialFeedKeepsDiversionAndLeavesOtherUnitsStale(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.publishDiversion("diverting")
	scenario.server.Clock.Advance(5 * time.Hour)

	scenario.publishFullICU(scenario.createFeedClient()).RequireSuccess()

	hospital := harness.Decode[httpapi.Hospital](scenario.coordinator.Get(scenario.hospitalPath + "?bedType=medSurg"))
	assert.Equal(t, model.DiversionDiverting, hospital.Diversion)
	assert.True(t, hospital.Probability.IsStale)
	assert.False(t, scenario.getHospital().Probability.IsStale)
}

func TestOnlyBedManagersSeeThatFeedPublishedLast(t *testing.T) {
	scenario := newTransferScenario(t)

	scenario.publishFullICU(scenario.createFeedClient()).RequireSuccess()

	assert.True(t, harness.Decode[httpapi.Hospital](scenario.manager.Get(scenario.hospitalPath)).Publishing.IsLastPublishFromFeed)
	assert.Nil(t, scenario.getHospital().Publishing)
}

func TestFeedKeyFailsOnEveryOtherAuthenticatedRoute(t *testing.T) {
	scenario := newTransferScenario(t)
	feed := scenario.createFeedClient()
	contract, err := harness.LoadContract()
	require.NoError(t, err)
	parameterPattern := regexp.MustCompile(`\{\w+}`)

	for template, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			// Only public routes and the feed route override the default security.
			if operation.Security == nil {
				path := parameterPattern.ReplaceAllString(template, scenario.hospital.ID.String())
				feed.Send(method, path, nil).RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
			}
		}
	}
}

func TestFeedKeyFailsOnAnotherHospital(t *testing.T) {
	scenario := newTransferScenario(t)
	path := "/hospitals/" + scenario.server.SeedHospital(fixture.Hospital{}).ID.String() + "/beds"

	scenario.createFeedClient().Post(path, buildUnitUpdate("icu", 10, 0)).RequireError(http.StatusForbidden, model.CodeForbidden)
}

func TestNewFeedKeyReplacesOldKey(t *testing.T) {
	scenario := newTransferScenario(t)
	oldFeed := scenario.createFeedClient()

	newFeed := scenario.createFeedClient()

	scenario.publishFullICU(oldFeed).RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
	scenario.publishFullICU(newFeed).RequireSuccess()
}

func TestRevokedFeedKeyIsRefused(t *testing.T) {
	scenario := newTransferScenario(t)
	feed := scenario.createFeedClient()

	scenario.manager.Delete(scenario.hospitalPath + "/api-key").RequireSuccess()

	scenario.publishFullICU(feed).RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
}

func TestFeedKeyEndsWithCreatorsAccessAndRemainingManagerIsMailed(t *testing.T) {
	server := harness.NewServer(t)
	hospital := server.SeedHospital(fixture.Hospital{})
	admin, creator := server.CreateHospitalTeam(hospital)
	admin.Put("/team/members/"+admin.ID.String()+"/bed-manager", JSON{"hospitalId": hospital.ID}).RequireSuccess()
	creator.Post("/hospitals/"+hospital.ID.String()+"/api-key", nil).RequireSuccess()
	server.WaitForOutbox()
	earlierMailCount := len(server.SMTP.ListMailsTo(admin.Email))

	admin.Delete("/team/members/" + creator.ID.String() + "/bed-manager").RequireSuccess()

	server.WaitForOutbox()
	assert.Zero(t, server.CountRows("api_keys", "hospital_id = ?", hospital.ID))
	assert.Len(t, server.SMTP.ListMailsTo(admin.Email), earlierMailCount+1)
}
