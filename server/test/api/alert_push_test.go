package api_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardline/server/test/harness"
)

func TestPushScopeAffectsPushButNotAlertRows(t *testing.T) {
	scenario := newTransferScenario(t)
	owner := scenario.coordinator
	assignee, subscribedMember, unrelatedMember, mutedMember := owner.AddMember(), owner.AddMember(), owner.AddMember(), owner.AddMember()
	assignee.Patch(scenario.projectPath, JSON{"assigneeId": assignee.ID}).RequireSuccess()
	scenario.enablePush(owner, "mine")
	scenario.enablePush(assignee, "mine")
	scenario.enablePush(subscribedMember, "all")
	scenario.enablePush(unrelatedMember, "mine")
	scenario.enablePush(mutedMember, "off")

	scenario.publishDiversion("diverting")

	assert.ElementsMatch(t, []uuid.UUID{owner.ID, assignee.ID, subscribedMember.ID}, scenario.listPushRecipients())
	assert.Equal(t, 5, scenario.server.CountRows("alerts", "project_id = ?", scenario.project.ID))
}

func TestAlertPushNamesHospitalAndStateButNotProject(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.enablePush(scenario.coordinator, "all")

	scenario.publishDiversion("diverting")

	require.Len(t, scenario.listPushRecipients(), 1)
	push := scenario.server.Gateway.ListDeliveries()[0].Push
	assert.Equal(t, scenario.hospital.Name, push.Title)
	assert.Equal(t, "Diverting, 3 ICU beds", push.Body)
	assert.NotContains(t, fmt.Sprint(push), scenario.project.Label)
}

func TestMergeThatTogglesAcceptanceIsPushedWithAlertIDAsCollapseKey(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.enablePush(scenario.coordinator, "all")
	scenario.publishOpenBeds(0)

	scenario.publishOpenBeds(1)

	require.Len(t, scenario.listPushRecipients(), 2)
	for _, delivery := range scenario.server.Gateway.ListDeliveries() {
		assert.Equal(t, scenario.listAlerts()[0].ID.String(), delivery.CollapseKey)
	}
}

func TestMergeThatKeepsAcceptanceIsNotPushed(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.enablePush(scenario.coordinator, "all")
	scenario.publishOpenBeds(0)

	scenario.publishDiversion("closed")

	assert.Len(t, scenario.listPushRecipients(), 1)
}

func TestAlertPushIsRetriedTwiceWithinOneMinute(t *testing.T) {
	scenario := newTransferScenario(t)
	scenario.enablePush(scenario.coordinator, "all")
	scenario.server.Gateway.FailNextDeliveries(2)

	scenario.publishOpenBeds(0)
	for failureIndex := range 2 {
		harness.WaitUntil(t, "the delivery fails", func() bool {
			return strings.Count(scenario.server.Log.String(), "delivery failed") > failureIndex
		})
		scenario.server.Clock.Advance(10 * time.Second)
	}

	assert.Len(t, scenario.listPushRecipients(), 1)
}

func TestPushTokenIsRegisteredWithGateway(t *testing.T) {
	scenario := newAlertScenario(t)

	scenario.coordinator.Put("/me/push-token", JSON{"pushToken": "device-1"}).RequireSuccess()

	assert.Equal(t, []string{"device-1"}, scenario.server.Gateway.ListTokens())
}
