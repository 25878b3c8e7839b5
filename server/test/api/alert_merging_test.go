package api_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/internal/httpapi"
	"wardline/server/internal/model"
	"wardline/server/test/harness"
)

func TestAlertIgnoresSmallAndUnrelatedChanges(t *testing.T) {
	scenario := newAlertScenario(t)

	scenario.publishOpenBeds(2)
	scenario.publishOpenBeds(1)
	scenario.manager.PublishStatus(scenario.hospital.ID, buildUnitUpdate("medSurg", 10, 0))
	scenario.manager.PublishStatus(scenario.hospital.ID, JSON{"specialties": []string{"cardiology"}})

	assert.Empty(t, scenario.listAlerts())
}

func TestEachWatchingProjectIsAlertedForItsOwnNeed(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.coordinator.WatchHospital(scenario.coordinator.CreateProject(JSON{"bedType": "medSurg"}).ID, scenario.hospital.ID)

	scenario.publishDiversion("diverting")

	alerts := scenario.listAlerts()
	require.Len(t, alerts, 2)
	assert.ElementsMatch(t, []string{"Diverting, 3 ICU beds", "Diverting, 5 med-surg beds"}, []string{alerts[0].After, alerts[1].After})
}

func TestMergeWindowStartsAtAlertCreation(t *testing.T) {
	scenario := newAlertScenario(t)
	scenario.publishOpenBeds(0)
	scenario.server.Clock.Advance(4 * time.Minute)
	scenario.publishOpenBeds(4)
	scenario.server.Clock.Advance(time.Minute)

	scenario.publishOpenBeds(8)

	alerts := scenario.listAlerts()
	require.Len(t, alerts, 2)
	assert.Equal(t, "Open, 4 ICU beds", alerts[0].Before)
}

func (s transferScenario) markAlertRead(alert httpapi.Alert) (unreadCount int) {
	response := s.coordinator.Post("/alerts/read", JSON{"id": alert.ID, "updatedAt": alert.UpdatedAt})
	return harness.Decode[httpapi.UnreadSummary](response).UnreadCount
}

func TestSmallMergeKeepsKindAndReadState(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.publishDiversion("diverting")
	scenario.markAlertRead(scenario.listAlerts()[0])

	scenario.publishOpenBeds(2)

	alert := scenario.listAlerts()[0]
	assert.Equal(t, "Diverting, 2 ICU beds", alert.After)
	assert.Equal(t, model.AlertDiversionChanged, alert.Kind)
	assert.True(t, alert.Read)
}

func TestSignificantMergeSetsKindAndResetsReadState(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.publishDiversion("diverting")
	scenario.markAlertRead(scenario.listAlerts()[0])

	scenario.manager.PublishStatus(scenario.hospital.ID, JSON{"specialties": []string{}})

	alert := scenario.listAlerts()[0]
	assert.Equal(t, model.AlertSpecialtyChanged, alert.Kind)
	assert.False(t, alert.Read)
}

func TestSmallMergeIsSentOverSocket(t *testing.T) {
	scenario := newAlertScenario(t)
	socket := scenario.coordinator.OpenSocket()
	scenario.publishOpenBeds(6)
	socket.ReceiveMessage("alert")

	scenario.publishOpenBeds(7)

	assert.Equal(t, "Open, 7 ICU beds", socket.ReceiveMessage("alert").Alert.After)
}

func TestMergeAfterProjectEditDescribesNewBedType(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.publishOpenBeds(0)
	scenario.updateProject(JSON{"bedType": "medSurg"})

	scenario.publishDiversion("diverting")

	assert.Equal(t, "Open, 5 med-surg beds", scenario.listAlerts()[0].Before)
}

func TestMarkingReadNeverClearsLaterMerge(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.publishOpenBeds(0)
	seenAlert := scenario.listAlerts()[0]
	scenario.publishOpenBeds(5)

	assert.Equal(t, 1, scenario.markAlertRead(seenAlert))
}

func TestMarkingAllReadAffectsOnlyCaller(t *testing.T) {
	scenario := newAlertScenario(t)
	teammate := scenario.coordinator.AddMember()
	scenario.publishOpenBeds(0)

	response := teammate.Post("/alerts/read", JSON{"updatedAt": scenario.listAlerts()[0].UpdatedAt})

	assert.Zero(t, harness.Decode[httpapi.UnreadSummary](response).UnreadCount)
	assert.False(t, scenario.listAlerts()[0].Read)
}

func TestSinceReturnsAlertMergedAfterCursor(t *testing.T) {
	scenario := newAlertScenario(t)
	scenario.publishOpenBeds(0)
	path := "/alerts?since=" + url.QueryEscape(scenario.listAlerts()[0].UpdatedAt.Format(time.RFC3339Nano))
	require.Empty(t, harness.Decode[httpapi.AlertList](scenario.coordinator.Get(path)).Items)

	scenario.publishOpenBeds(5)

	assert.Len(t, harness.Decode[httpapi.AlertList](scenario.coordinator.Get(path)).Items, 1)
}

func TestAlertOfFormerTeamIsNeitherListedNorCounted(t *testing.T) {
	scenario := newAlertScenario(t)
	formerMember := scenario.server.CreateAdmin()
	scenario.publishOpenBeds(0)
	// A publish that overlaps a member's removal leaves such a row.
	require.NoError(t, scenario.server.DB.Exec("UPDATE alerts SET user_id = ?", formerMember.ID).Error)

	list := harness.Decode[httpapi.AlertList](formerMember.Get("/alerts"))

	assert.Empty(t, list.Items)
	assert.Zero(t, list.UnreadCount)
}

func TestAlertShowsDelistedHospitalAsClosed(t *testing.T) {
	scenario := newAlertScenario(t)
	require.NoError(t, scenario.server.DB.Model(&scenario.hospital).Update("is_delisted", true).Error)

	scenario.publishOpenBeds(6)

	assert.Equal(t, "Closed, 6 ICU beds", scenario.listAlerts()[0].After)
}
