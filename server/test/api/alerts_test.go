package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestChangesWithinFiveMinutesMergeIntoOneAlert(t *testing.T) {
	scenario := newAlertScenario(t)
	scenario.publishOpenBeds(0)

	scenario.publishOpenBeds(1)

	alerts := scenario.listAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, "Open, 3 ICU beds", alerts[0].Before)
	assert.Equal(t, "Open, 1 ICU bed", alerts[0].After)
}

func TestAlertReachesSocketOnSecondInstance(t *testing.T) {
	scenario := newAlertScenario(t)
	scenario.coordinator.BaseURL = scenario.server.AddInstance().URL
	socket := scenario.coordinator.OpenSocket()

	scenario.publishOpenBeds(0)

	assert.Equal(t, "No ICU beds left", socket.ReceiveMessage("alert").Alert.Title)
}

func TestAlertIsPushedToRegisteredDevice(t *testing.T) {
	scenario := newAlertScenario(t)
	scenario.coordinator.Put("/me/push-token", JSON{"pushToken": "device-1"}).RequireSuccess()

	scenario.publishOpenBeds(0)

	scenario.server.WaitForOutbox()
	deliveries := scenario.server.Gateway.ListDeliveries()
	require.Len(t, deliveries, 1)
	assert.Equal(t, []string{"device-1"}, deliveries[0].DeviceTokens)
}
